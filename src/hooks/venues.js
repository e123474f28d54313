import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { fetchVenue, fetchVenueReports } from '../api/venues';
import { CURSOR_PAGINATION } from '../offline/pagination';
import { findListedVenue, invalidateOutdatedListings, STALE_TIME_MS } from '../offline/queryCache';
import { queryKeys } from '../offline/queryKeys';
import { getReportLimit } from '../offline/savedVenues';

/**
 * Until the detail has loaded, `data` can be a venue from a search result, without `tallies`,
 * `explanation`, `weekHours` and the other fields of `VenueDetail`.
 */
export function useVenue(venueId) {
  const queryClient = useQueryClient();
  const listed = useMemo(() => findListedVenue(queryClient, venueId), [queryClient, venueId]);

  // A search result that is newer than the cached detail has the current guidance and cautions.
  const mergeNewerListing = useCallback(
    (venue) =>
      listed?.updatedAt > queryClient.getQueryState(queryKeys.venue(venueId))?.dataUpdatedAt
        ? { ...venue, ...listed.venue }
        : venue,
    [listed, queryClient, venueId],
  );

  return useQuery({
    queryKey: queryKeys.venue(venueId),
    queryFn: async () => {
      const venue = await fetchVenue(venueId);
      invalidateOutdatedListings(queryClient, venue);
      return venue;
    },
    enabled: Boolean(venueId),
    initialData: listed?.venue,
    initialDataUpdatedAt: listed?.updatedAt,
    staleTime: ({ state }) => (state.data?.tallies ? STALE_TIME_MS : 0),
    select: mergeNewerListing,
  });
}

/** `data` is the reports of every loaded page, newest visit first. */
export function useVenueReports(venueId) {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.venueReports(venueId),
    queryFn: ({ pageParam }) =>
      fetchVenueReports(venueId, { limit: getReportLimit(venueId), cursor: pageParam }),
    enabled: Boolean(venueId),
  });
}
