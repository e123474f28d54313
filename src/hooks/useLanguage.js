import { getLocales } from 'expo-localization';
import { useCallback } from 'react';

import { i18n } from '../i18n';
import { isRtlLanguage, resolveLanguage } from '../i18n/languages';
import { useServices } from '../services/ServicesContext';
import { useSettingsStore } from '../stores/settings';

/** Returns a function that applies the stored language preference to the text and the layout. */
export function useApplyLanguage() {
  const { setLayoutDirection } = useServices();
  return useCallback(async () => {
    const language = resolveLanguage(useSettingsStore.getState().languagePreference, getLocales());
    if (language !== i18n.language) await i18n.changeLanguage(language);
    await setLayoutDirection(isRtlLanguage(language));
  }, [setLayoutDirection]);
}

/** Returns a function that stores and applies a language code, or null for the device's language. */
export function useSelectLanguage() {
  const applyLanguage = useApplyLanguage();
  return async (languagePreference) => {
    // The write must finish first, because a change of layout direction reloads the app.
    await useSettingsStore.getState().setLanguagePreference(languagePreference);
    await applyLanguage();
  };
}
