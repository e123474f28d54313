import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  buildReportSubmission,
  buildVenueSubmission,
  setUpDevice,
} from '../../../test/support/dataLayer';
import { setUpTestServer } from '../../../test/support/testServer';
import { chooseExistingVenue, discardSubmission } from '../../hooks/submissions';
import { StorageError } from '../../stores/storage';

const server = setUpTestServer();
const context = setUpDevice(server);
let device;
let venue;

beforeEach(() => {
  device = context.device;
  venue = server.addVenue();
});

async function queueOffline(...submissions) {
  server.setAirplaneMode(true);
  for (const submission of submissions) await device.submit(submission);
}

async function reconnect() {
  server.setAirplaneMode(false);
  await device.synchronize();
}

const countReportRequests = () => server.requests.filter(({ path }) => path === '/reports').length;

describe('an open form', () => {
  test('sends nothing if the submission cannot be stored', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await expect(device.submit(buildReportSubmission({ venue }))).rejects.toThrow(StorageError);

    expect(device.getSubmissions()).toEqual([]);
    expect(countReportRequests()).toBe(0);
  });

  test('gets a refusal back, which leaves nothing in the queue', async () => {
    const submission = buildVenueSubmission({ name: venue.name });

    await expect(device.submit(submission)).rejects.toMatchObject({ code: 'duplicate_venue' });

    expect(device.getSubmissions()).toEqual([]);
  });

  test('delivers answers that were changed after a lost response', async () => {
    const submission = buildReportSubmission({ venue, answers: { dedicatedFryer: 'yes' } });
    server.failNext('POST /reports', 'lostResponse');
    await expect(device.submit(submission)).rejects.toMatchObject({ kind: 'network' });

    const payload = { ...submission.payload, dedicatedFryer: 'no' };
    await device.submit({ ...submission, payload, isRevised: true });

    expect(server.state.reports).toMatchObject([{ dedicatedFryer: 'no' }]);
  });
});

test('the server commits, the response is lost, the app restarts and resends: one record', async () => {
  server.failNext('POST /reports', 'lostResponse');
  await expect(device.submit(buildReportSubmission({ venue }))).rejects.toThrow();

  await device.restart();
  await device.synchronize();

  expect(countReportRequests()).toBe(2);
  expect(server.state.reports).toHaveLength(1);
  expect(device.getSubmissions()).toEqual([]);
});

test.each([
  ['network'],
  [{ status: 429, code: 'rate_limited' }],
  [{ status: 503, code: 'service_unavailable' }],
])('retries after the fault %j', async (fault) => {
  await queueOffline(buildReportSubmission({ venue }));
  server.failNext('POST /reports', fault);

  await reconnect();

  expect(countReportRequests()).toBe(2);
  expect(server.state.reports).toHaveLength(1);
});

test('keeps a refused report and sends the next one', async () => {
  const closedVenue = server.addVenue({ isClosed: true });
  await queueOffline(
    buildReportSubmission({ venue: closedVenue }),
    buildReportSubmission({ venue }),
  );

  await reconnect();

  expect(device.getSubmissions()).toMatchObject([{ refusal: { code: 'venue_closed' } }]);
  expect(server.state.reports).toMatchObject([{ venueId: venue.id }]);
});

test('drops a report that arrived earlier and has since been deleted', async () => {
  server.failNext('POST /reports', 'lostResponse');
  await expect(device.submit(buildReportSubmission({ venue }))).rejects.toThrow();
  server.state.reports.pop();

  await device.synchronize();

  expect(device.getSubmissions()).toEqual([]);
  expect(server.state.reports).toEqual([]);
});

test('pauses on a 401 and resumes after sign-in', async () => {
  await queueOffline(buildReportSubmission({ venue }));
  server.expireSessions();
  await reconnect();
  expect(server.state.reports).toEqual([]);

  await device.signIn(context.user);
  await device.synchronize();

  expect(server.state.reports).toHaveLength(1);
});

test('neither shows nor sends a submission for another account', async () => {
  await queueOffline(buildReportSubmission({ venue }));
  await device.signOut();

  await device.signIn(server.addUser());
  await reconnect();

  expect(device.getSubmissions()).toEqual([]);
  expect(server.state.reports).toEqual([]);
});

