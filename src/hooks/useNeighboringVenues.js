import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { searchVenues } from '../api/search';

const RADIUS_KM = 1;
const RESULT_LIMIT = 7;

/** `data` is the other venues around `venue`: the nearest, or those whose name matches `q`. */
export function useNeighboringVenues({ id, lat, lng }, q) {
  const params = { lat, lng, radius: RADIUS_KM, limit: RESULT_LIMIT, q: q || undefined };
  return useQuery({
    // Not under the search prefix: these distances are from the venue, not from the diner.
    queryKey: ['neighboringVenues', params],
    queryFn: ({ signal }) => searchVenues(params, signal),
    select: ({ items }) => items.filter((neighbor) => neighbor.id !== id),
    placeholderData: keepPreviousData,
  });
}
