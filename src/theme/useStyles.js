import { useTheme } from './ThemeProvider';

const stylesByTheme = new WeakMap();

function getStyles(theme, createStyles) {
  if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, new WeakMap());
  const stylesByFactory = stylesByTheme.get(theme);
  if (!stylesByFactory.has(createStyles)) stylesByFactory.set(createStyles, createStyles(theme));
  return stylesByFactory.get(createStyles);
}

/**
 * Returns `createStyles(theme)`, computed once per theme and shared by all component instances.
 * @template Styles
 * @param {(theme: import('./createTheme').Theme) => Styles} createStyles
 * @returns {Styles}
 */
export function useStyles(createStyles) {
  return getStyles(useTheme(), createStyles);
}
