import { useQuery } from '@tanstack/react-query';

import { fetchSuggestions } from '../api/search';
import { queryKeys } from '../offline/queryKeys';
import { getAttributeParams } from '../utils/filters';
import { getOpenStateRefreshDelay } from '../utils/openStateRefresh';

/**
 * @param {{lat: number, lng: number} | null} origin
 * @param {import('../utils/filters').Filters} filters
 */
export function useSuggestions(origin, filters) {
  const params = { lat: origin?.lat, lng: origin?.lng, ...getAttributeParams(filters) };
  return useQuery({
    queryKey: [...queryKeys.venueSuggestions, params],
    queryFn: ({ signal }) => fetchSuggestions(params, signal),
    enabled: origin !== null,
    refetchInterval: ({ state }) => getOpenStateRefreshDelay(state.data?.items ?? [], Date.now()),
  });
}
