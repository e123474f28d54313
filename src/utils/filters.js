/** @typedef {typeof DEFAULT_FILTERS} Filters */

/** The filters that select venues by their attributes, each at its inactive value. */
export const NO_ATTRIBUTE_FILTERS = {
  cuisine: [],
  meal: [],
  diet: [],
  minGuidance: null,
  hasReports: false,
  openNow: false,
  dedicatedFryer: false,
  separatePrep: false,
};

/** `radius` is in kilometres. */
export const DEFAULT_FILTERS = { ...NO_ATTRIBUTE_FILTERS, radius: 5 };

export const RADIUS_OPTIONS_KM = [1, 2, 5, 10, 25, 50];
export const MAX_RADIUS_KM = RADIUS_OPTIONS_KM.at(-1);

/** Returns the query parameters of the active attribute filters. */
export function getAttributeParams({ radius, ...attributeFilters }) {
  const isActive = ([, value]) => (Array.isArray(value) ? value.length > 0 : Boolean(value));
  return Object.fromEntries(Object.entries(attributeFilters).filter(isActive));
}

/** Counts each selected value, as each is one chip or switch. */
export function countAttributeFilters(filters) {
  return Object.values(getAttributeParams(filters)).flat().length;
}

/** Returns the next radius that is at least four times as wide, or null at the maximum. */
export function getWiderRadius(radius) {
  if (radius >= MAX_RADIUS_KM) return null;
  return RADIUS_OPTIONS_KM.find((option) => option >= 4 * radius) ?? MAX_RADIUS_KM;
}
