import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../theme';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** A block that stands in for content while it loads. */
export function Skeleton({ width = '100%', height = 16, radius, style }) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const borderRadius = radius ?? theme.radius.tile;
  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius, backgroundColor: theme.colors.divider },
        !isMotionReduced && PULSE,
        style,
      ]}
    />
  );
}
