import { StyleSheet } from 'react-native';

import { useStyles, useTheme } from '../theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { raised: 'text', plain: 'textMuted', tinted: 'green', primary: 'onPrimary' };

/**
 * @param {object} props Also takes the props of Pressable.
 * @param {string} props.icon
 * @param {string} props.label The accessibility label.
 * @param {'raised' | 'plain' | 'tinted' | 'primary'} [props.variant]
 * @param {string} [props.color] Overrides the icon's colour.
 * @param {number} [props.size] The diameter.
 */
export function IconButton({ icon, label, variant = 'raised', color, size, style, ...props }) {
  const { sizes } = useTheme();
  const styles = useStyles(createStyles);
  const diameter = size ?? sizes.touchTarget;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], { width: diameter, height: diameter }, style]}
      {...props}
    >
      <Icon name={icon} size={diameter / 2} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const createStyles = ({ colors, radius, shadows }) =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.capsule },
    raised: { backgroundColor: colors.surface, ...shadows.raised },
    tinted: { backgroundColor: colors.greenTint },
    primary: { backgroundColor: colors.primary, ...shadows.primary },
  });
