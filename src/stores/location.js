import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getDistanceMeters, roundCoordinates } from '../utils/coordinates';

import { DEVICE_PERSISTENCE } from './persistence';

/** A smaller change is within the noise of a fix, and would only repeat the search. */
const MIN_MOVE_METERS = 25;
const PLACE_LIFETIME_MS = 6 * 60 * 60 * 1000;

/**
 * `denied` can be requested again; `blocked` can only be changed in the system settings.
 * `unavailable` has the permission but no fix.
 * @typedef {'unknown' | 'undetermined' | 'denied' | 'blocked' | 'services_off' | 'locating' | 'available' | 'unavailable'} LocationStatus
 */

// Offline, the place is kept: the cached results belong to it.
function isExpired(place) {
  return Date.now() - place.selectedAt > PLACE_LIFETIME_MS && onlineManager.isOnline();
}

/** The device's position and the place that the diner chose to search instead. */
export const useLocationStore = create(
  persist(
    (set) => ({
      /** @type {LocationStatus} */
      status: 'unknown',
      /** @type {{lat: number, lng: number} | null} The last fix, which may be from an earlier run. */
      position: null,
      /** @type {{lat: number, lng: number, label: string | null, countryCode?: string, selectedAt: number} | null} */
      place: null,

      setStatus: (status) => set({ status }),

      /** @param {LocationStatus} status The reason that the app may not read the position. */
      clearPosition: (status) => set({ status, position: null }),

      setPosition: (coordinates) =>
        set(({ position, place }) => ({
          status: 'available',
          position:
            position && getDistanceMeters(position, coordinates) < MIN_MOVE_METERS
              ? position
              : roundCoordinates(coordinates),
          place: place && isExpired(place) ? null : place,
        })),

      /** A place without a `label` is an area of the map. */
      selectPlace: ({ lat, lng, label = null, countryCode }) =>
        set({
          place: { ...roundCoordinates({ lat, lng }), label, countryCode, selectedAt: Date.now() },
        }),

      clearPlace: () => set({ place: null }),
    }),
    {
      ...DEVICE_PERSISTENCE,
      name: 'location',
      version: 1,
      partialize: ({ position, place }) => ({ position, place }),
    },
  ),
);
