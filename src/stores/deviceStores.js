import { useAssistantStore } from './assistant';
import { useFiltersStore } from './filters';
import { useLocationStore } from './location';
import { useRecentSearchesStore } from './recentSearches';
import { useSettingsStore } from './settings';

const HISTORY_STORES = [useAssistantStore, useRecentSearchesStore];

/** Loads the persisted stores that belong to the device and not to an account. */
export function rehydrateDeviceStores() {
  const stores = [...HISTORY_STORES, useFiltersStore, useLocationStore, useSettingsStore];
  return Promise.all(stores.map((store) => store.persist.rehydrate()));
}

/** Erases the drafts and searches, which the next account must not see. */
export function eraseDeviceHistory() {
  return Promise.all(HISTORY_STORES.map(resetStore));
}

/** Erases the history, the filters and the chosen place. The settings stay. */
export function eraseDeviceData() {
  return Promise.all([
    eraseDeviceHistory(),
    resetStore(useFiltersStore),
    useLocationStore.getState().clearPlace(),
  ]);
}

function resetStore(store) {
  return store.setState(store.getInitialState(), true);
}
