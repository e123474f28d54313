import { getCountryName } from '../i18n/countries';

/** The server's limit on a search query. */
export const MAX_QUERY_LENGTH = 120;

/** @param {import('../api/schema').components['schemas']['Place']} place */
export function describePlace({ name, region, countryCode, postalCode, lat, lng }, language) {
  const title = [...new Set([postalCode, name])].filter(Boolean).join(' ');
  return {
    key: [title, lat, lng].join(':'),
    title,
    subtitle: [region, getCountryName(countryCode, language)].filter(Boolean).join(', '),
  };
}

export function isLikelyPostalCode(query) {
  return /\d/.test(query);
}

/** Whether `place` is what `query` names in full, and not only a place that starts like it. */
export function isExactPlaceMatch(place, query) {
  const [queryName] = query.split(',');
  return (
    place.postalCode !== null ||
    place.name.localeCompare(queryName.trim(), 'en', { sensitivity: 'base' }) === 0
  );
}
