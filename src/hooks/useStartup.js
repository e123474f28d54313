import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { useSettingsStore } from '../stores/settings';
import { FONT_ASSETS } from '../theme/fonts';

import { useApplyLanguage } from './useLanguage';

/** Loads the fonts, the settings and the language. Returns true once the app can render. */
export function useStartup() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  const applyLanguage = useApplyLanguage();
  // Android keeps the app running when the device's language changes.
  const deviceLanguages = useLocales()
    .map((locale) => locale.languageCode)
    .join();

  useEffect(() => {
    useSettingsStore.persist
      .rehydrate()
      .then(applyLanguage)
      .finally(() => setAreSettingsLoaded(true));
  }, [applyLanguage, deviceLanguages]);

  // Text falls back to the system font if the font assets fail to load.
  return areSettingsLoaded && (areFontsLoaded || fontError !== null);
}
