import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { toVenueSummary } from '../../../test/server/fixtures';
import { buildReportSubmission, setUpDevice } from '../../../test/support/dataLayer';
import { setUpTestServer } from '../../../test/support/testServer';
import { listCachedVenues } from '../../offline/cachedVenues';
import { queryKeys } from '../../offline/queryKeys';
import { useVenue } from '../venues';

const SEARCH_KEY = [...queryKeys.venueSearch, 'nearby'];

const server = setUpTestServer();
const context = setUpDevice(server);

function cacheSearchResult(venue) {
  const items = [{ ...toVenueSummary(venue), distanceMeters: 40 }];
  context.device.queryClient.setQueryData(SEARCH_KEY, { pages: [{ items }], pageParams: [null] });
}

function cacheOldDetail(venue) {
  context.device.queryClient.setQueryData(queryKeys.venue(venue.id), venue, { updatedAt: 1_000 });
}

function renderVenueHook(venueId) {
  const wrapper = ({ children }) => (
    <QueryClientProvider client={context.device.queryClient}>{children}</QueryClientProvider>
  );
  return renderHook(() => useVenue(venueId), { wrapper });
}

test('returns a venue from a search result before the server answers', async () => {
  const venue = server.addVenue();
  cacheSearchResult(venue);
  server.failNext('GET /venues/:id', 'hang');

  const { result } = await renderVenueHook(venue.id);

  expect(result.current.data).toEqual(toVenueSummary(venue));
});

test('replaces a fresh search result with the detail', async () => {
  const venue = server.addVenue();
  cacheSearchResult(venue);

  const { result } = await renderVenueHook(venue.id);

  await waitFor(() => expect(result.current.data).toEqual(venue));
});

test('prefers the guidance of a search result that is newer than the cached detail', async () => {
  const venue = server.addVenue({ guidance: 'well_prepared' });
  cacheOldDetail(venue);
  cacheSearchResult({ ...venue, guidance: 'higher_risk' });
  server.setAirplaneMode(true);

  const { result } = await renderVenueHook(venue.id);

  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(result.current.data.guidance).toBe('higher_risk');
});

test('does not explain the guidance of a newer search result with the old figures', async () => {
  const venue = server.addVenue({ guidance: 'well_prepared' });
  cacheOldDetail(venue);
  cacheSearchResult({ ...venue, guidance: 'higher_risk' });
  server.failNext('GET /venues/:id', 'hang');

  const { result } = await renderVenueHook(venue.id);

  expect(result.current.data.explanation).toBeUndefined();
});

test('prefers a refetched detail to a search result, also when it equals the cached one', async () => {
  const venue = server.addVenue({ guidance: 'higher_risk' });
  cacheOldDetail(venue);
  cacheSearchResult({ ...venue, guidance: 'well_prepared' });

  const { result } = await renderVenueHook(venue.id);

  await waitFor(() => expect(result.current.data.guidance).toBe('higher_risk'));
});

test('the offline search takes the newest copy of a venue', () => {
  const venue = server.addVenue({ guidance: 'well_prepared' });
  cacheOldDetail(venue);
  cacheSearchResult({ ...venue, guidance: 'higher_risk' });

  const venues = listCachedVenues(context.device.queryClient);

  expect(venues).toMatchObject([{ guidance: 'higher_risk' }]);
});

test('marks search results as stale after a report is sent', async () => {
  const venue = server.addVenue();
  cacheSearchResult(venue);

  await context.device.submit(buildReportSubmission({ venue }));

  expect(context.device.queryClient.getQueryState(SEARCH_KEY).isInvalidated).toBe(true);
});
