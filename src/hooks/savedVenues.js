import { notifyManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { STALE_TIME_MS } from '../offline/queryCache';
import { queryKeys } from '../offline/queryKeys';
import { loadSavedVenues } from '../offline/savedVenues';
import { collectVenueIds, listsStore } from '../stores/lists';
import { detectChange, seenVenuesStore } from '../stores/seenVenues';
import { getUserId } from '../stores/session';

import { useLists } from './lists';
import { useIsSupporter } from './supporter';

const BACKGROUND_MAX_AGE_MS = 60 * 60_000;

/**
 * @typedef {object} SavedVenue
 * @property {object} venue
 * @property {number} updatedAt
 * @property {ReturnType<typeof detectChange>} change
 */

/** Reads many venue queries through one subscription; `useQueries` costs an observer for each. */
function createVenueReader(queryClient, venueIds) {
  let states = null;
  return {
    getSnapshot() {
      states ??= venueIds.map((venueId) => queryClient.getQueryState(queryKeys.venue(venueId)));
      return states;
    },
    subscribe(listener) {
      const notify = notifyManager.batchCalls(listener);
      states = null;
      return queryClient.getQueryCache().subscribe(({ type, action, query }) => {
        const hasNewData = type === 'added' || action?.type === 'success';
        if (!hasNewData || query.queryKey[0] !== 'venue') return;
        states = null;
        notify();
      });
    },
  };
}

function useVenueLoader(venueIds, loadOptions, queryOptions) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...queryKeys.savedVenues, loadOptions, venueIds],
    queryFn: async () => {
      await loadSavedVenues(queryClient, venueIds, loadOptions);
      return null;
    },
    // The loader decides which venues are stale, and makes no request if none is.
    staleTime: 0,
    gcTime: 0,
    enabled: venueIds.length > 0,
    ...queryOptions,
  });
}

export function useSavedVenueIds() {
  const lists = useLists();
  return useMemo(() => [...collectVenueIds(lists)].sort(), [lists]);
}

/**
 * Returns the cached venues among `venueIds` at once, and refreshes those older than `maxAgeMs`.
 *
 * @param {string[]} venueIds Must keep its identity between renders.
 */
export function useSavedVenues(venueIds, { maxAgeMs = STALE_TIME_MS } = {}) {
  const queryClient = useQueryClient();
  const reader = useMemo(() => createVenueReader(queryClient, venueIds), [queryClient, venueIds]);
  const states = useSyncExternalStore(reader.subscribe, reader.getSnapshot);
  const snapshots = seenVenuesStore.useStore(({ data }) => data.snapshots);
  const { error, isFetching, refetch } = useVenueLoader(venueIds, { maxAgeMs });

  /** @type {Map<string, SavedVenue>} */
  const venuesById = useMemo(
    () =>
      new Map(
        states.flatMap((state, index) => {
          if (!state?.data) return [];
          const { data: venue, dataUpdatedAt: updatedAt } = state;
          const change = detectChange(venue, snapshots[venue.id]);
          return [[venueIds[index], { venue, updatedAt, change }]];
        }),
      ),
    [states, snapshots, venueIds],
  );

  /** The time of the oldest copy, so that a stamp never overstates how fresh the venues are. */
  const updatedAt = useMemo(
    () =>
      [...venuesById.values()].reduce(
        (oldest, saved) => Math.min(oldest ?? Infinity, saved.updatedAt),
        null,
      ),
    [venuesById],
  );

  function reloadAll() {
    const idSet = new Set(venueIds);
    queryClient.invalidateQueries({
      queryKey: ['venue'],
      predicate: ({ queryKey: [, venueId] }) => idSet.has(venueId),
      refetchType: 'none',
    });
    return refetch();
  }

  return { venuesById, updatedAt, error, isFetching, refreshStale: refetch, reloadAll };
}

export function useIsKeptOffline() {
  const isSupporter = useIsSupporter();
  return listsStore.useStore(({ data }) => data.isKeptOffline) && isSupporter;
}

export function setKeptOffline(isKeptOffline) {
  return listsStore.update(getUserId(), () => ({ isKeptOffline }));
}

/** Downloads every saved venue ahead of use, with its reports if Keep offline is on. */
export function useSavedVenueDownload() {
  return useVenueLoader(
    useSavedVenueIds(),
    { maxAgeMs: BACKGROUND_MAX_AGE_MS, includeReports: useIsKeptOffline() },
    { refetchInterval: BACKGROUND_MAX_AGE_MS },
  );
}
