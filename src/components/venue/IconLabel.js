import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/**
 * A caption after a small icon, both in the colour of `tone`.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label
 * @param {string | {color: string, tint: string}} [props.tone] A key of `theme.tones`, or a pair.
 * @param {boolean} [props.tinted] Draws it on a capsule of the tone's tint.
 */
export function IconLabel({ icon, label, tone = 'neutral', tinted = false }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const { color, tint } = typeof tone === 'string' ? tones[tone] : tone;
  return (
    <View style={[styles.row, tinted && [styles.capsule, { backgroundColor: tint }]]}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({ radius, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
    capsule: {
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radius.card,
    },
    label: { flexShrink: 1 },
  });
