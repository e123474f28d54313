import { randomUUID } from 'expo-crypto';

import { requestListSync } from '../offline/accountSync';
import { useListSyncStatus } from '../offline/listSync';
import { appendOperations, listsStore, selectLists } from '../stores/lists';
import { getUserId } from '../stores/session';

/** The signed-in user's lists, with pending edits applied. Empty for a guest. */
export function useLists() {
  return listsStore.useStore(selectLists);
}

export function useList(listId) {
  return listsStore.useStore((state) => selectLists(state).find(({ id }) => id === listId));
}

/** `syncedAt` is null until this device has synced the account. */
export function useListSyncState() {
  return {
    syncedAt: listsStore.useStore(({ data }) => data.syncedAt),
    syncError: useListSyncStatus((status) => status.error),
  };
}

/** Whether the list exists only on this device, because the account has no room for it. */
export function useIsListDeferred(listId) {
  return listsStore.useStore(({ data }) => data.deferredListIds.includes(listId));
}

/**
 * Resolves when the edit is stored on the device. The sync follows in the background.
 * @throws {import('../offline/storage').StorageError}
 */
async function applyEdit(...operations) {
  await appendOperations(getUserId(), operations);
  requestListSync();
}

/** @param {{name: string, icon: string | null, venueId?: string}} list `venueId` is its first venue. */
export function createList({ name, icon, venueId }) {
  const listId = randomUUID();
  const additions = venueId ? [{ type: 'addVenue', listId, venueId }] : [];
  return applyEdit({ type: 'create', listId, name, icon }, ...additions);
}

/** @param {{name?: string, icon?: string | null}} changes */
export function editList(listId, changes) {
  return applyEdit({ type: 'edit', listId, changes });
}

export function deleteList(listId) {
  return applyEdit({ type: 'delete', listId });
}

export function reorderLists(listIds) {
  return applyEdit({ type: 'reorder', listIds });
}

export function addVenueToList(listId, venueId, index) {
  return applyEdit({ type: 'addVenue', listId, venueId, index });
}

export function removeVenueFromList(listId, venueId) {
  return applyEdit({ type: 'removeVenue', listId, venueId });
}
