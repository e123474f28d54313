import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { Disclaimer } from '../../components/venue/Disclaimer';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useSuggestions } from '../../hooks/useSuggestions';
import { VenueMap } from '../../map/VenueMap';
import { toPin } from '../../map/pins';
import { useFiltersStore } from '../../stores/filters';
import { useLocationStore } from '../../stores/location';
import { useStyles } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { countAttributeFilters, NO_ATTRIBUTE_FILTERS } from '../../utils/filters';
import { formatDistance } from '../../utils/format';

import { SuggestionCard } from './SuggestionCard';
import { describeOrigin } from './describeOrigin';

/** The radius within which the server chooses suggestions. */
const SUGGESTION_RADIUS_KM = 2;
const MAP_HEIGHT = 190;

export function SuggestionsScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const origin = useSearchOrigin();
  const userPosition = useLocationStore((state) => state.position);
  const { filters, updateFilters } = useFiltersStore();
  const { data, dataUpdatedAt, error, refetch } = useSuggestions(origin, filters);
  const filterCount = countAttributeFilters(filters);
  const openVenue = (venueId) => navigation.navigate('VenueDetail', { venueId });

  function renderEmptyState() {
    const distance = formatDistance(SUGGESTION_RADIUS_KM * 1000);
    const browseAction = {
      label: t('discover.suggestions.browse'),
      onPress: () => navigation.goBack(),
    };
    const advice =
      filterCount > 0
        ? {
            message: t('discover.suggestions.emptyFilteredMessage', { distance }),
            action: {
              label: t('discover.empty.clearFilters'),
              onPress: () => updateFilters(NO_ATTRIBUTE_FILTERS),
            },
          }
        : { message: t('discover.suggestions.emptyMessage', { distance }), action: browseAction };
    return (
      <EmptyState
        icon="silverware-fork-knife"
        title={t('discover.suggestions.emptyTitle')}
        {...advice}
      />
    );
  }

  function renderContent() {
    if (!origin) {
      return (
        <EmptyState
          icon="map-search-outline"
          title={t('discover.empty.noOriginTitle')}
          message={t('discover.empty.noOriginMessage')}
          action={{
            label: t('discover.empty.choosePlace'),
            onPress: () => navigation.navigate('PlacePicker'),
          }}
        />
      );
    }
    if (error && !data?.items.length) {
      return <ErrorState message={getErrorMessage(error, t)} onRetry={refetch} />;
    }
    if (!data) return <SkeletonList />;
    if (data.items.length === 0) return renderEmptyState();

    const pins = data.items.map(toPin);
    return (
      <>
        <OfflineBanner
          updatedAt={dataUpdatedAt}
          hasRefreshFailed={Boolean(error)}
          onRetry={refetch}
        />
        {filterCount > 0 && (
          <Banner
            icon="tune-variant"
            message={t('discover.suggestions.usingFilters', { count: filterCount })}
            onPress={() => navigation.navigate('Filters')}
          />
        )}
        {data.items.map((venue) => (
          <SuggestionCard key={venue.id} venue={venue} onPress={() => openVenue(venue.id)} />
        ))}
        <VenueMap
          pins={pins}
          camera={{ points: [origin, ...pins] }}
          userPosition={userPosition}
          style={styles.map}
          onPinPress={openVenue}
        />
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader />} footer={<Disclaimer />}>
      <PageTitle
        overline={origin && describeOrigin(origin, SUGGESTION_RADIUS_KM, t)}
        title={t('discover.suggestions.title')}
        subtitle={t('discover.suggestions.subtitle')}
      />
      {renderContent()}
    </Screen>
  );
}

const createStyles = ({ radius }) =>
  StyleSheet.create({ map: { minHeight: MAP_HEIGHT, borderRadius: radius.card } });
