import { DIETARY_TAGS, getSortedCuisines, MEAL_TYPES } from '../../utils/venueOptions';

const MIN_QUERY_LENGTH = 3;

const replaceHyphens = (text) => text.replaceAll('-', ' ');

/**
 * Returns the cuisines, meals and diets whose label starts with `query`, ignoring case, accents and
 * hyphens.
 * @returns {{name: 'cuisine' | 'meal' | 'diet', value: string, label: string}[]}
 */
export function findFilterSuggestions(query, t, language) {
  if (query.length < MIN_QUERY_LENGTH) return [];

  const collator = new Intl.Collator(language, { sensitivity: 'base' });
  const prefix = replaceHyphens(query);
  const matchesQuery = ({ label }) =>
    collator.compare(replaceHyphens(label).slice(0, prefix.length), prefix) === 0;
  const valuesByFilter = {
    cuisine: getSortedCuisines(t, language),
    meal: MEAL_TYPES,
    diet: DIETARY_TAGS,
  };
  return Object.entries(valuesByFilter)
    .flatMap(([name, values]) =>
      values.map((value) => ({ name, value, label: t(`guidance.${name}.${value}`) })),
    )
    .filter(matchesQuery);
}
