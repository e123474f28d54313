import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { DEVICE_PERSISTENCE } from './persistence';

/** Preferences of this device, independent of the account. */
export const useSettingsStore = create(
  persist(
    (set) => ({
      /** @type {'system' | 'light' | 'dark'} */
      themePreference: 'system',
      /** @type {string | null} A language code, or null to follow the device. */
      languagePreference: null,
      /** @type {string | null} ISO 8601. */
      disclaimerAcceptedAt: null,
      hasCompletedOnboarding: false,

      setThemePreference: (themePreference) => set({ themePreference }),
      setLanguagePreference: (languagePreference) => set({ languagePreference }),
      setDisclaimerAccepted: (isAccepted) =>
        set({ disclaimerAcceptedAt: isAccepted ? new Date().toISOString() : null }),
      completeOnboarding: () => set({ hasCompletedOnboarding: true }),
    }),
    { ...DEVICE_PERSISTENCE, name: 'settings', version: 1 },
  ),
);
