import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { DEVICE_PERSISTENCE } from './persistence';

const MAX_RECENT_SEARCHES = 8;

/**
 * A chosen result. It holds no guidance, which would go out of date.
 * @typedef {object} RecentSearch
 * @property {string} key
 * @property {string} title
 * @property {string} subtitle
 * @property {string} [venueId]
 * @property {{lat: number, lng: number, label: string, countryCode?: string}} [place]
 */

export const useRecentSearchesStore = create(
  persist(
    (set) => ({
      /** @type {RecentSearch[]} Newest first. */
      searches: [],

      /** @param {RecentSearch} search */
      addSearch: (search) =>
        set(({ searches }) => {
          const otherSearches = searches.filter(({ key }) => key !== search.key);
          return { searches: [search, ...otherSearches].slice(0, MAX_RECENT_SEARCHES) };
        }),

      clearSearches: () => set({ searches: [] }),
    }),
    { ...DEVICE_PERSISTENCE, name: 'recentSearches', version: 1 },
  ),
);
