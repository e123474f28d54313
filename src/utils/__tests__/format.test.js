import { setDeviceLocale } from '../../../test/support/device';
import { i18n } from '../../i18n';
import { parseDate, toIsoDate } from '../dates';
import {
  formatClockTime,
  formatDate,
  formatDistance,
  formatNumber,
  formatRelativeDay,
  formatTimestamp,
} from '../format';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 0, 30) });
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['metric', 0, '0 m'],
  ['metric', 184, '180 m'],
  ['metric', 996, '1 km'],
  ['metric', 2130, '2.1 km'],
  ['metric', 24_600, '25 km'],
  ['uk', 184, '200 yd'],
  ['uk', 800, '0.5 mi'],
  [null, 184, '180 m'],
  ['us', 100, '330 ft'],
  ['us', 2414, '1.5 mi'],
])('formatDistance on a %s device shows %d metres as %s', (system, meters, expected) => {
  setDeviceLocale('en-GB', system);

  expect(formatDistance(meters)).toBe(expected);
});

test.each([
  ['2027-01-11', 'today'],
  ['2027-01-10', 'today'],
  ['2027-01-09', 'yesterday'],
  ['2027-01-06', '4 days ago'],
  ['2026-12-09', '1 month ago'],
  ['2025-07-01', '18 months ago'],
  ['2024-01-01', '3 years ago'],
])('formatRelativeDay shows %s as %s', (date, expected) => {
  expect(formatRelativeDay(date)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 9, 19, 12), 'yesterday, 19:12'],
  [new Date(2027, 0, 4, 19, 12), '4 Jan 2027, 19:12'],
])('formatTimestamp shows %s as %s', (date, expected) => {
  expect(formatTimestamp(date)).toBe(expected);
});

test.each([
  ['en-GB', '23:00', /^23:00$/],
  ['en-GB', '09:05', /^09:05$/],
  ['en-US', '23:00', /^11:00\sPM$/],
])('formatClockTime on a %s device formats %s', (locale, clockTime, expected) => {
  setDeviceLocale(locale);

  expect(formatClockTime(clockTime)).toMatch(expected);
});

test('numbers and dates follow the app language, not the device', async () => {
  await i18n.changeLanguage('de');

  expect([formatNumber(1234.5), formatDate('2027-03-04')]).toEqual(['1.234,5', '4. März 2027']);
});

test('a calendar date parses to local midnight', () => {
  expect(parseDate('2027-01-10')).toEqual(new Date(2027, 0, 10));
});

test('toIsoDate returns the local calendar date', () => {
  expect(toIsoDate(new Date(2027, 0, 10, 23, 59))).toBe('2027-01-10');
});
