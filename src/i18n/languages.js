export const DEFAULT_LANGUAGE = 'en';

/** The app's languages, each named in its own language. */
export const LANGUAGES = [
  { code: 'en', name: 'English' },
  { code: 'fr', name: 'Français' },
  { code: 'ar', name: 'العربية' },
  { code: 'es', name: 'Español' },
  { code: 'it', name: 'Italiano' },
  { code: 'de', name: 'Deutsch' },
];

export function isRtlLanguage(language) {
  return language === 'ar';
}

/**
 * Returns the first supported language among `preference` and `deviceLocales`.
 * @param {string | null} preference
 * @param {import('expo-localization').Locale[]} deviceLocales
 */
export function resolveLanguage(preference, deviceLocales) {
  const candidates = [preference, ...deviceLocales.map((locale) => locale.languageCode)];
  const isSupported = (candidate) => LANGUAGES.some(({ code }) => code === candidate);
  return candidates.find(isSupported) ?? DEFAULT_LANGUAGE;
}
