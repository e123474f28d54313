import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { PageTitle } from '../../components/PageTitle';
import { SkeletonList } from '../../components/SkeletonList';
import { LastUpdated } from '../../components/offline/LastUpdated';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { useIsListDeferred } from '../../hooks/lists';
import { useSavedVenues } from '../../hooks/savedVenues';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStyles, useTheme } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { getListIcon, getListName } from '../../utils/lists';

import { SavedVenueCard } from './SavedVenueCard';
import { useListRefresh } from './useListRefresh';

const getVenueId = ({ venueId }) => venueId;

// A venue that is added or restored at the top must come into view.
const SCROLL_ANCHORING = { disabled: true };

export function ListVenues({ list }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const isOnline = useIsOnline();
  const isDeferred = useIsListDeferred(list.id);
  const savedVenues = useSavedVenues(list.venueIds);
  const refreshControlProps = useListRefresh(savedVenues);
  const { venuesById, updatedAt, error, isFetching, refreshStale } = savedVenues;
  const rows = useMemo(
    () => [...venuesById].map(([venueId, saved]) => ({ venueId, ...saved })),
    [venuesById],
  );
  const missingCount = list.venueIds.length - rows.length;

  const mapButton = rows.length > 0 && (
    <Button
      size="small"
      icon="map-outline"
      label={t('saved.list.map')}
      aria-label={t('saved.list.showOnMap')}
      onPress={() => navigation.navigate('ListMap', { listId: list.id })}
    />
  );

  const header = (
    <View style={styles.header}>
      <PageTitle
        overline={t('saved.venueCount', { count: list.venueIds.length })}
        title={getListName(list, t)}
        action={mapButton}
      />
      <OfflineBanner updatedAt={updatedAt} hasRefreshFailed={Boolean(error) && rows.length > 0} />
      {isDeferred && (
        <Banner
          icon="cellphone"
          title={t('saved.onlyOnThisPhone')}
          message={t('saved.deferredMessage')}
          onPress={() => navigation.navigate('Supporter', { reason: 'list_limit' })}
        />
      )}
    </View>
  );

  function renderFooter() {
    if (list.venueIds.length === 0) {
      const isFavourites = list.kind === 'favourites';
      return (
        <EmptyState
          icon={getListIcon(list)}
          tone="brown"
          title={t('saved.list.emptyTitle')}
          message={isFavourites ? t('saved.list.emptyFavourites') : t('saved.list.emptyCustom')}
          action={{
            label: t('saved.list.discover'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
          }}
          style={styles.placeholder}
        />
      );
    }
    if (missingCount === 0) {
      return isOnline && !error ? <LastUpdated align="center" updatedAt={updatedAt} /> : null;
    }
    if (isFetching) return <SkeletonList count={Math.min(missingCount, 3)} />;
    if (error && rows.length === 0) {
      const message = getErrorMessage(error, t);
      return <ErrorState message={message} onRetry={refreshStale} style={styles.placeholder} />;
    }
    return <Banner message={t('saved.list.missingCount', { count: missingCount })} />;
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={getVenueId}
      renderItem={({ item }) => <SavedVenueCard list={list} style={styles.card} {...item} />}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    header: { gap: spacing.ms, paddingTop: spacing.xs, paddingBottom: spacing.ms },
    card: { marginBottom: spacing.ms },
    placeholder: { paddingTop: 3 * spacing.xl },
  });
