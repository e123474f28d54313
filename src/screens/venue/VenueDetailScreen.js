import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { AddToListButton } from '../../components/lists/AddToListButton';
import { SaveButton } from '../../components/lists/SaveButton';
import { LastUpdated } from '../../components/offline/LastUpdated';
import { Disclaimer } from '../../components/venue/Disclaimer';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveVenueUpdates } from '../../hooks/useLiveVenueUpdates';
import { useMarkVenueSeen } from '../../hooks/venueChanges';
import { useVenue, useVenueReports } from '../../hooks/venues';
import { useStyles } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { isListedOnOpenStreetMap } from '../../utils/venueOptions';

import { GuidanceBackdrop } from './GuidanceBackdrop';
import { GuidanceCard } from './GuidanceCard';
import { PracticesCard } from './PracticesCard';
import { RecentReports } from './RecentReports';
import { ShareButton } from './ShareButton';
import { VenueActions } from './VenueActions';
import { VenueFacts } from './VenueFacts';
import { VenueHeading } from './VenueHeading';
import { VenueNotices } from './VenueNotices';
import { VenueSkeleton } from './VenueSkeleton';

// The scroll offset at which the venue's name has passed under the header.
const TITLE_SCROLL_OFFSET = 64;

export function VenueDetailScreen({ navigation, route }) {
  const { venueId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const venueQuery = useVenue(venueId);
  const reportsQuery = useVenueReports(venueId);
  const { data: venue, error } = venueQuery;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isTitleScrolledAway, setIsTitleScrolledAway] = useState(false);
  useMarkVenueSeen(venue);
  useLiveVenueUpdates(venue?.id);

  const refreshVenue = async () => {
    setIsRefreshing(true);
    await Promise.all([venueQuery.refetch(), reportsQuery.refetch()]);
    setIsRefreshing(false);
  };

  const renderPlaceholder = () => {
    if (!error) return <VenueSkeleton />;
    if (error.code !== 'not_found') {
      return <ErrorState message={getErrorMessage(error, t)} onRetry={refreshVenue} />;
    }
    return (
      <EmptyState
        icon="map-marker-question-outline"
        title={t('venue.notFound.title')}
        message={t('venue.notFound.message')}
        action={{
          label: t('venue.notFound.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
        }}
      />
    );
  };

  const mainActions = venue && !venue.isClosed && <VenueActions venue={venue} />;
  const footer = (
    <>
      <Disclaimer />
      {!isLargeText && mainActions}
    </>
  );

  const renderVenue = () => (
    <>
      <VenueHeading venue={venue} />
      <VenueNotices venueQuery={venueQuery} reportsQuery={reportsQuery} onRetry={refreshVenue} />
      <GuidanceCard venue={venue} />
      {isListedOnOpenStreetMap(venue) && (
        <Banner
          icon="map-outline"
          title={t('guidance.listedOnOpenStreetMap')}
          message={t('venue.listedMessage')}
        />
      )}
      {venue.reportCount > 0 && venue.tallies && <PracticesCard venue={venue} />}
      {venue.reportCount > 0 && !venue.tallies && !error && <SkeletonList count={3} />}
      {isLargeText && mainActions}
      <RecentReports
        venue={venue}
        query={reportsQuery}
        onSeeAll={() => navigation.navigate('VenueReports', { venueId })}
      />
      {!venue.isClosed && <VenueFacts venue={venue} />}
      {isOnline && !error && !reportsQuery.isRefetchError && (
        <LastUpdated align="center" updatedAt={venueQuery.dataUpdatedAt} />
      )}
    </>
  );

  // Beside three actions, a large title would have room for one word.
  const headerTitle = isTitleScrolledAway && !isLargeText ? venue?.name : undefined;
  const headerActions = venue && (
    <>
      <ShareButton venue={venue} />
      <AddToListButton venue={venue} />
      <SaveButton venue={venue} />
    </>
  );
  return (
    <View style={styles.background}>
      {venue && <GuidanceBackdrop level={venue.guidance} />}
      <Screen
        header={<ScreenHeader title={headerTitle} actions={headerActions} />}
        footer={footer}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshVenue} />}
        onScroll={({ nativeEvent }) =>
          setIsTitleScrolledAway(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
        scrollEventThrottle={100}
        style={styles.screen}
      >
        {venue ? renderVenue() : renderPlaceholder()}
      </Screen>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    background: { flex: 1, backgroundColor: colors.background },
    screen: { backgroundColor: 'transparent' },
  });
