import { StyleSheet } from 'react-native';

import { useStyles, useTheme } from '../theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * @param {object} props Also takes the props of Pressable.
 * @param {string} props.label
 * @param {boolean} [props.selected] Makes the chip a checkbox. Omit it for an action.
 * @param {'checkbox' | 'radio' | 'button'} [props.role]
 * @param {string} [props.icon] A selected checkbox shows a check mark by default.
 * @param {boolean} [props.raised] Adds a shadow, for use over the map.
 */
export function Chip({
  label,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon = selected && role === 'checkbox' ? 'check' : undefined,
  raised = false,
  style,
  ...pressableProps
}) {
  const { shadows, sizes } = useTheme();
  const styles = useStyles(createStyles);
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...(role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected })}
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      style={[styles.chip, selected && styles.selected, raised && shadows.raised, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText variant="chip" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      maxWidth: '100%',
      minHeight: sizes.chip,
      paddingHorizontal: 14,
      paddingVertical: spacing.xs,
      borderRadius: radius.capsule,
      borderWidth: 1,
      borderColor: colors.chipBorder,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
  });
