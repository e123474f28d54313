import { getLocales } from 'expo-localization';

import { i18n } from '../i18n';

import { countDaysSince, parseDate } from './dates';

const METERS_PER_UNIT = {
  meters: 1,
  kilometers: 1000,
  feet: 0.3048,
  yards: 0.9144,
  miles: 1609.344,
};
const DISTANCE_SCALES = {
  metric: { shortUnit: 'meters', shortUnitLimit: 1000, longUnit: 'kilometers' },
  uk: { shortUnit: 'yards', shortUnitLimit: 500, longUnit: 'miles' },
  us: { shortUnit: 'feet', shortUnitLimit: 1000, longUnit: 'miles' },
};
const DAYS_PER_MONTH = 30.44;

const formatters = new Map();

/** Returns the device's regional variant of the app language, such as en-GB, if it has one. */
function getLocaleTag() {
  const locale = getLocales().find(({ languageCode }) => languageCode === i18n.language);
  return locale?.languageTag ?? i18n.language;
}

// Constructing an Intl formatter on Hermes is too slow to repeat for each list row.
function getFormatter(Formatter, options) {
  const localeTag = getLocaleTag();
  // A DateTimeFormat keeps the time zone that the device had when it was constructed.
  const key = JSON.stringify([localeTag, new Date().getTimezoneOffset(), options]);
  if (!formatters.has(key)) formatters.set(key, new Formatter(localeTag, options));
  return formatters.get(key);
}

/** @param {Intl.NumberFormatOptions} [options] */
export function formatNumber(value, options = { style: 'decimal' }) {
  return getFormatter(Intl.NumberFormat, options).format(value);
}

/**
 * @param {import('./dates').DateInput} value
 * @param {Intl.DateTimeFormatOptions} [options]
 */
export function formatDate(value, options = { day: 'numeric', month: 'short', year: 'numeric' }) {
  return getFormatter(Intl.DateTimeFormat, options).format(parseDate(value));
}

/** Formats a wall-clock time given as HH:MM, with no time zone conversion. */
export function formatClockTime(clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return formatDate(Date.UTC(2000, 0, 1, hours, minutes), { timeStyle: 'short', timeZone: 'UTC' });
}

/** Returns "today", "yesterday", "4 days ago", "3 months ago" or "2 years ago". */
export function formatRelativeDay(value) {
  const dayCount = countDaysSince(value);
  const monthCount = Math.floor(dayCount / DAYS_PER_MONTH);
  if (dayCount <= 0) return i18n.t('common.relativeDay.today');
  if (dayCount === 1) return i18n.t('common.relativeDay.yesterday');
  if (monthCount < 1) return i18n.t('common.relativeDay.daysAgo', { count: dayCount });
  if (monthCount < 24) return i18n.t('common.relativeDay.monthsAgo', { count: monthCount });
  return i18n.t('common.relativeDay.yearsAgo', { count: Math.floor(monthCount / 12) });
}

/** Returns "today, 09:12", "yesterday, 09:12" or "4 Jan 2027, 09:12". */
export function formatTimestamp(value) {
  return i18n.t('common.timestamp', {
    day: countDaysSince(value) <= 1 ? formatRelativeDay(value) : formatDate(value),
    time: formatDate(value, { timeStyle: 'short' }),
  });
}

const roundToTen = (value) => Math.round(value / 10) * 10;

const formatLongDistance = (value) =>
  formatNumber(value, { maximumFractionDigits: value < 10 ? 1 : 0 });

/** Formats `meters` in the units of the device's measurement system. */
export function formatDistance(meters) {
  const { shortUnit, longUnit, shortUnitLimit } =
    DISTANCE_SCALES[getLocales()[0].measurementSystem ?? 'metric'];
  const shortValue = roundToTen(meters / METERS_PER_UNIT[shortUnit]);
  return shortValue < shortUnitLimit
    ? i18n.t(`common.distance.${shortUnit}`, { value: formatNumber(shortValue) })
    : i18n.t(`common.distance.${longUnit}`, {
        value: formatLongDistance(meters / METERS_PER_UNIT[longUnit]),
      });
}
