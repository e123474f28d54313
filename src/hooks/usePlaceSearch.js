import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { searchPlaces } from '../api/geo';

import { useSearchOrigin } from './useSearchOrigin';

/** The towns and postal codes that match `q`, ranked from the search origin if there is one. */
export function usePlaceSearch(q) {
  const origin = useSearchOrigin();
  const params = { q, lat: origin?.lat, lng: origin?.lng };
  const query = useQuery({
    queryKey: ['placeSearch', params],
    queryFn: ({ signal }) => searchPlaces(params, signal),
    enabled: q !== '',
    placeholderData: keepPreviousData,
  });
  return { ...query, places: query.data ?? [] };
}
