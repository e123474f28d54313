import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';

/** Returns the distance from the bottom of the screen to the bottom of the floating tab bar. */
export function useTabBarOffset() {
  const { spacing } = useTheme();
  return Math.max(useSafeAreaInsets().bottom, spacing.ms);
}

/** Returns the bottom padding that keeps a tab screen's content clear of the floating tab bar. */
export function useTabBarInset() {
  const { sizes, spacing } = useTheme();
  return useTabBarOffset() + sizes.tabBar + spacing.lg;
}
