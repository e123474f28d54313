import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Skeleton } from '../../components/Skeleton';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useSessionStore } from '../../stores/session';
import { useStyles, useTheme } from '../../theme';
import { hasSupporterStatus } from '../../utils/supporter';

/** The store's offer with Subscribe and Restore, or the notice that the store is unavailable. */
export function PurchaseActions({ offerQuery, transaction, isPurchasePending }) {
  const { t } = useTranslation();
  const { radius, sizes } = useTheme();
  const styles = useStyles(createStyles);
  const requireSignIn = useRequireSignIn();
  const { data: offer } = offerQuery;

  if (offerQuery.isPending) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
        <Skeleton width="50%" />
        <Skeleton width="100%" height={sizes.control} radius={radius.card} />
      </View>
    );
  }

  if (!offer) {
    return (
      <>
        <Banner
          icon="store-off-outline"
          title={t('supporter.notice.unavailable.title')}
          message={t('supporter.notice.unavailable.message')}
        />
        {offerQuery.isError && (
          <Button variant="text" label={t('common.retry')} onPress={() => offerQuery.refetch()} />
        )}
      </>
    );
  }

  const getActionProps = (action) => ({
    loading: transaction.isPending && transaction.variables === action,
    onPress: () =>
      requireSignIn(() => {
        // A guest may have signed in to an account that already subscribes.
        if (!hasSupporterStatus(useSessionStore.getState().user)) transaction.mutate(action);
      }),
  });

  return (
    <View style={styles.actions}>
      <View style={styles.offer}>
        <AppText variant="bodyStrong" style={styles.title}>
          {offer.title}
        </AppText>
        <AppText variant="cardTitle" color="green">
          {t(`supporter.price.${offer.period}`, { price: offer.price })}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted" style={styles.renewal}>
        {t('supporter.renewal')}
      </AppText>
      <Button
        label={t('supporter.subscribe')}
        disabled={transaction.isPending || isPurchasePending}
        {...getActionProps('purchase')}
      />
      <Button
        size="small"
        variant="text"
        label={t('supporter.restore')}
        disabled={transaction.isPending}
        style={styles.restore}
        {...getActionProps('restore')}
      />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    loading: { gap: spacing.ms },
    actions: { gap: 2 },
    offer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    title: { flexShrink: 1 },
    renewal: { marginBottom: spacing.sm },
    restore: { marginBottom: -spacing.ms },
  });
