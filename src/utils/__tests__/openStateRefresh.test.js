import { getOpenStateRefreshDelay } from '../openStateRefresh';

const NOW = Date.parse('2026-08-17T12:00:00Z');

test.each([
  ['the first change', ['2026-08-17T15:30:00+03:00', '2026-08-17T12:10:00Z', null], 10],
  ['a minute after a change in the past', ['2026-08-17T11:00:00Z'], 1],
  ['an hour when no change is known', [null], 60],
])('waits for %s', (_description, changeTimes, expectedMinutes) => {
  const venues = changeTimes.map((nextChangeAt) => ({ nextChangeAt }));

  expect(getOpenStateRefreshDelay(venues, NOW)).toBe(expectedMinutes * 60_000);
});
