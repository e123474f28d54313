import { isRtlLanguage } from '../i18n/languages';

import { darkPalette, lightPalette } from './palettes';
import { getTypography } from './typography';

const GUIDANCE_ICONS = {
  dedicated: 'barley-off',
  well_prepared: 'chef-hat',
  some_safeguards: 'circle-half-full',
  higher_risk: 'alert',
  unknown: 'help',
};

const SCALES = {
  spacing: { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, gutter: 16 },
  radius: { tile: 12, card: 16, dialog: 24, sheet: 32, capsule: 999 },
  sizes: { touchTarget: 44, chip: 40, control: 52, tabBar: 66, dialog: 320 },
  opacity: { pressed: 0.6, disabled: 0.45 },
};

/** @typedef {ReturnType<typeof createTheme>} Theme */

/** @param {{isDark: boolean, language: string}} options */
export function createTheme({ isDark, language }) {
  const { colors, guidance, map, shadows } = isDark ? darkPalette : lightPalette;
  return {
    ...SCALES,
    isDark,
    isRtl: isRtlLanguage(language),
    colors,
    map,
    shadows,
    typography: getTypography(language),
    guidance: Object.fromEntries(
      Object.entries(GUIDANCE_ICONS).map(([level, icon]) => [level, { ...guidance[level], icon }]),
    ),
    tones: {
      green: { color: colors.green, tint: colors.greenTint },
      brown: { color: colors.brown, tint: colors.brownTint },
      warning: { color: colors.warning, tint: colors.warningTint },
      danger: { color: colors.danger, tint: colors.dangerTint },
      neutral: guidance.unknown,
    },
  };
}
