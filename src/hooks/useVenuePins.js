import { hashKey, useQuery } from '@tanstack/react-query';

import { fetchPins } from '../api/search';
import { queryKeys } from '../offline/queryKeys';
import { snapBounds } from '../utils/coordinates';
import { getAttributeParams } from '../utils/filters';

/** A response can hold 5,000 pins, and each pan makes another. */
const PINS_GC_TIME_MS = 60_000;

/**
 * The query for every match within `bounds`, whose data is `{items, clusters}`.
 *
 * @param {import('../map/protocol').Bounds | undefined} bounds
 * @param {import('../utils/filters').Filters} filters
 */
export function useVenuePins(bounds, filters) {
  const attributeParams = getAttributeParams(filters);
  const filterKey = [...queryKeys.venuePins, attributeParams];
  const snappedBounds = bounds && snapBounds(bounds);
  return useQuery({
    queryKey: [...filterKey, snappedBounds],
    queryFn: ({ signal }) => fetchPins({ ...snappedBounds, ...attributeParams }, signal),
    enabled: Boolean(bounds),
    gcTime: PINS_GC_TIME_MS,
    // The previous pins stay during a pan, but not when they belong to other filters.
    placeholderData: (previousData, previousQuery) =>
      previousQuery && hashKey(previousQuery.queryKey.slice(0, -1)) === hashKey(filterKey)
        ? previousData
        : undefined,
  });
}
