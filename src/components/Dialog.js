import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useStyles, useTheme } from '../theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';

// In a shorter window the icon would push the actions out of view.
const MIN_HEIGHT_FOR_ICON = 640;

/**
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose Called by the scrim and the Android back button.
 * @param {boolean} [props.hasUnsavedInput] Makes those two close only the keyboard, so that the
 *   input is discarded by an action or not at all.
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.icon]
 * @param {string} [props.tone] A key of `theme.tones`.
 * @param {object[]} [props.actions] Button props, from top to bottom.
 */
export function Dialog({
  visible,
  onClose,
  hasUnsavedInput = false,
  title,
  message,
  icon,
  tone,
  actions = [],
  children,
}) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isIconVisible = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON && !isLargeText;
  if (!visible) return null;

  const margins = { marginTop: insets.top + spacing.md, marginBottom: insets.bottom + spacing.md };
  return (
    <Overlay
      label={title}
      onClose={hasUnsavedInput ? Keyboard.dismiss : onClose}
      style={styles.overlay}
      panelStyle={[styles.panel, !isLargeText && styles.compactPanel, margins]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          {icon && isIconVisible && (
            <IconTile round icon={icon} tone={tone} size={56} style={styles.icon} />
          )}
          <AppText role="heading" variant="section" align="center">
            {title}
          </AppText>
          {message ? (
            <AppText color="textMuted" align="center">
              {message}
            </AppText>
          ) : null}
        </View>
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} style={styles.action} {...action} />
            ))}
          </View>
        )}
      </ScrollView>
    </Overlay>
  );
}

const createStyles = ({ radius, sizes, spacing }) =>
  StyleSheet.create({
    overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.gutter },
    panel: { width: '100%', borderRadius: radius.dialog },
    compactPanel: { maxWidth: sizes.dialog },
    content: { gap: spacing.md, padding: spacing.lg },
    heading: { gap: spacing.sm },
    icon: { alignSelf: 'center', marginBottom: spacing.xs },
    actions: { gap: spacing.sm },
    action: { minHeight: sizes.touchTarget + spacing.xs, borderRadius: radius.capsule },
  });
