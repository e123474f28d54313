import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildVenue } from '../../../test/server/fixtures';
import { waitForCacheWrite } from '../../../test/support/cache';
import { buildReportSubmission, setUpDevice } from '../../../test/support/dataLayer';
import { setUpTestServer } from '../../../test/support/testServer';
import { addVenueToList, removeVenueFromList } from '../../hooks/lists';
import { useRecentSearchesStore } from '../../stores/recentSearches';
import { saveSession } from '../../stores/session';
import { buildStorageKey, findKeys } from '../../stores/storage';
import { MAX_TOTAL_BYTES } from '../cachePolicy';
import { useCacheStatus } from '../persistedCache';
import { queryKeys } from '../queryKeys';

const CACHE_PREFIX = buildStorageKey('cache');
// Two bytes a character in UTF-8, so that three such venues fit and four do not.
const LARGE_TEXT = 'ä'.repeat(MAX_TOTAL_BYTES / 7);

const server = setUpTestServer();
const context = setUpDevice(server);

function cacheVenue(overrides, options) {
  const venue = buildVenue(overrides);
  context.device.queryClient.setQueryData(queryKeys.venue(venue.id), venue, options);
  return venue;
}

const getVenueState = ({ id }) => context.device.queryClient.getQueryState(queryKeys.venue(id));

async function saveLargeVenues(count) {
  const venues = Array.from({ length: count }, () => cacheVenue({ address: LARGE_TEXT }));
  await Promise.all(venues.map(({ id }) => addVenueToList(context.user.id, id)));
  return venues;
}

test('restores a venue with the time at which it was fetched', async () => {
  const venue = cacheVenue({}, { updatedAt: 1_000 });

  await context.device.restart();

  expect(getVenueState(venue)).toMatchObject({ data: venue, dataUpdatedAt: 1_000 });
});

test('stores each query under its own versioned key', async () => {
  const venues = [cacheVenue(), cacheVenue()];

  await waitForCacheWrite();

  expect(await findKeys(CACHE_PREFIX)).toEqual(
    venues.map(({ id }) => `crumbwise:v1:cache:["venue","${id}"]`),
  );
});

test('drops a malformed entry and restores the others', async () => {
  const venue = cacheVenue();
  await AsyncStorage.setItem(`${CACHE_PREFIX}:malformed`, '{"query":');

  await context.device.restart();

  expect(getVenueState(venue).data).toEqual(venue);
  expect(await findKeys(CACHE_PREFIX)).toHaveLength(1);
});

test('empties the cache on sign-out', async () => {
  const venue = cacheVenue();
  await waitForCacheWrite();

  await context.device.signOut();
  await waitForCacheWrite();

  expect(getVenueState(venue)).toBeUndefined();
  expect(await findKeys(CACHE_PREFIX)).toEqual([]);
});

test('empties the cache when another account signs in after a 401', async () => {
  const venue = cacheVenue();
  server.expireSessions();
  await context.device.synchronize();

  await context.device.signIn(server.addUser());

  expect(getVenueState(venue)).toBeUndefined();
});

test('erases the recent searches when another account signs in after a 401', async () => {
  useRecentSearchesStore.getState().addSearch({ key: 'rome', title: 'Rome', subtitle: 'Italy' });
  server.expireSessions();
  await context.device.synchronize();

  await context.device.signIn(server.addUser());

  expect(useRecentSearchesStore.getState().searches).toEqual([]);
});

test('does not restore the entries of another account', async () => {
  const venue = cacheVenue();
  await context.device.stop();
  await saveSession(context.device.tokenStorage, server.createSession(server.addUser()));

  await context.device.restart();

  expect(getVenueState(venue)).toBeUndefined();
});

test('keeps the venues that a guest viewed after sign-in', async () => {
  await context.device.signOut();
  const venue = cacheVenue();

  await context.device.signIn(context.user);
  await context.device.restart();

  expect(getVenueState(venue).data).toEqual(venue);
});

test('evicts a viewed venue, and neither saved venues nor the queue, when over budget', async () => {
  server.setAirplaneMode(true);
  await context.device.submit(buildReportSubmission({ venue: buildVenue() }));
  const savedVenues = await saveLargeVenues(3);
  const viewedVenue = cacheVenue({ address: LARGE_TEXT });

  await context.device.restart();

  expect(getVenueState(viewedVenue)).toBeUndefined();
  expect(savedVenues.filter(getVenueState)).toHaveLength(3);
  expect(context.device.getSubmissions()).toHaveLength(1);
});

test('reports full storage when the saved venues exceed the budget', async () => {
  await saveLargeVenues(4);

  await waitForCacheWrite();

  expect(useCacheStatus.getState().isFull).toBe(true);
});

test('stores an evicted saved venue once there is room', async () => {
  const [removedVenue, ...remainingVenues] = await saveLargeVenues(4);
  await waitForCacheWrite();

  await removeVenueFromList(context.user.id, removedVenue.id);
  await context.device.restart();

  expect(remainingVenues.filter(getVenueState)).toHaveLength(3);
});

test('reports full storage when the device rejects a write', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  cacheVenue();
  await waitForCacheWrite();

  expect(useCacheStatus.getState().isFull).toBe(true);
});
