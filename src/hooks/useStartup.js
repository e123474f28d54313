import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { useAssistantStore } from '../stores/assistant';
import { useFiltersStore } from '../stores/filters';
import { useLocationStore } from '../stores/location';
import { useRecentSearchesStore } from '../stores/recentSearches';
import { useSettingsStore } from '../stores/settings';
import { FONT_ASSETS } from '../theme/fonts';

import { useApplyLanguage } from './useLanguage';

const PERSISTED_STORES = [
  useAssistantStore,
  useFiltersStore,
  useLocationStore,
  useRecentSearchesStore,
  useSettingsStore,
];

/** Loads the fonts, the persisted stores and the language. Returns true once the app can render. */
export function useStartup() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const [isLanguageApplied, setIsLanguageApplied] = useState(false);
  const applyLanguage = useApplyLanguage();
  // Android keeps the app running when the device's language changes.
  const deviceLanguages = useLocales()
    .map((locale) => locale.languageCode)
    .join();

  useEffect(() => {
    Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate())).finally(() =>
      setAreStoresLoaded(true),
    );
  }, []);

  useEffect(() => {
    if (areStoresLoaded) applyLanguage().finally(() => setIsLanguageApplied(true));
  }, [areStoresLoaded, applyLanguage, deviceLanguages]);

  // Text falls back to the system font if the font assets fail to load.
  return isLanguageApplied && (areFontsLoaded || fontError !== null);
}
