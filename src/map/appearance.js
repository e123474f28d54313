/**
 * The theme's tokens that the map page draws with.
 * @param {import('../theme/createTheme').Theme} theme
 */
export function getMapAppearance({ colors, guidance, isDark, map }) {
  return {
    colorScheme: isDark ? 'dark' : 'light',
    colors: {
      ...map,
      caution: colors.danger,
      cluster: colors.brown,
      label: colors.textMuted,
      surface: colors.surface,
      text: colors.text,
    },
    guidance,
  };
}