test('survives a sign-out and a restart', async () => {
  await queueOffline(buildReportSubmission({ venue }));
  await device.signOut();
  await device.restart();

  await device.signIn(context.user);
  await reconnect();

  expect(server.state.reports).toMatchObject([{ userId: context.user.id }]);
});

describe('a venue that is edited after a lost response', () => {
  let submission;
  let deliveredVenue;

  const renameVenue = (name) => ({
    ...submission,
    payload: { ...submission.payload, name },
    isRevised: true,
    revisionKey: randomUUID(),
  });

  beforeEach(async () => {
    submission = buildVenueSubmission({ name: 'Qeued Cafe' });
    submission.payload.osmId = 'node/1';
    server.failNext('POST /venues', 'lostResponse');
    await expect(device.submit(submission)).rejects.toMatchObject({ kind: 'network' });
    deliveredVenue = server.state.venues.at(-1);
  });

  test('takes the edit', async () => {
    await queueOffline(renameVenue('Queued Cafe'));

    await reconnect();

    expect(server.state.venues).toMatchObject([venue, { name: 'Queued Cafe' }]);
  });

  test('stays in the queue if the edit is refused', async () => {
    await queueOffline(renameVenue(venue.name));

    await reconnect();

    expect(device.getSubmissions()).toMatchObject([{ refusal: { code: 'duplicate_venue' } }]);
  });

  test('gets the edit as a correction once another diner has reported on it', async () => {
    server.addReport({ venueId: deliveredVenue.id });

    const result = await device.submit(renameVenue('Queued Cafe'));

    expect(result.isEditProposed).toBe(true);
    expect(server.state.corrections).toMatchObject([{ changes: { name: 'Queued Cafe' } }]);
  });

  test('gets one correction when its response is lost as well', async () => {
    server.addReport({ venueId: deliveredVenue.id });
    server.failNext('POST /venues/:id/corrections', 'lostResponse');
    await expect(device.submit(renameVenue('Queued Cafe'))).rejects.toThrow();

    await device.synchronize();

    expect(device.getSubmissions()).toEqual([]);
    expect(server.state.corrections).toHaveLength(1);
  });

  test('gets a second correction for a second edit', async () => {
    server.addReport({ venueId: deliveredVenue.id });
    server.failNext('POST /venues/:id/corrections', 'lostResponse');
    await expect(device.submit(renameVenue('Queued Cafe'))).rejects.toThrow();

    await device.submit(renameVenue('Queued Bakery'));

    expect(server.state.corrections.at(-1).changes.name).toBe('Queued Bakery');
  });
});

describe('a report on a queued venue', () => {
  async function queueVenueWithReport(name) {
    const submission = buildVenueSubmission({ name });
    await queueOffline(submission, buildReportSubmission({ queuedVenueKey: submission.key }));
    return submission.key;
  }

  test('is sent after its venue', async () => {
    await queueVenueWithReport('Queued Cafe');

    await reconnect();

    expect(server.state.reports).toMatchObject([{ venueId: server.state.venues[1].id }]);
  });

  test('reaches a venue that was sent while the form was open', async () => {
    const submission = buildVenueSubmission();
    await queueOffline(submission);
    await reconnect();

    const result = await device.submit(buildReportSubmission({ queuedVenueKey: submission.key }));

    expect(result.record.venueId).toBe(server.state.venues[1].id);
  });

  test('waits for the user when its venue is a duplicate', async () => {
    await queueVenueWithReport(venue.name);

    await reconnect();

    expect(device.getSubmissions()).toMatchObject([
      { type: 'venue', refusal: { code: 'duplicate_venue' } },
      { type: 'report', refusal: null },
    ]);
  });

  test('goes to the existing venue that the user chooses', async () => {
    const key = await queueVenueWithReport(venue.name);
    await reconnect();

    await chooseExistingVenue(key, venue);
    await device.synchronize();

    expect(server.state.reports).toMatchObject([{ venueId: venue.id }]);
  });

  test('is discarded with its venue', async () => {
    await discardSubmission(await queueVenueWithReport('Queued Cafe'));

    expect(device.getSubmissions()).toEqual([]);
  });
});
