export const CATEGORIES = ['restaurant', 'cafe', 'bakery', 'pub', 'fast_food', 'other'];

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snacks', 'bakery'];

export const DIETARY_TAGS = ['gluten_free', 'dairy_free', 'vegan', 'nut_aware'];

/** The cuisines that the app offers and translates. A venue may carry any other slug. */
const CUISINES = [
  'american',
  'asian',
  'british',
  'burger',
  'chicken',
  'chinese',
  'coffee_shop',
  'french',
  'german',
  'greek',
  'ice_cream',
  'indian',
  'italian',
  'japanese',
  'kebab',
  'korean',
  'mediterranean',
  'mexican',
  'middle_eastern',
  'pizza',
  'regional',
  'sandwich',
  'seafood',
  'spanish',
  'steak_house',
  'sushi',
  'thai',
  'turkish',
  'vietnamese',
];

/** The kinds of venue correction, in display order, with their icons. */
export const CORRECTION_ICONS = {
  wrong_details: 'pencil-outline',
  closed: 'store-off-outline',
  duplicate: 'content-duplicate',
};

const CATEGORY_ICONS = {
  restaurant: 'silverware-fork-knife',
  cafe: 'coffee-outline',
  bakery: 'bread-slice-outline',
  pub: 'glass-mug-variant',
  fast_food: 'french-fries',
  other: 'storefront-outline',
};

const CUISINE_ICONS = new Map([
  ['asian', 'noodles'],
  ['burger', 'hamburger'],
  ['chicken', 'food-drumstick-outline'],
  ['chinese', 'noodles'],
  ['ice_cream', 'ice-cream'],
  ['indian', 'bowl-mix-outline'],

  ['japanese', 'rice'],
  ['korean', 'rice'],
  ['mexican', 'taco'],
  ['pizza', 'pizza'],
  ['seafood', 'fish'],
  ['steak_house', 'food-steak'],
  ['sushi', 'fish'],
  ['thai', 'noodles'],
  ['vietnamese', 'noodles'],
]);

/** Returns the icon of the first cuisine that has one, otherwise the icon of the category. */
export function getVenueIcon({ category, cuisines = [] }) {
  const cuisine = cuisines.find((slug) => CUISINE_ICONS.has(slug));
  return CUISINE_ICONS.get(cuisine) ?? CATEGORY_ICONS[category];
}

/** Translates a slug in CUISINES; returns any other slug capitalised, with spaces for underscores. */
export function getCuisineLabel(slug, t) {
  if (CUISINES.includes(slug)) {
    return t(`guidance.cuisine.${slug}`);
  }
  const words = slug.replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Returns CUISINES in the alphabetical order of their labels in `language`. */
export function getSortedCuisines(t, language) {
  return [...CUISINES].sort((first, second) =>
    getCuisineLabel(first, t).localeCompare(getCuisineLabel(second, t), language),
  );
}

/** Returns the category followed by up to `cuisineLimit` cuisines, e.g. "Restaurant · Italian". */
export function getVenueTypeLabel({ category, cuisines = [] }, t, cuisineLimit = 1) {
  const cuisineLabels = cuisines.slice(0, cuisineLimit).map((slug) => getCuisineLabel(slug, t));
  return [...new Set([t(`guidance.category.${category}`), ...cuisineLabels])].join(' · ');
}

/** Whether the venue was imported because of its gluten-free tag, and not added by a diner. */
export function isListedOnOpenStreetMap({ createdBy }) {
  return createdBy === 'openstreetmap';
}
