import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { DEFAULT_FILTERS } from '../utils/filters';

import { DEVICE_PERSISTENCE } from './persistence';

export const useFiltersStore = create(
  persist(
    (set) => ({
      filters: DEFAULT_FILTERS,
      /** @param {Partial<import('../utils/filters').Filters>} changes */
      updateFilters: (changes) => set(({ filters }) => ({ filters: { ...filters, ...changes } })),
    }),
    { ...DEVICE_PERSISTENCE, name: 'filters', version: 1 },
  ),
);
