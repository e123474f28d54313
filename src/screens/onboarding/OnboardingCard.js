import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { useStyles } from '../../theme';

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: 280 };

/** @param {{illustration?: import('react').ReactNode, title: string, titleAccent: string, message: string}} props */
export function OnboardingCard({ illustration, title, titleAccent, message, children }) {
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[styles.card, illustration && styles.centered, !isMotionReduced && FADE_IN]}
    >
      {illustration}
      <View style={styles.text}>
        <AppText role="heading" aria-live="polite" variant="title" align="center">
          {`${title}\n`}
          <AppText variant="title" color="green" align="center">
            {titleAccent}
          </AppText>
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Animated.View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { flexGrow: 1, gap: spacing.md },
    centered: { justifyContent: 'center' },
    text: { gap: spacing.ms, paddingHorizontal: spacing.sm },
  });
