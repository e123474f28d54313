import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchVenue, fetchVenueReports } from '../api/venues';
import {
  contradictsDetail,
  findListedVenue,
  invalidateOutdatedListings,
} from '../offline/cachedVenues';
import { CURSOR_PAGINATION } from '../offline/pagination';
import { STALE_TIME_MS } from '../offline/queryCache';
import { queryKeys } from '../offline/queryKeys';
import { getReportLimit } from '../offline/savedVenues';

/** A search result that is newer than the cached detail has the current guidance and cautions. */
function mergeListing(detail, listing) {
  const explanation = contradictsDetail(listing, detail) ? undefined : detail.explanation;
  return { ...detail, ...listing, explanation };
}

/**
 * Until the detail has loaded, `data` can be a venue from a search result, without `tallies`,
 * `explanation`, `weekHours` and the other fields of `VenueDetail`.
 */
export function useVenue(venueId) {
  const queryClient = useQueryClient();
  const listed = useMemo(() => findListedVenue(queryClient, venueId), [queryClient, venueId]);

  const query = useQuery({
    queryKey: queryKeys.venue(venueId),
    queryFn: async () => {
      const venue = await fetchVenue(venueId);
      invalidateOutdatedListings(queryClient, [venue]);
      return venue;
    },
    enabled: Boolean(venueId),
    initialData: listed?.venue,
    initialDataUpdatedAt: listed?.updatedAt,
    staleTime: ({ state }) => (state.data?.tallies ? STALE_TIME_MS : 0),
  });

  // Not in `select`, which does not run again when a refetch returns the data that was cached.
  const isListingNewer = listed?.updatedAt > query.dataUpdatedAt;
  const data = useMemo(
    () => (isListingNewer && query.data ? mergeListing(query.data, listed.venue) : query.data),
    [isListingNewer, listed, query.data],
  );
  return { ...query, data };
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
