import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { rehydrateDeviceStores } from '../stores/deviceStores';
import { FONT_ASSETS } from '../theme/fonts';

import { useApplyLanguage } from './useLanguage';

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
    rehydrateDeviceStores().finally(() => setAreStoresLoaded(true));
  }, []);

  useEffect(() => {
    if (areStoresLoaded) applyLanguage().finally(() => setIsLanguageApplied(true));
  }, [areStoresLoaded, applyLanguage, deviceLanguages]);

  // Text falls back to the system font if the font assets fail to load.
  return isLanguageApplied && (areFontsLoaded || fontError !== null);
}
