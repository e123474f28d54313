import { useTranslation } from 'react-i18next';

import { useLocationStore } from '../stores/location';
import { useRecentSearchesStore } from '../stores/recentSearches';
import { describePlace } from '../utils/places';

/** Returns a function that makes a result of the place search the search origin. */
export function useSelectPlace() {
  const { i18n } = useTranslation();
  return (result) => {
    const description = describePlace(result, i18n.language);
    const { lat, lng, countryCode } = result;
    const place = { lat, lng, countryCode, label: description.title };
    useLocationStore.getState().selectPlace(place);
    useRecentSearchesStore.getState().addSearch({ ...description, place });
  };
}
