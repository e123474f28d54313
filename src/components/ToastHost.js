import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useIsLargeText } from '../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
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
      <AppText variant="chip" style={[styles.message, isLargeText && styles.fullWidthMessage]}>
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
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      alignSelf: 'stretch',
      columnGap: spacing.ms,
      alignContent: 'center',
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
    message: { flexGrow: 1, flexBasis: 0 },
    // Leaves room for the icon alone, which moves the action to a row of its own.
    fullWidthMessage: { flexBasis: '75%' },
  });
