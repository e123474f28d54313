/** Query options that store the query until the cache evicts it. */
export const PERSIST_RECENT = { meta: { persistence: 'recent' }, gcTime: Infinity };

/** Query options that store only the last used query among those with its first key segment. */
export const PERSIST_LATEST = { meta: { persistence: 'latest' }, gcTime: Infinity };

// AsyncStorage on Android holds 6 MB in all and about 2 MB a key. The remainder covers SQLite's
// overhead, the queue and the lists, which are never evicted.
export const MAX_TOTAL_BYTES = 3_000_000;
export const MAX_ENTRY_BYTES = 1_000_000;
export const MAX_RECENT_ENTRIES = 100;

const PRIORITY = { recent: 0, latest: 1, savedReports: 2, savedVenue: 3 };
const SAVED_PRIORITY_BY_ROOT = { venue: PRIORITY.savedVenue, venueReports: PRIORITY.savedReports };

/**
 * @typedef {object} CacheEntry
 * @property {unknown[]} queryKey
 * @property {'recent' | 'latest'} persistence
 * @property {number} byteCount
 * @property {number} usedAt
 */

/** @param {CacheEntry} entry */
export function isSavedEntry({ queryKey: [root, venueId] }, savedVenueIds) {
  return root in SAVED_PRIORITY_BY_ROOT && savedVenueIds.has(venueId);
}

function getPriority(entry, savedVenueIds) {
  return isSavedEntry(entry, savedVenueIds)
    ? SAVED_PRIORITY_BY_ROOT[entry.queryKey[0]]
    : PRIORITY[entry.persistence];
}

/**
 * Selects the entries that fit the budget: highest priority first, then most recently used.
 *
 * @param {CacheEntry[]} entries
 * @param {Set<string>} savedVenueIds
 * @returns {Set<CacheEntry>}
 */
export function selectEntriesToStore(entries, savedVenueIds) {
  const ranked = entries
    .filter(({ byteCount }) => byteCount <= MAX_ENTRY_BYTES)
    .map((entry) => ({ entry, priority: getPriority(entry, savedVenueIds) }))
    .sort((a, b) => b.priority - a.priority || b.entry.usedAt - a.entry.usedAt);

  const selected = new Set();
  const latestRoots = new Set();
  let totalBytes = 0;
  let recentCount = 0;

  for (const { entry, priority } of ranked) {
    if (priority === PRIORITY.latest) {
      if (latestRoots.has(entry.queryKey[0])) continue;
      latestRoots.add(entry.queryKey[0]);
    }
    if (priority === PRIORITY.recent) recentCount += 1;
    totalBytes += entry.byteCount;
    if (totalBytes > MAX_TOTAL_BYTES || recentCount > MAX_RECENT_ENTRIES) break;
    selected.add(entry);
  }
  return selected;
}
