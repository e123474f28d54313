import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate } from '@tanstack/react-query';
import { create } from 'zustand';

import { createSerialRunner } from '../stores/serialRunner';
import { buildStorageKey, findKeys, parseJson, removeKeys } from '../stores/storage';

import { isSavedEntry, selectEntriesToStore } from './cachePolicy';

const KEY_PREFIX = buildStorageKey('cache', '');
export const FLUSH_DELAY_MS = 200;
const EVICTED_MEMORY_TTL_MS = 5 * 60_000;

/** `isFull` is true while data of a saved venue is missing from storage for lack of space. */
export const useCacheStatus = create(() => ({ isFull: false }));

const runExclusively = createSerialRunner();

function countBytes(text) {
  return new TextEncoder().encode(text).length;
}

function isQueryUse({ type, action }) {
  return type === 'observerAdded' || (type === 'updated' && action.type === 'success');
}

/**
 * Mirrors the queries that have `meta.persistence` to AsyncStorage, one key a query.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {object} options
 * @param {() => string | null} options.getOwnerId The account whose data is cached; null for a guest.
 * @param {() => Set<string>} options.getSavedVenueIds
 */
export function createPersistedCache(queryClient, { getOwnerId, getSavedVenueIds }) {
  const queryCache = queryClient.getQueryCache();
  /** By query hash: a `CacheEntry` with `isStored` and `isChanged`. */
  const entries = new Map();
  let flushTimer = null;
  let unsubscribe = () => {};

  function trackQuery({ queryHash, queryKey, meta }, fields) {
    const entry = entries.get(queryHash) ?? { queryHash, queryKey, isStored: false };
    entries.set(queryHash, Object.assign(entry, { persistence: meta.persistence }, fields));
  }

  async function restoreEntries() {
    const rows = await AsyncStorage.multiGet(await findKeys(KEY_PREFIX));
    const queries = [];
    const rejectedKeys = [];
    for (const [key, text] of rows) {
      const record = parseJson(text);
      const isReadable = record?.query?.state && [null, getOwnerId()].includes(record.ownerId);
      if (isReadable) {
        queries.push(record.query);
        const byteCount = countBytes(text);
        trackQuery(record.query, { usedAt: record.usedAt, byteCount, isStored: true });
      } else {
        rejectedKeys.push(key);
      }
    }
    hydrate(queryClient, { queries }, { defaultOptions: { queries: { gcTime: Infinity } } });
    await removeKeys(rejectedKeys);
  }

  /** Returns the storage value of each query that `shouldSerialize` accepts, by query hash. */
  function serializeEntries(shouldSerialize) {
    const { queries } = dehydrate(queryClient, {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ queryHash, state }) =>
        state.data !== undefined &&
        entries.has(queryHash) &&
        shouldSerialize(entries.get(queryHash)),
    });
    return new Map(
      queries.map((query) => {
        // A failed refresh keeps its data, and the failure must not outlive the process.
        const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
        const { usedAt } = entries.get(query.queryHash);
        const record = { ownerId: getOwnerId(), usedAt, query: { ...query, state } };
        return [query.queryHash, JSON.stringify(record)];
      }),
    );
  }

  function releaseFromMemory({ queryHash, usedAt }) {
    const query = queryCache.get(queryHash);
    if (query?.getObserversCount() || Date.now() - usedAt < EVICTED_MEMORY_TTL_MS) return;
    entries.delete(queryHash);
    if (query) queryCache.remove(query);
  }

  async function writeChanges() {
    const changedValues = serializeEntries((entry) => entry.isChanged);
    for (const [queryHash, value] of changedValues) {
      Object.assign(entries.get(queryHash), { byteCount: countBytes(value), isChanged: false });
    }

    const savedVenueIds = getSavedVenueIds();
    const candidates = [...entries.values()];
    const selected = selectEntriesToStore(candidates, savedVenueIds);
    const evicted = candidates.filter((entry) => !selected.has(entry));
    const readmittedValues = serializeEntries(
      (entry) => selected.has(entry) && !entry.isStored && !changedValues.has(entry.queryHash),
    );
    const writes = [...changedValues, ...readmittedValues]
      .map(([queryHash, value]) => ({ entry: entries.get(queryHash), value }))
      .filter(({ entry }) => selected.has(entry));

    await removeKeys(evicted.filter((entry) => entry.isStored).map(getStorageKey));
    for (const entry of evicted) {
      entry.isStored = false;
      if (!isSavedEntry(entry, savedVenueIds)) releaseFromMemory(entry);
    }
    if (writes.length > 0) {
      await AsyncStorage.multiSet(writes.map(({ entry, value }) => [getStorageKey(entry), value]));
    }
    for (const { entry } of writes) entry.isStored = true;
    return evicted.some((entry) => isSavedEntry(entry, savedVenueIds));
  }

  function flushEntries() {
    clearTimeout(flushTimer);
    flushTimer = null;
    return runExclusively(async () => {
      // A rejected write means that the device itself has no space left.
      const isFull = await writeChanges().catch(() => true);
      useCacheStatus.setState({ isFull });
    });
  }

  function scheduleFlush() {
    flushTimer ??= setTimeout(flushEntries, FLUSH_DELAY_MS);
  }

  function handleCacheEvent(event) {
    const { query } = event;
    if (!isQueryUse(event) || !query.meta?.persistence || query.state.data === undefined) return;
    trackQuery(query, { usedAt: Date.now(), isChanged: true });
    scheduleFlush();
  }

  return {
    scheduleFlush,

    /** Loads the stored queries, then stores each later change. */
    async start() {
      // Everything in the cache can be fetched again, so the app also starts without it.
      await runExclusively(restoreEntries).catch((error) =>
        console.warn('Cache restore failed', error),
      );
      unsubscribe = queryCache.subscribe(handleCacheEvent);
    },

    /** Empties the cache in memory and in storage. Mounted queries fetch again. */
    clear() {
      entries.clear();
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      queryClient.resetQueries();
      useCacheStatus.setState({ isFull: false });
      return runExclusively(async () => removeKeys(await findKeys(KEY_PREFIX)));
    },

    stop() {
      unsubscribe();
      return flushEntries();
    },
  };
}

function getStorageKey({ queryHash }) {
  return KEY_PREFIX + queryHash;
}
