import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import { ListDialog } from '../../components/lists/ListDialog';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { QueueBanner } from '../../components/offline/QueueBanner';
import { useLists, useListSyncState } from '../../hooks/lists';
import { useSavedVenueIds, useSavedVenues } from '../../hooks/savedVenues';
import { useIsSupporter } from '../../hooks/supporter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useListLimit } from '../../hooks/useListLimit';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { requestListSync } from '../../offline/accountSync';
import { FREE_CUSTOM_LIST_LIMIT } from '../../stores/listOperations';
import { useStyles } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { showToast } from '../../utils/toast';

import { KeepOfflineCard } from './KeepOfflineCard';
import { SortableLists } from './SortableLists';
import { useListRefresh } from './useListRefresh';

// The overview covers every saved venue, so it refreshes less often than an open list.
const OVERVIEW_MAX_AGE_MS = 5 * 60_000;

/** The Saved tab of a signed-in user. */
export function SavedLists() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const paddingBottom = useTabBarInset();
  const scrollRef = useAnimatedRef();
  const isOnline = useIsOnline();
  const isSupporter = useIsSupporter();
  const lists = useLists();
  const { syncedAt, syncError } = useListSyncState();
  const { customListCount, isAtMaximum, requireFreeSlot } = useListLimit();
  const venueIds = useSavedVenueIds();
  const savedVenues = useSavedVenues(venueIds, { maxAgeMs: OVERVIEW_MAX_AGE_MS });
  const refreshControlProps = useListRefresh(savedVenues);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  // Before the first sync, no lists on the device does not mean no lists in the account.
  const hasContent = Boolean(syncedAt) || customListCount > 0 || venueIds.length > 0;
  const overline =
    isSupporter || customListCount > FREE_CUSTOM_LIST_LIMIT
      ? t('saved.listCount', { count: customListCount })
      : t('saved.freeListCount', { used: customListCount, limit: FREE_CUSTOM_LIST_LIMIT });

  function startNewList() {
    if (isAtMaximum) showToast({ type: 'error', message: t('saved.tooManyLists') });
    else requireFreeSlot(() => setIsDialogOpen(true));
  }

  function renderFirstSync() {
    if (isOnline && !syncError) return <SkeletonList />;
    const message = isOnline ? getErrorMessage(syncError, t) : t('errors.kind.network');
    return <ErrorState message={message} onRetry={isOnline ? requestListSync : undefined} />;
  }

  return (
    <Screen scroll={false}>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        refreshControl={<RefreshControl {...refreshControlProps} />}
      >
        <PageTitle
          overline={hasContent ? overline : t('saved.overline')}
          title={t('saved.title')}
          action={
            <Button size="small" icon="plus" label={t('saved.newList')} onPress={startNewList} />
          }
        />
        <OfflineBanner
          updatedAt={syncedAt && Math.min(syncedAt, savedVenues.updatedAt ?? syncedAt)}
          hasRefreshFailed={hasContent && Boolean(syncError ?? savedVenues.error)}
        />
        <QueueBanner />
        {hasContent ? (
          <SortableLists lists={lists} venuesById={savedVenues.venuesById} scrollRef={scrollRef} />
        ) : (
          renderFirstSync()
        )}
        {hasContent && customListCount === 0 && (
          <EmptyState
            icon="playlist-plus"
            title={t('saved.empty.title')}
            message={t('saved.empty.message')}
            action={{ label: t('saved.empty.action'), onPress: startNewList }}
          />
        )}
        {venueIds.length > 0 && <KeepOfflineCard />}
      </Animated.ScrollView>
      {isDialogOpen && <ListDialog onClose={() => setIsDialogOpen(false)} />}
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      gap: spacing.ms,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
    },
  });
