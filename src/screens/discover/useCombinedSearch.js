import { useTranslation } from 'react-i18next';

import { useCachedVenueSearch } from '../../hooks/useCachedVenueSearch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useVenueSearch } from '../../hooks/useVenueSearch';
import { useFiltersStore } from '../../stores/filters';
import { isExactPlaceMatch } from '../../utils/places';

import { findFilterSuggestions } from './filterSuggestions';

/** Searches venues, places and filters for `text` as it is typed. */
export function useCombinedSearch(text) {
  const { t, i18n } = useTranslation();
  const query = useDebouncedValue(text.trim());
  const hasOrigin = useSearchOrigin() !== null;
  const filters = useFiltersStore((state) => state.filters);
  const hasQuery = query !== '';

  const placeSearch = usePlaceSearch(query);
  const venueSearch = useVenueSearch({ q: query, filters, enabled: hasQuery });
  const venues = hasQuery ? venueSearch.venues : [];
  const cachedVenues = useCachedVenueSearch(query);
  const places = hasQuery ? placeSearch.places : [];

  // Shows that a venue exists when only the filters hide it, so that nobody adds it again.
  const hasNoVenues = hasQuery && venueSearch.isSuccess && venues.length === 0;
  const unfilteredSearch = useVenueSearch({ q: query, enabled: hasNoVenues });
  const hasHiddenVenues = hasNoVenues && !unfilteredSearch.isPlaceholderData;

  const searches = [placeSearch, venueSearch, unfilteredSearch].filter(
    ({ isEnabled }) => isEnabled,
  );
  const failedSearches = searches.filter(({ isError }) => isError);
  return {
    query,
    hasOrigin,
    venues,
    places,
    filterSuggestions: hasOrigin ? findFilterSuggestions(query, t, i18n.language) : [],
    cachedVenues: hasQuery && venueSearch.isError && venues.length === 0 ? cachedVenues : [],
    hiddenVenues: hasHiddenVenues ? unfilteredSearch.venues : [],
    isPlaceQuery: places.length > 0 && isExactPlaceMatch(places[0], query),
    /** False if the venues are only the server's guesses at a typo. */
    isVenueQuery: venues.some(({ name }) => name.toLowerCase().includes(query.toLowerCase())),
    isSettled:
      query === text.trim() &&
      searches.every(({ isPending, isPlaceholderData }) => !isPending && !isPlaceholderData),
    error: failedSearches[0]?.error,
    retry: () => failedSearches.forEach(({ refetch }) => refetch()),
  };
}
