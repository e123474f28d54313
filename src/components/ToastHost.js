import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useStyles, useTheme } from '../theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

const TILES = {
  success: { icon: 'check', tone: 'green' },
  error: { icon: 'alert-circle-outline', tone: 'danger' },
  info: { icon: 'information-outline', tone: 'brown' },
};

function ToastCard({ type, text1, props, hide, isVisible }) {
  const styles = useStyles(createStyles);
  const { action } = props ?? {};
  // The library keeps a hidden toast mounted off screen, where a screen reader would find it.
  if (!isVisible) return null;

  const runAction = () => {
    hide();
    action.onPress();
  };
  return (
    <View style={styles.card}>
      <IconTile round size={32} {...TILES[type]} />
      <AppText variant="chip" style={styles.message}>
        {text1}
      </AppText>
      {action && <Button variant="text" size="small" label={action.label} onPress={runAction} />}
    </View>
  );
}

const renderToast = (params) => <ToastCard {...params} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast };

/** Renders the toasts of `showToast`. */
export function ToastHost() {
  const { sizes, spacing } = useTheme();
  // Below the screen's header, so that the back button stays reachable.
  const topOffset = useSafeAreaInsets().top + sizes.touchTarget + spacing.md + spacing.xs;
  return <Toast config={TOAST_CONFIG} topOffset={topOffset} />;
}

const createStyles = ({ colors, radius, shadows, sizes, spacing }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'stretch',
      gap: spacing.ms,
      minHeight: sizes.control + spacing.sm,
      marginHorizontal: spacing.gutter,
      paddingHorizontal: spacing.ms,
      paddingVertical: spacing.sm,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
      ...shadows.floating,
    },
    message: { flex: 1 },
  });
