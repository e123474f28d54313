import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useStyles } from '../../theme';

export function DiningCardSection({ icon, tone, children }) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.section}>
      {!isNarrow && <IconTile icon={icon} tone={tone} size={40} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    section: {
      flexDirection: 'row',
      gap: spacing.ms,
      padding: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.divider,
    },
    content: { flex: 1 },
  });
