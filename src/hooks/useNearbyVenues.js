import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { searchVenues } from '../api/search';
import { PERSIST_LATEST } from '../offline/cachePolicy';
import { findLatestQuery, invalidateOutdatedDetails } from '../offline/cachedVenues';
import { CURSOR_PAGINATION } from '../offline/pagination';
import { queryKeys } from '../offline/queryKeys';
import { getDistanceMeters } from '../utils/coordinates';
import { getAttributeParams } from '../utils/filters';
import { getOpenStateRefreshDelay } from '../utils/openStateRefresh';

const NEARBY_KEY = [...queryKeys.venueSearch, 'nearby'];

function flattenPages(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/**
 * Returns the last results for the same filters, measured from `center`. They stand in until the
 * request succeeds, because the position is rarely identical from one run to the next.
 */
function findLastResults(queryClient, center, filterParams) {
  const lastQuery = findLatestQuery(queryClient, [...NEARBY_KEY, JSON.stringify(filterParams)]);
  const venues = flattenPages(lastQuery?.data)
    .map((venue) => ({ ...venue, distanceMeters: getDistanceMeters(center, venue) }))
    .filter((venue) => venue.distanceMeters <= filterParams.radius * 1000)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  return venues.length > 0 ? { venues, updatedAt: lastQuery.dataUpdatedAt } : null;
}

/**
 * The venues around `origin`, nearest first. `venues` is undefined until there is a result.
 *
 * @param {{lat: number, lng: number} | null} origin
 * @param {import('../utils/filters').Filters} filters
 */
export function useNearbyVenues(origin, filters) {
  const queryClient = useQueryClient();
  const center = useMemo(() => origin && { lat: origin.lat, lng: origin.lng }, [origin]);
  const filterParams = useMemo(
    () => ({ ...getAttributeParams(filters), radius: filters.radius }),
    [filters],
  );

  const query = useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...PERSIST_LATEST,
    // As a string, the filters match a prefix exactly and not as a subset.
    queryKey: [...NEARBY_KEY, JSON.stringify(filterParams), center],
    queryFn: async ({ pageParam, signal }) => {
      const page = await searchVenues({ ...center, ...filterParams, cursor: pageParam }, signal);
      invalidateOutdatedDetails(queryClient, page.items);
      return page;
    },
    enabled: center !== null,
    refetchInterval: ({ state }) => getOpenStateRefreshDelay(flattenPages(state.data), Date.now()),
  });
  const { data, dataUpdatedAt } = query;

  const results = useMemo(() => {
    if (data) return { venues: data, updatedAt: dataUpdatedAt };
    return center && findLastResults(queryClient, center, filterParams);
  }, [center, data, dataUpdatedAt, filterParams, queryClient]);

  return {
    venues: results?.venues,
    updatedAt: results?.updatedAt,
    /** False while `venues` are the last results, whose number says nothing about this origin. */
    isCurrent: data !== undefined,
    error: query.error,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    isFetchNextPageError: query.isFetchNextPageError,
    fetchNextPage: query.fetchNextPage,
    refetch: query.refetch,
  };
}
