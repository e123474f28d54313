import { useFiltersStore } from '../stores/filters';
import { useLocationStore } from '../stores/location';

import { useNearbyVenues } from './useNearbyVenues';
import { useSearchOrigin } from './useSearchOrigin';

/** The country code of the chosen place, or else of Discover's nearest venue, or else null. */
export function useOriginCountry({ enabled }) {
  const origin = useSearchOrigin();
  const filters = useFiltersStore((state) => state.filters);
  const placeCountryCode = useLocationStore((state) => state.place?.countryCode);
  const { venues } = useNearbyVenues(enabled ? origin : null, filters);
  return enabled ? (placeCountryCode ?? venues?.[0]?.countryCode ?? null) : null;
}
