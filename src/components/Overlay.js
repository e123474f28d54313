import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useStyles } from '../theme';

const ANIMATION_DURATION_MS = 180;
const FADE_IN = { from: { opacity: 0 } };
const SLIDE_IN = { from: { opacity: 0, transform: [{ translateY: 24 }] } };

/**
 * The modal layer under Dialog and Sheet. It animates its own content because iOS cannot present a
 * modal while another one runs its native dismissal animation.
 */
export function Overlay({ label, onClose, style, panelStyle, children }) {
  const styles = useStyles(createStyles);
  const animationDuration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const isFocused = useIsFocused();
  // A modal would cover a screen that opens above its own, such as sign-in after a 401.
  if (!isFocused) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Animated.View style={[styles.scrim, { animationName: FADE_IN, animationDuration }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, style]}>
        <Animated.View
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle, { animationName: SLIDE_IN, animationDuration }]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
    fill: { flex: 1 },
    container: { flex: 1, pointerEvents: 'box-none' },
    panel: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.surface },
  });
