/**
 * Converts between the hours editor's periods and the OpenStreetMap `opening_hours` syntax.
 *
 * @typedef {object} OpeningPeriod
 * @property {number[]} days Weekday indexes, 0 for Monday.
 * @property {string} opens HH:MM.
 * @property {string} closes HH:MM. A value at or before `opens` is on the next day.
 */

const DAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
export const ALL_DAYS = DAY_CODES.map((_code, index) => index);

const MIDNIGHT = '00:00';
const END_OF_DAY = '24:00';
const DAY = `(?:${DAY_CODES.join('|')})`;
const DAY_RANGE = `${DAY}(?:-${DAY})?`;
const TIME = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const TIME_RANGE = `${TIME}-(?:${TIME}|${END_OF_DAY})`;
const RULE_PATTERN = new RegExp(
  `^(?:(${DAY_RANGE}(?:,${DAY_RANGE})*) )?(off|closed|${TIME_RANGE}(?:,${TIME_RANGE})*)$`,
);
// A comma between a time and a weekday starts an additional rule.
const ADDITIONAL_RULE_PATTERN = new RegExp(`(\\d),(${DAY})`, 'g');

/** Groups weekdays by their values in `valuesByDay`; returns [value, days] pairs. */
function groupDaysByValue(valuesByDay) {
  const daysByValue = new Map();
  valuesByDay.forEach((values, day) => {
    values.forEach((value) => daysByValue.set(value, [...(daysByValue.get(value) ?? []), day]));
  });
  return [...daysByValue];
}

function formatDays(days) {
  const firstDays = days.filter((day) => !days.includes(day - 1));
  const lastDays = days.filter((day) => !days.includes(day + 1));
  return firstDays
    .map((first, index) => [...new Set([DAY_CODES[first], DAY_CODES[lastDays[index]]])].join('-'))
    .join(',');
}

function parseDays(selector) {
  return selector.split(',').flatMap((range) => {
    const [first, last = first] = range.split('-').map((code) => DAY_CODES.indexOf(code));
    const dayCount = ((last - first + 7) % 7) + 1;
    return Array.from({ length: dayCount }, (_value, offset) => (first + offset) % 7);
  });
}

function formatTimeRange({ opens, closes }) {
  return `${opens}-${closes === MIDNIGHT ? END_OF_DAY : closes}`;
}

/**
 * @param {OpeningPeriod[]} periods
 * @returns {string} An `opening_hours` value; empty if no period has a day.
 */
export function formatOpeningPeriods(periods) {
  const timeSelectorsByDay = ALL_DAYS.map((day) => {
    const ranges = periods.filter(({ days }) => days.includes(day)).map(formatTimeRange);
    return ranges.length > 0 ? [[...new Set(ranges)].sort().join(',')] : [];
  });
  // After a semicolon, a rule also replaces the hours that the previous day has past midnight.
  const isOpenPastMidnight = periods.some(
    ({ opens, closes }) => closes !== MIDNIGHT && closes <= opens,
  );
  return groupDaysByValue(timeSelectorsByDay)
    .map(([timeSelector, days]) => `${formatDays(days)} ${timeSelector}`)
    .join(isOpenPastMidnight ? ', ' : '; ');
}

/**
 * @param {string} openingHours
 * @returns {?OpeningPeriod[]} Null if the value uses more than weekdays and times (holidays, seasons).
 */
export function parseOpeningPeriods(openingHours) {
  const normalized = openingHours
    .replace(/^24\/7$/, `${MIDNIGHT}-${END_OF_DAY}`)
    .replace(/\s*([,;-])\s*/g, '$1')
    .replace(ADDITIONAL_RULE_PATTERN, '$1;+$2');
  const rangesByDay = ALL_DAYS.map(() => []);
  for (const rule of normalized.trim().split(';').filter(Boolean)) {
    const isAdditional = rule.startsWith('+');
    const match = RULE_PATTERN.exec(isAdditional ? rule.slice(1) : rule);
    if (!match) {
      return null;
    }
    const [, daySelector, timeSelector] = match;
    const ranges = /^\d/.test(timeSelector) ? timeSelector.split(',') : [];
    for (const day of daySelector ? parseDays(daySelector) : ALL_DAYS) {
      rangesByDay[day] =
        isAdditional && ranges.length > 0 ? [...rangesByDay[day], ...ranges] : ranges;
    }
  }
  return groupDaysByValue(rangesByDay.map((ranges) => new Set(ranges))).map(([range, days]) => {
    const [opens, closes] = range.split('-');
    return { days, opens, closes: closes === END_OF_DAY ? MIDNIGHT : closes };
  });
}
