import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { startTestServer } from '../../../test/server';
import { buildSubscription } from '../../../test/server/fixtures';
import {
  buildReportSubmission,
  buildVenueSubmission,
  startDevice,
} from '../../../test/support/dataLayer';
import * as lists from '../../hooks/lists';
import { listsStore } from '../../stores/lists';
import { getUserId } from '../../stores/session';

const SEED = 20270110;
const RUN_COUNT = 60;
const VENUE_IDS = [randomUUID(), randomUUID(), randomUUID()];
const WRITE_ROUTES = ['POST /reports', 'PATCH /reports/:id', 'POST /venues', 'PUT /lists'];
const FAULTS = [
  'lostResponse',
  'network',
  { status: 401, code: 'unauthorized' },
  { status: 500, code: 'internal_error' },
  { status: 503, code: 'service_unavailable' },
];

const pick = (items, number) => items[number % items.length];

/** A failed attempt leaves the submission stored, as when the user then closes the form. */
function submitAndLeave({ device }, submission) {
  return device.submit(submission).catch(() => {});
}

function pickList({ device, expected }, number) {
  const name = pick([...expected.venueIdsByListName.keys()], number);
  return device.getLists().find((list) => list.name === name);
}

/** Each step acts on the device or the server, and records the intended result in `expected`. */
const STEPS = {
  async submitReport(world, { label }) {
    const venue = world.server.addVenue({ name: label });
    const submission = buildReportSubmission({ venue, answers: { comment: label } });
    world.expected.commentsByVenueName.set(label, label);
    world.reportSubmissions.push(submission);
    await submitAndLeave(world, submission);
  },

  async reviseReport(world, { label, number }) {
    const submission = pick(world.reportSubmissions, number);
    if (!submission) return;
    world.expected.commentsByVenueName.set(submission.venueName, label);
    const payload = { ...submission.payload, comment: label };
    await submitAndLeave(world, { ...submission, payload, isRevised: true });
  },

  async submitVenueWithReport(world, { label }) {
    const venueSubmission = buildVenueSubmission({ name: label });
    const queuedVenueKey = venueSubmission.key;
    world.expected.commentsByVenueName.set(label, label);
    await submitAndLeave(world, venueSubmission);
    await ensureSignedIn(world);
    await submitAndLeave(
      world,
      buildReportSubmission({ queuedVenueKey, answers: { comment: label } }),
    );
  },

  async createList({ expected }, { label }) {
    expected.venueIdsByListName.set(label, []);
    await lists.createList({ name: label, icon: null });
  },

  async deleteList(world, { number }) {
    const list = pickList(world, number);
    if (list.kind === 'favourites') return;
    world.expected.venueIdsByListName.delete(list.name);
    await lists.deleteList(list.id);
  },

  async toggleVenue(world, { number }) {
    const list = pickList(world, number);
    const venueId = pick(VENUE_IDS, Math.floor(number / 7));
    const venueIds = world.expected.venueIdsByListName.get(list.name);
    if (venueIds.includes(venueId)) {
      venueIds.splice(venueIds.indexOf(venueId), 1);
      await lists.removeVenueFromList(list.id, venueId);
    } else {
      venueIds.push(venueId);
      await lists.addVenueToList(list.id, venueId);
    }
  },

  async reverseLists({ device, expected }) {
    expected.venueIdsByListName = new Map([...expected.venueIdsByListName].reverse());
    await lists.reorderLists(
      device
        .getLists()
        .map(({ id }) => id)
        .reverse(),
    );
  },

  createListOnOtherDevice({ server, user, expected }, { label }) {
    expected.otherListNames.push(label);
    server.addList(user, { name: label });
  },

  injectFaults({ server }, { number }) {
    for (const route of WRITE_ROUTES) server.failNext(route, pick(FAULTS, number));
  },

  setAirplaneMode: ({ server }, { number }) => server.setAirplaneMode(number % 2 === 0),
  restart: ({ device }) => device.restart(),
  signOut: ({ device }) => device.signOut(),
  synchronize: ({ device }) => device.synchronize(),
};

async function ensureSignedIn({ device, user }) {
  while (!getUserId()) await device.signIn(user);
}

/** Removes every fault. The second round sends what a request in flight made the first one miss. */
async function recover(world) {
  world.server.clearFaults();
  world.server.setAirplaneMode(false);
  for (let round = 0; round < 2; round += 1) {
    await ensureSignedIn(world);
    await world.device.synchronize();
  }
}

function expectReportsDelivered({ server, device, expected }) {
  const { venues, reports } = server.state;
  const getVenueName = (venueId) => venues.find(({ id }) => id === venueId).name;
  expect(reports.map(({ venueId, comment }) => [getVenueName(venueId), comment]).sort()).toEqual(
    [...expected.commentsByVenueName].sort(),
  );
  expect(venues).toHaveLength(expected.commentsByVenueName.size);
  expect(device.getSubmissions()).toEqual([]);
}

function expectListsDelivered({ server, device, user, expected }) {
  const storedLists = server.getLists(user);
  const isFromOtherDevice = ({ name }) => expected.otherListNames.includes(name);
  const ownLists = storedLists.filter((list) => !isFromOtherDevice(list));
  expect(ownLists.map(({ name, venueIds }) => [name, [...venueIds].sort()])).toEqual(
    [...expected.venueIdsByListName].map(([name, venueIds]) => [name, venueIds.sort()]),
  );
  expect(storedLists.filter(isFromOtherDevice)).toHaveLength(expected.otherListNames.length);
  expect(device.getLists()).toEqual(storedLists);
  expect(listsStore.useStore.getState().data.operations).toEqual([]);
}

async function runScenario(steps) {
  await AsyncStorage.clear();
  const server = await startTestServer();
  const user = server.addUser(buildSubscription());
  const device = await startDevice(server, user);
  const expected = {
    commentsByVenueName: new Map(),
    venueIdsByListName: new Map([['Favourites', []]]),
    otherListNames: [],
  };
  const world = { server, user, device, expected, reportSubmissions: [] };

  try {
    for (const [index, [stepName, number]] of steps.entries()) {
      await ensureSignedIn(world);
      await STEPS[stepName](world, { label: `Step ${index}`, number });
    }
    await recover(world);
    expectReportsDelivered(world);
    expectListsDelivered(world);
  } finally {
    await device.stop();
    await server.close();
  }
}

test('nothing is lost or duplicated through lost responses, restarts, 401s and 5xx replies', async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(99));
  const scenario = fc.array(step, { maxLength: 40, size: 'max' });

  await fc.assert(fc.asyncProperty(scenario, runScenario), { seed: SEED, numRuns: RUN_COUNT });
}, 180_000);
