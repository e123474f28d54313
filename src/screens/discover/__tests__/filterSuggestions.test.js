import { i18n } from '../../../i18n';
import { findFilterSuggestions } from '../filterSuggestions';

test.each([
  ['gluten free', 'en', ['gluten_free']],
  ['BREAK', 'en', ['breakfast']],
  ['fruhstuck', 'de', ['breakfast']],
  ['th', 'en', []],
  ['rome', 'en', []],
])('"%s" in %s suggests %j', (query, language, expected) => {
  const suggestions = findFilterSuggestions(query, i18n.getFixedT(language), language);

  expect(suggestions.map(({ value }) => value)).toEqual(expected);
});
