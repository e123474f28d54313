import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { useStyles } from '../theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

/**
 * @param {object} props
 * @param {string} props.label The group's accessibility label.
 * @param {{value: unknown, label: string, icon?: string, accessibilityLabel?: string}[]} props.options
 * @param {boolean} [props.showCheck] Marks the selected option with a check mark.
 * @param {boolean} [props.compact] Sizes the segments by their content.
 * @param {boolean} [props.hideOptionLabels] Shows only the options' icons.
 */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  showCheck,
  compact,
  hideOptionLabels,
  style,
}) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeText();
  // Equal segments would break long labels inside a word. Unequal ones shift with a check mark.
  const isWrapping = !compact && (showCheck ? isLargeText : isNarrow);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isWrapping && styles.wrappingTrack, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'green' : 'textMuted';
        const icon = showCheck && isSelected ? 'check' : option.icon;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              compact ? styles.compact : styles.stretched,
              isWrapping && styles.wrappingSegment,
              isSelected && styles.selected,
            ]}
          >
            {icon && <Icon name={icon} size={hideOptionLabels ? 20 : 16} color={color} />}
            {!hideOptionLabels && (
              <AppText variant="chip" color={color} align="center" style={styles.label}>
                {option.label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radius, shadows, sizes, spacing }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: TRACK_PADDING,
      borderRadius: radius.tile + TRACK_PADDING,
      backgroundColor: colors.divider,
    },
    segment: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
      paddingVertical: spacing.xs,
      borderRadius: radius.tile,
    },
    stretched: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingHorizontal: spacing.xs },
    compact: { paddingHorizontal: spacing.ms },
    wrappingTrack: { flexWrap: 'wrap' },
    wrappingSegment: { flexBasis: 'auto' },
    selected: { backgroundColor: colors.surface, ...shadows.raised },
    label: { flexShrink: 1 },
  });
