import { createAccountStore } from './accountStore';
import { applyOperations } from './listOperations';

export const listsStore = createAccountStore('lists', {
  /** The server's last known state. `revision` is null before the first sync. */
  revision: null,
  confirmedLists: [],
  syncedAt: null,
  /** Edits that the server has not confirmed, oldest first. */
  operations: [],
  /** New lists that exceed the account's limit. Their operations stay pending. */
  deferredListIds: [],
  isKeptOffline: false,
});

const listsByDocument = new WeakMap();

/** The server gives the Favourites list the id of its owner. */
function buildFavourites(userId) {
  return { id: userId, name: 'Favourites', kind: 'favourites', icon: null, venueIds: [] };
}

/**
 * Returns the lists with every pending edit applied. The result is stable for a given state.
 *
 * @returns {import('../offline/listOperations').List[]}
 */
export function selectLists({ userId, data }) {
  if (listsByDocument.get(data)?.userId !== userId) {
    const baseLists =
      userId && data.revision === null ? [buildFavourites(userId)] : data.confirmedLists;
    listsByDocument.set(data, { userId, lists: applyOperations(baseLists, data.operations) });
  }
  return listsByDocument.get(data).lists;
}

export function collectVenueIds(lists) {
  return new Set(lists.flatMap(({ venueIds }) => venueIds));
}

export function getSavedVenueIds() {
  return collectVenueIds(selectLists(listsStore.useStore.getState()));
}

/** @param {import('../offline/listOperations').ListOperation[]} newOperations */
export function appendOperations(userId, newOperations) {
  return listsStore.update(userId, ({ operations }) => ({
    operations: [...operations, ...newOperations],
  }));
}
