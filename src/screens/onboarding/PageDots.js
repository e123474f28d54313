import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';

export function PageDots({ pageIndex, pageCount }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const label = t('onboarding.progress', { step: pageIndex + 1, total: pageCount });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.current]} />
      ))}
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 6 },
    dot: {
      width: spacing.sm,
      height: spacing.sm,
      borderRadius: radius.capsule,
      backgroundColor: colors.brown,
      opacity: 0.3,
    },
    current: { width: spacing.lg, opacity: 1 },
  });
