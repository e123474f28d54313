export { ThemeProvider, useTheme } from './ThemeProvider';
export { useStyles } from './useStyles';
