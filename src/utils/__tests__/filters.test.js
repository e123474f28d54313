import { countAttributeFilters, DEFAULT_FILTERS, getWiderRadius } from '../filters';

test.each([
  [{}, 0],
  [{ radius: 10 }, 0],
  [{ cuisine: ['italian', 'thai'], openNow: true, minGuidance: 'dedicated' }, 4],
])('%j counts as %d active filters', (changes, expected) => {
  expect(countAttributeFilters({ ...DEFAULT_FILTERS, ...changes })).toBe(expected);
});

test.each([
  [1, 5],
  [5, 25],
  [25, 50],
  [50, null],
])('a radius of %d km widens to %s', (radius, expected) => {
  expect(getWiderRadius(radius)).toBe(expected);
});
