import { createContext, use, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Appearance, useColorScheme } from 'react-native';

import { useSettingsStore } from '../stores/settings';

import { createTheme } from './createTheme';

const ThemeContext = createContext(createTheme({ isDark: false, language: 'en' }));

export function ThemeProvider({ children }) {
  const { language } = useTranslation().i18n;
  const preference = useSettingsStore((state) => state.themePreference);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = useMemo(() => createTheme({ isDark, language }), [isDark, language]);

  // Applies the override to native UI: the keyboard, the date picker and the share sheet.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
  }, [preference]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** @returns {import('./createTheme').Theme} */
export function useTheme() {
  return use(ThemeContext);
}
