import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

/** The loading state of a list of cards. */
export function SkeletonList({ count = 3, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, style]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={48} height={48} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="45%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    list: { gap: spacing.ms },
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
    lines: { flex: 1, gap: spacing.sm },
  });
