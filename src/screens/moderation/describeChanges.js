import { getDistanceMeters } from '../../utils/coordinates';
import { formatDistance } from '../../utils/format';
import { formatOpeningHours } from '../../utils/hoursFormat';
import { getCuisineLabel } from '../../utils/venueOptions';

const formatText = (text) => text;

const FIELD_FORMATTERS = {
  name: formatText,
  category: (category, t) => t(`guidance.category.${category}`),
  cuisines: (cuisines, t) => cuisines.map((slug) => getCuisineLabel(slug, t)).join(', '),
  mealTypes: (meals, t) => meals.map((meal) => t(`guidance.meal.${meal}`)).join(', '),
  dietaryTags: (diets, t) => diets.map((diet) => t(`guidance.diet.${diet}`)).join(', '),
  address: formatText,
  openingHours: formatOpeningHours,
  phone: formatText,
  website: formatText,
};

/**
 * Describes each field that a correction changes.
 * @param {import('../../api/corrections').Correction} correction
 * @returns {{field: string, before?: string, after: string}[]}
 */
export function describeChanges({ venue, changes }, t) {
  const descriptions = Object.entries(FIELD_FORMATTERS)
    .filter(([field]) => field in changes)
    .map(([field, formatValue]) => {
      const [before, after] = [venue[field], changes[field]].map(
        (value) => value && formatValue(value, t),
      );
      return { field, before, after: after || t('moderation.correction.removed') };
    });
  if (!('lat' in changes || 'lng' in changes)) return descriptions;

  const distance = formatDistance(getDistanceMeters(venue, { ...venue, ...changes }));
  return [
    ...descriptions,
    { field: 'location', after: t('moderation.correction.moved', { distance }) },
  ];
}
