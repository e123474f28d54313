import { lightPalette } from '../theme/palettes';

/**
 * The theme's tokens that the map page draws with.
 * @param {import('../theme/createTheme').Theme} theme
 */
export function getMapAppearance({ colors, guidance, isDark, map }) {
  return {
    colorScheme: isDark ? 'dark' : 'light',
    colors: {
      ...map,
      area: colors.green,
      caution: colors.danger,
      cluster: colors.brown,
      label: colors.textMuted,
      positionOutline: lightPalette.colors.surface,
      surface: colors.surface,
      text: colors.text,
    },
    guidance,
  };
}
