import { countDaysSince } from '../../utils/dates';
import { countCodePoints } from '../../utils/text';

/** The API's limits, in Unicode code points. */
export const MAX_LENGTHS = {
  items: 200,
  comment: 1000,
  name: 120,
  address: 200,
  openingHours: 255,
  phone: 40,
  website: 300,
  note: 500,
};

export const MAX_CUISINE_COUNT = 20;

const WEBSITE_PATTERN = /^(https?:\/\/)?[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?([/?#]\S*)?$/i;
const PHONE_PATTERN = /(\d\D*){5}/;

/** Returns the react-hook-form `rules` of every field of the contribution forms, by field name. */
export function getFormRules(t) {
  const checkLength = (fieldName) => (value) =>
    countCodePoints(value) <= MAX_LENGTHS[fieldName] ||
    t('contribute.error.tooLong', { limit: MAX_LENGTHS[fieldName] });
  const checkFormat = (pattern, message) => (value) =>
    !value.trim() || pattern.test(value.trim()) || message;

  return {
    visitDate: {
      validate: (date) => countDaysSince(date) >= 0 || t('contribute.error.futureDate'),
    },
    mealType: { required: t('contribute.error.mealRequired') },
    items: { validate: checkLength('items') },
    comment: { validate: checkLength('comment') },
    name: {
      validate: {
        presence: (name) => Boolean(name.trim()) || t('contribute.error.nameRequired'),
        length: checkLength('name'),
      },
    },
    category: { required: t('contribute.error.categoryRequired') },
    location: { required: t('contribute.error.locationRequired') },
    address: { validate: checkLength('address') },
    openingHours: {
      validate: (hours) =>
        countCodePoints(hours) <= MAX_LENGTHS.openingHours || t('contribute.error.tooManyHours'),
    },
    phone: {
      validate: {
        length: checkLength('phone'),
        format: checkFormat(PHONE_PATTERN, t('contribute.error.invalidPhone')),
      },
    },
    website: {
      validate: {
        length: checkLength('website'),
        format: checkFormat(WEBSITE_PATTERN, t('contribute.error.invalidWebsite')),
      },
    },
    duplicateOf: { required: t('contribute.error.duplicateRequired') },
    note: { validate: checkLength('note') },
  };
}
