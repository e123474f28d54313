import { hashKey, QueryClient } from '@tanstack/react-query';

import { PERSIST_RECENT } from './cachePolicy';
import { queryKeys } from './queryKeys';

export const STALE_TIME_MS = 30_000;

const VENUE_PAGE_KEYS = [queryKeys.venueSearch, queryKeys.venueSuggestions];
const VENUE_COLLECTION_KEYS = [...VENUE_PAGE_KEYS, queryKeys.venuePins, queryKeys.nearbyPoints];

export function createQueryClient() {
  // With networkMode 'always' a request fails while offline instead of pausing, so that a screen
  // with nothing cached shows its offline state and not an endless skeleton.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // As defaults, these also apply to data that arrives through setQueryData.
  queryClient.setQueryDefaults(['venue'], PERSIST_RECENT);
  queryClient.setQueryDefaults(['venueReports'], PERSIST_RECENT);
  return queryClient;
}

/** Refreshes every query that shows the venue or its reports; every venue without `venueId`. */
export function invalidateVenue(queryClient, venueId) {
  // A merged venue is cached under its former id as well.
  const isSameVenue = ({ queryKey: [, cachedId] }) =>
    !venueId ||
    cachedId === venueId ||
    queryClient.getQueryData(queryKeys.venue(cachedId))?.id === venueId;

  queryClient.invalidateQueries({ queryKey: ['venue'], predicate: isSameVenue });
  queryClient.invalidateQueries({ queryKey: ['venueReports'], predicate: isSameVenue });
  for (const queryKey of [...VENUE_COLLECTION_KEYS, queryKeys.myReports, queryKeys.savedVenues]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

function findQueriesNewestFirst(queryClient, prefixes) {
  return prefixes
    .flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .filter(({ state }) => state.data !== undefined)
    .map(({ queryKey, state: { data, dataUpdatedAt } }) => ({ queryKey, data, dataUpdatedAt }))
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
}

/** Returns the most recently updated query with data under `prefix`, or null. */
export function findLatestQuery(queryClient, prefix) {
  return findQueriesNewestFirst(queryClient, [prefix])[0] ?? null;
}

const listPageItems = (data) => (data.pages ?? [data]).flatMap((page) => page.items ?? []);

/** Returns the newest copy of a venue in cached search results and suggestions, or null. */
export function findListedVenue(queryClient, venueId) {
  for (const { data, dataUpdatedAt } of findQueriesNewestFirst(queryClient, VENUE_PAGE_KEYS)) {
    const match = listPageItems(data).find((venue) => venue.id === venueId && 'cautions' in venue);
    if (match) {
      // The distance belongs to the search, not to the venue.
      const { distanceMeters, ...venue } = match;
      return { venue, updatedAt: dataUpdatedAt };
    }
  }
  return null;
}

/** @param {object} listing A venue of a search result, or a pin. */
function isOutdatedListing(listing, { id, guidance, cautions, isClosed }) {
  if (listing.id !== id) return false;
  const hasSameCautions = listing.cautions
    ? hashKey(listing.cautions) === hashKey(cautions)
    : listing.hasCautions === cautions.length > 0;
  return isClosed || listing.guidance !== guidance || !hasSameCautions;
}

/** Refreshes the search results, suggestions and pins that contradict the newly fetched `venue`. */
export function invalidateOutdatedListings(queryClient, venue) {
  const predicate = ({ state: { data } }) =>
    Boolean(data) && listPageItems(data).some((listing) => isOutdatedListing(listing, venue));
  for (const queryKey of [...VENUE_PAGE_KEYS, queryKeys.venuePins]) {
    queryClient.invalidateQueries({ queryKey, predicate });
  }
}

/** Returns each cached venue once: the viewed and saved ones, then those of search results. */
export function listCachedVenues(queryClient) {
  const details = findQueriesNewestFirst(queryClient, [['venue']]).map(({ data }) => data);
  const listings = findQueriesNewestFirst(queryClient, VENUE_PAGE_KEYS).flatMap(({ data }) =>
    listPageItems(data),
  );
  const venuesById = new Map();
  for (const { distanceMeters, ...venue } of [...details, ...listings]) {
    if (!venuesById.has(venue.id)) venuesById.set(venue.id, venue);
  }
  return [...venuesById.values()];
}
