const MS_PER_DAY = 86_400_000;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** @typedef {Date | number | string} DateInput A Date, epoch milliseconds or an ISO 8601 string. */

/**
 * Converts `value` to a Date. A YYYY-MM-DD string becomes local midnight, not UTC midnight.
 * @param {DateInput} value
 */
export function parseDate(value) {
  return new Date(ISO_DATE_PATTERN.test(value) ? `${value}T00:00:00` : value);
}

const getUtcMidnight = (date) => Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());

/** Returns the local calendar date of `date` as YYYY-MM-DD. */
export function toIsoDate(date) {
  return new Date(getUtcMidnight(date)).toISOString().slice(0, 10);
}

/**
 * Returns the number of local calendar days from `value` to today; negative for a future date.
 * @param {DateInput} value
 */
export function countDaysSince(value) {
  return (getUtcMidnight(new Date()) - getUtcMidnight(parseDate(value))) / MS_PER_DAY;
}
