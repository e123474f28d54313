import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { useStyles, useTheme } from '../../theme';

/** A sprout between two tilted list icons. */
export function SupporterArtwork() {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const primaryTone = { color: colors.onPrimary, tint: colors.primary };
  return (
    <View aria-hidden style={styles.row}>
      <IconTile icon="food-croissant" tone="brown" size={52} style={styles.before} />
      <IconTile icon="sprout" tone={primaryTone} size={76} style={styles.center} />
      <IconTile icon="airplane" tone="brown" size={52} style={styles.after} />
    </View>
  );
}

const createStyles = ({ shadows, spacing }) =>
  StyleSheet.create({
    // The tilts are symmetric about the centre, so the row does not mirror.
    row: {
      direction: 'ltr',
      flexDirection: 'row',
      alignItems: 'flex-end',
      marginBottom: spacing.ms,
    },
    before: { transform: [{ rotate: '-12deg' }] },
    center: { zIndex: 1, marginHorizontal: -spacing.xs, ...shadows.primary },
    after: { transform: [{ rotate: '12deg' }] },
  });
