const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * Returns a venue's open state at `now` (epoch milliseconds).
 *
 * The server's `openState` holds only until `nextChangeAt`, so a cached one expires to `unknown`.
 * `nextChangeAt` carries the venue's UTC offset: its date and time fields are local to the venue.
 *
 * @returns {{state: 'open' | 'closed' | 'unknown', nextChange: ?{date: string, time: string, isToday: boolean, dayCount: number}}}
 *   `isToday` is by the venue's calendar; `dayCount` is the whole 24-hour periods until the change.
 */
export function getOpenState({ openState, nextChangeAt }, now) {
  if (openState === 'unknown' || !nextChangeAt) {
    return { state: openState, nextChange: null };
  }
  const remainingMs = Date.parse(nextChangeAt) - now;
  if (remainingMs <= 0) {
    return { state: 'unknown', nextChange: null };
  }
  const date = nextChangeAt.slice(0, 10);
  const time = nextChangeAt.slice(11, 16);
  const msSinceMidnight = Date.parse(`${date}T${time}Z`) - Date.parse(date);
  return {
    state: openState,
    nextChange: {
      date,
      time,
      isToday: remainingMs <= msSinceMidnight,
      dayCount: Math.floor(remainingMs / DAY_MS),
    },
  };
}
