import { randomUUID } from 'node:crypto';

import { requestListSync, requestUpload } from '../../src/offline/accountSync';
import { startDataLayer } from '../../src/offline/dataLayer';
import { submitFromForm } from '../../src/offline/formSubmission';
import { createQueryClient } from '../../src/offline/queryCache';
import { queueStore } from '../../src/offline/submissionQueue';
import { listsStore, selectLists } from '../../src/stores/lists';
import { clearSession, saveSession, useSessionStore } from '../../src/stores/session';

import { createTestServices } from './services';
import { resetStores } from './zustand';

export function buildReportSubmission({ venue, queuedVenueKey = null, answers, ...overrides }) {
  return {
    key: randomUUID(),
    type: 'report',
    payload: { venueId: venue?.id, visitDate: '2026-01-05', mealType: 'lunch', ...answers },
    venueName: venue?.name ?? 'Queued Cafe',
    queuedVenueKey,
    isRevised: false,
    refusal: null,
    ...overrides,
  };
}

export function buildVenueSubmission({ name = 'Queued Cafe', ...overrides } = {}) {
  return {
    key: randomUUID(),
    type: 'venue',
    payload: { name, category: 'cafe', lat: 60.17, lng: 24.94 },
    venueName: name,
    queuedVenueKey: null,
    isRevised: false,
    refusal: null,
    ...overrides,
  };
}

/** Runs the data layer without any screen, signed in as `user` if given. */
export async function startDevice(server, user) {
  const { tokenStorage } = createTestServices();
  let stopDataLayer;

  async function start() {
    device.queryClient = createQueryClient();
    stopDataLayer = await startDataLayer({
      apiUrl: server.url,
      tokenStorage,
      queryClient: device.queryClient,
      onUploadProgress: () => {},
    });
  }

  const device = {
    tokenStorage,
    stop: () => stopDataLayer(),

    async restart() {
      await stopDataLayer();
      resetStores();
      await start();
    },

    async signIn(account) {
      await saveSession(tokenStorage, server.createSession(account));
      // A read waits for the account's documents to load.
      await Promise.all([listsStore.read(account.id), queueStore.read(account.id)]);
    },

    signOut: () => clearSession(tokenStorage),
    synchronize: () => Promise.all([requestUpload(), requestListSync()]),
    getLists: () => selectLists(listsStore.useStore.getState()),
    getSubmissions: () => queueStore.useStore.getState().data.submissions,

    submit(submission, { wasQueued = false } = {}) {
      const { user: currentUser, token } = useSessionStore.getState();
      const account = { userId: currentUser.id, token, queryClient: device.queryClient };
      return submitFromForm(submission, account, { wasQueued });
    },
  };

  await start();
  if (user) {
    await device.signIn(user);
    await device.synchronize();
  }
  return device;
}

/** Starts a signed-in device before each test of the calling file, and stops it afterwards. */
export function setUpDevice(server) {
  const context = {};
  beforeEach(async () => {
    context.user = server.addUser();
    context.device = await startDevice(server, context.user);
  });
  afterEach(() => context.device.stop());
  return context;
}
