import { DIETARY_TAGS, getSortedCuisines, MEAL_TYPES } from '../../utils/venueOptions';

const MIN_QUERY_LENGTH = 3;

/**
 * Returns the cuisines, meals and diets whose label starts with `query`, ignoring case and accents.
 * @returns {{name: 'cuisine' | 'meal' | 'diet', value: string, label: string}[]}
 */
export function findFilterSuggestions(query, t, language) {
  if (query.length < MIN_QUERY_LENGTH) return [];

  const collator = new Intl.Collator(language, { sensitivity: 'base' });
  const valuesByFilter = {
    cuisine: getSortedCuisines(t, language),
    meal: MEAL_TYPES,
    diet: DIETARY_TAGS,
  };
  return Object.entries(valuesByFilter)
    .flatMap(([name, values]) =>
      values.map((value) => ({ name, value, label: t(`guidance.${name}.${value}`) })),
    )
    .filter(({ label }) => collator.compare(label.slice(0, query.length), query) === 0);
}
