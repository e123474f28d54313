import { useAssistantStore } from './assistant';
import { useFiltersStore } from './filters';
import { useLocationStore } from './location';
import { useRecentSearchesStore } from './recentSearches';
import { useSettingsStore } from './settings';

const HISTORY_STORES = [useAssistantStore, useFiltersStore, useRecentSearchesStore];

/** Loads the persisted stores that belong to the device and not to an account. */
export function rehydrateDeviceStores() {
  const stores = [...HISTORY_STORES, useLocationStore, useSettingsStore];
  return Promise.all(stores.map((store) => store.persist.rehydrate()));
}

/** Erases the drafts, filters, searches and chosen place. The settings stay. */
export function eraseDeviceHistory() {
  return Promise.all([
    ...HISTORY_STORES.map((store) => store.setState(store.getInitialState(), true)),
    useLocationStore.getState().clearPlace(),
  ]);
}
