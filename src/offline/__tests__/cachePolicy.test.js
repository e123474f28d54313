import {
  MAX_ENTRY_BYTES,
  MAX_RECENT_ENTRIES,
  MAX_TOTAL_BYTES,
  selectEntriesToStore,
} from '../cachePolicy';

const SAVED_IDS = new Set(['saved']);

function buildEntry(queryKey, overrides) {
  return { queryKey, persistence: 'recent', byteCount: 1_000, usedAt: 0, ...overrides };
}

test('evicts viewed venues, then the last search, then saved reports, then saved venues', () => {
  const byteCount = MAX_TOTAL_BYTES / 3;
  const savedVenue = buildEntry(['venue', 'saved'], { byteCount, usedAt: 1 });
  const savedReports = buildEntry(['venueReports', 'saved'], { byteCount, usedAt: 2 });
  const search = buildEntry(['venueSearch'], { byteCount, usedAt: 3, persistence: 'latest' });
  const viewedVenue = buildEntry(['venue', 'viewed'], { byteCount, usedAt: 4 });

  const selected = selectEntriesToStore([viewedVenue, search, savedReports, savedVenue], SAVED_IDS);

  expect([...selected]).toEqual([savedVenue, savedReports, search]);
});

test('evicts the least recently viewed venue beyond the entry limit', () => {
  const entries = Array.from({ length: MAX_RECENT_ENTRIES + 1 }, (_, index) =>
    buildEntry(['venue', `viewed-${index}`], { usedAt: index }),
  );

  const selected = selectEntriesToStore(entries, SAVED_IDS);

  expect(entries.filter((entry) => !selected.has(entry))).toEqual([entries[0]]);
});

test('keeps only the last used search', () => {
  const earlier = buildEntry(['venueSearch', 'rome'], { persistence: 'latest', usedAt: 1 });
  const later = buildEntry(['venueSearch', 'oslo'], { persistence: 'latest', usedAt: 2 });

  expect([...selectEntriesToStore([earlier, later], SAVED_IDS)]).toEqual([later]);
});

test('skips an entry that is too large for one key', () => {
  const oversized = buildEntry(['venueReports', 'saved'], { byteCount: MAX_ENTRY_BYTES + 1 });
  const viewedVenue = buildEntry(['venue', 'viewed']);

  expect([...selectEntriesToStore([oversized, viewedVenue], SAVED_IDS)]).toEqual([viewedVenue]);
});
