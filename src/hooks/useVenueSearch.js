import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { searchVenues } from '../api/search';
import { queryKeys } from '../offline/queryKeys';
import { getAttributeParams, MAX_RADIUS_KM } from '../utils/filters';

import { useSearchOrigin } from './useSearchOrigin';

/**
 * The venues near the search origin whose name matches `q`, or the nearest ones without `q`.
 * Without `filters` it searches the widest radius. It is idle while there is no origin.
 *
 * @param {object} options
 * @param {string} [options.q]
 * @param {import('../utils/filters').Filters} [options.filters]
 * @param {number} [options.limit]
 * @param {boolean} [options.enabled]
 */
export function useVenueSearch({ q = '', filters, limit = 20, enabled = true }) {
  const origin = useSearchOrigin();
  const params = {
    lat: origin?.lat,
    lng: origin?.lng,
    radius: filters?.radius ?? MAX_RADIUS_KM,
    ...(filters && getAttributeParams(filters)),
    q: q.trim() || undefined,
    limit,
  };
  const query = useQuery({
    queryKey: [...queryKeys.venueSearch, 'name', params],
    queryFn: ({ signal }) => searchVenues(params, signal),
    enabled: enabled && origin !== null,
    placeholderData: keepPreviousData,
  });
  return { ...query, venues: query.data?.items ?? [] };
}
