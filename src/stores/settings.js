import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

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
    {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      // useStartup rehydrates the store while the splash screen is visible.
      skipHydration: true,
    },
  ),
);
