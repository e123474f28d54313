import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_FILTERS } from '../utils/filters';

export const useFiltersStore = create(
  persist(
    (set) => ({
      filters: DEFAULT_FILTERS,
      /** @param {Partial<import('../utils/filters').Filters>} changes */
      updateFilters: (changes) => set(({ filters }) => ({ filters: { ...filters, ...changes } })),
    }),
    {
      name: 'filters',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
