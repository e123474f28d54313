import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { useStyles } from '../theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const SELECTION_ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
};

function RowIndicator({ role, checked }) {
  const icons = SELECTION_ICONS[role];
  if (icons) {
    const name = checked ? icons.checked : icons.unchecked;
    return <Icon name={name} size={24} color={checked ? 'green' : 'inputBorder'} />;
  }
  const isLink = role === 'link';
  return <Icon name={isLink ? 'open-in-new' : 'chevron-right'} size={20} color="textMuted" />;
}

/**
 * @param {object} props Also takes the props of Pressable.
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.value] A setting's current value.
 * @param {string} [props.icon]
 * @param {string | {color: string, tint: string}} [props.tone] A key of `theme.tones`, or a pair.
 * @param {'button' | 'link' | 'radio' | 'checkbox'} [props.role] Selects the trailing indicator.
 * @param {boolean} [props.checked] The state of a radio or checkbox row.
 * @param {import('react').ReactNode} [props.trailing] Replaces the indicator; null removes it.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone = 'brown',
  role = 'button',
  checked,
  trailing,
  style,
  ...pressableProps
}) {
  const styles = useStyles(createStyles);
  const isPressable = Boolean(pressableProps.onPress);
  const isNarrow = useIsNarrowLayout();
  const valueText = value ? (
    <AppText
      variant="small"
      color="textMuted"
      align={isNarrow ? 'start' : 'end'}
      style={!isNarrow && styles.value}
    >
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {icon && <IconTile round icon={icon} tone={tone} size={36} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {isNarrow && valueText}
      </View>
      {!isNarrow && valueText}
      {isPressable && trailing === undefined && <RowIndicator role={role} checked={checked} />}
      {trailing}
    </>
  );

  if (!isPressable) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-label={title}
      aria-checked={checked}
      accessibilityHint={subtitle}
      accessibilityValue={value ? { text: value } : undefined}
      style={[styles.row, style]}
      {...pressableProps}
    >
      {content}
    </Touchable>
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.ms,
      minHeight: sizes.control,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
    },
    text: { flex: 1 },
    value: { maxWidth: '40%' },
  });
