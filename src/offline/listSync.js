import { create } from 'zustand';

import { fetchLists, replaceLists } from '../api/lists';
import {
  applyOperations,
  FREE_CUSTOM_LIST_LIMIT,
  limitNewLists,
  MAX_CUSTOM_LISTS,
  revertNewIcons,
} from '../stores/listOperations';
import { listsStore } from '../stores/lists';

import { startSyncWorker } from './syncWorker';

const MAX_CONFLICT_RETRIES = 5;

/** The failure of the last sync, or null. */
export const useListSyncStatus = create(() => ({ error: null }));

function toState({ revision, items }) {
  const lists = items.map(({ id, name, kind, icon, venueIds }) => ({
    id,
    name,
    kind,
    icon,
    venueIds,
  }));
  return { revision, lists };
}

function restrictToFreeTier(lists, confirmedLists) {
  const allowedLists = limitNewLists(lists, confirmedLists, FREE_CUSTOM_LIST_LIMIT);
  return revertNewIcons(allowedLists, confirmedLists);
}

/** Replays `operations` on `base`, and again on the server's state after each conflict. */
async function pushOperations(base, operations, requestOptions) {
  let state = base;
  let isFreeTier = false;

  for (let conflictCount = 0; ;) {
    const editedLists = applyOperations(state.lists, operations);
    const items = isFreeTier
      ? restrictToFreeTier(editedLists, state.lists)
      : limitNewLists(editedLists, state.lists, MAX_CUSTOM_LISTS);
    const deferredListIds = editedLists
      .map(({ id }) => id)
      .filter((listId) => !items.some(({ id }) => id === listId));

    try {
      const response = await replaceLists({ baseRevision: state.revision, items }, requestOptions);
      return { ...toState(response), deferredListIds };
    } catch (error) {
      if (error.code === 'stale_revision' && conflictCount < MAX_CONFLICT_RETRIES) {
        conflictCount += 1;
        state = toState(error.data.current);
      } else if (error.code === 'supporter_required' && !isFreeTier) {
        isFreeTier = true;
      } else {
        throw error;
      }
    }
  }
}

async function exchangeWithServer({ revision, confirmedLists, operations }, requestOptions) {
  if (operations.length === 0)
    return { ...toState(await fetchLists(requestOptions)), deferredListIds: [] };

  const base =
    revision === null
      ? toState(await fetchLists(requestOptions))
      : { revision, lists: confirmedLists };
  return pushOperations(base, operations, requestOptions);
}

async function syncLists({ userId, token }, signal) {
  const document = await listsStore.read(userId);
  const { revision, lists, deferredListIds } = await exchangeWithServer(document, {
    token,
    signal,
  });
  // The next worker for this account replays the same operations and confirms them itself.
  if (signal.aborted) return;

  const sentCount = document.operations.length;
  await listsStore.update(userId, ({ operations }) => ({
    revision,
    confirmedLists: lists,
    syncedAt: Date.now(),
    deferredListIds,
    operations: operations.filter(
      ({ listId }, index) => index >= sentCount || deferredListIds.includes(listId),
    ),
  }));
}

/** @param {{userId: string, token: string}} account */
export function startListSync(account) {
  useListSyncStatus.setState({ error: null });
  return startSyncWorker(async (signal) => {
    try {
      await syncLists(account, signal);
      useListSyncStatus.setState({ error: null });
    } catch (error) {
      if (!signal.aborted) useListSyncStatus.setState({ error });
      throw error;
    }
  });
}
