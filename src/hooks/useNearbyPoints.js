import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { fetchNearbyPoints } from '../api/mapPoints';
import { queryKeys } from '../offline/queryKeys';
import { roundCoordinates } from '../utils/coordinates';

/** Loads the map points around `origin` whose name matches `q`. It is idle without an origin. */
export function useNearbyPoints(origin, q) {
  const params = origin && { ...roundCoordinates(origin), q: q || undefined };
  return useQuery({
    queryKey: [...queryKeys.nearbyPoints, params],
    queryFn: ({ signal }) => fetchNearbyPoints(params, signal),
    enabled: Boolean(origin),
    placeholderData: keepPreviousData,
  });
}
