import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { useStyles, useTheme } from '../../theme';

export function VenueSkeleton() {
  const { t } = useTranslation();
  const { radius, sizes } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      <Skeleton width="40%" height={12} />
      <Skeleton width="70%" height={28} />
      <Skeleton width="55%" height={12} />
      <Skeleton width="80%" height={sizes.chip} radius={radius.capsule} />
      <Skeleton height={120} radius={radius.card} />
      <Skeleton height={260} radius={radius.card} />
    </View>
  );
}

const createStyles = ({ spacing }) => StyleSheet.create({ container: { gap: spacing.ms } });
