import { QueryClient } from '@tanstack/react-query';

import { PERSIST_RECENT } from './cachePolicy';
import { queryKeys } from './queryKeys';

export const STALE_TIME_MS = 30_000;

const VENUE_COLLECTION_KEYS = [
  queryKeys.venueSearch,
  queryKeys.venueSuggestions,
  queryKeys.venuePins,
  queryKeys.nearbyPoints,
  queryKeys.myReports,
  queryKeys.savedVenues,
];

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

/** Refreshes the detail and the reports of the venue; of every venue without `venueId`. */
export function invalidateVenueDetail(queryClient, venueId) {
  // A merged venue is cached under its former id as well.
  const isSameVenue = ({ queryKey: [, cachedId] }) =>
    !venueId ||
    cachedId === venueId ||
    queryClient.getQueryData(queryKeys.venue(cachedId))?.id === venueId;

  queryClient.invalidateQueries({ queryKey: ['venue'], predicate: isSameVenue });
  queryClient.invalidateQueries({ queryKey: ['venueReports'], predicate: isSameVenue });
}

/** Refreshes every query that shows the venue or its reports; every venue without `venueId`. */
export function invalidateVenue(queryClient, venueId) {
  invalidateVenueDetail(queryClient, venueId);
  for (const queryKey of VENUE_COLLECTION_KEYS) queryClient.invalidateQueries({ queryKey });
}
