const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * Returns a venue's open state at `now` (epoch milliseconds).
 *
 * The server's `openState` holds only until `nextChangeAt`, so a cached one expires to `unknown`.
 * `nextChangeAt` carries the venue's UTC offset: its date and time fields are local to the venue.
 *
 * @returns {{state: 'open' | 'closed' | 'unknown', nextChange: ?{date: string, time: string, dayCount: number}}}
 *   `dayCount` is the number of whole 24-hour periods until the change.
 */
export function getOpenState({ openState, nextChangeAt }, now) {
  if (openState === 'unknown' || !nextChangeAt) {
    return { state: openState, nextChange: null };
  }
  const remainingMs = Date.parse(nextChangeAt) - now;
  if (remainingMs <= 0) {
    return { state: 'unknown', nextChange: null };
  }
  return {
    state: openState,
    nextChange: {
      date: nextChangeAt.slice(0, 10),
      time: nextChangeAt.slice(11, 16),
      dayCount: Math.floor(remainingMs / DAY_MS),
    },
  };
}
