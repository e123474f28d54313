const MIN_DELAY_MS = 60_000;
const MAX_DELAY_MS = 60 * 60_000;

/** Returns the milliseconds from `now` until the first of the venues' open states expires. */
export function getOpenStateRefreshDelay(venues, now) {
  const delays = venues
    .filter((venue) => venue.nextChangeAt)
    .map((venue) => Date.parse(venue.nextChangeAt) - now);
  return Math.max(MIN_DELAY_MS, Math.min(MAX_DELAY_MS, ...delays));
}
