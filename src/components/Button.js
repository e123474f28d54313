import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useStyles, useTheme } from '../theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'brown',
  outline: 'text',
  danger: 'danger',
  text: 'green',
};

/**
 * @param {object} props Also takes the props of Pressable.
 * @param {string} props.label
 * @param {'primary' | 'secondary' | 'outline' | 'danger' | 'text'} [props.variant]
 * @param {'large' | 'small'} [props.size] A small button is a capsule.
 * @param {string} [props.icon] Gives its room to the label at a large text size.
 * @param {boolean} [props.loading] Shows a spinner and ignores presses.
 */
export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = colors[CONTENT_COLORS[variant]];
  const isSmall = size === 'small';
  const isIconVisible = !useIsLargeText() && !loading;
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[size], styles[variant], loading && styles.loading, style]}
      {...pressableProps}
    >
      {loading && <ActivityIndicator color={color} />}
      {icon && isIconVisible && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />}
      <AppText
        variant={isSmall ? 'chip' : 'cardTitle'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    large: { minHeight: sizes.control, borderRadius: radius.card },
    small: { minHeight: sizes.touchTarget, borderRadius: radius.capsule },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.brownTint },
    outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.chipBorder },
    danger: { backgroundColor: colors.dangerTint },
    text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
    loading: { opacity: 1 },
    label: { flexShrink: 1 },
  });
