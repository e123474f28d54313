import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Chip } from '../../components/Chip';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVenuePins } from '../../hooks/useVenuePins';
import { VenueMap } from '../../map/VenueMap';
import { toPin } from '../../map/pins';
import { useLocationStore } from '../../stores/location';
import { useStyles } from '../../theme';
import { getDistanceMeters } from '../../utils/coordinates';

import { MapControls } from './MapControls';
import { useDiscoverCamera } from './useDiscoverCamera';

const MIN_NEW_AREA_DISTANCE_METERS = 100;

/** The viewport is state of this component alone, so that a pan does not re-render the list. */
export function DiscoverMap({ origin, filters, results, insets, footerStyle, onVenuePress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const userPosition = useLocationStore((state) => state.position);
  const selectPlace = useLocationStore((state) => state.selectPlace);
  const [viewport, setViewport] = useState(null);
  const [selectedId, setSelectedId] = useState(null);

  const mapHeight = useSafeAreaFrame().height - insets.top - insets.bottom;
  const hasUserMoved = Boolean(viewport?.isUserMove);
  const { camera, recenterMap } = useDiscoverCamera(
    { origin, radius: filters.radius, venues: results.venues, mapHeight },
    hasUserMoved,
  );
  const { data: pinResults, isError, refetch } = useVenuePins(viewport?.bounds, filters);
  // Offline, the sheet already says that the results are the saved ones.
  const hasPinsError = useIsOnline() && isError;
  const listedPins = useMemo(() => results.venues?.map(toPin) ?? [], [results.venues]);

  const isNewArea =
    hasUserMoved &&
    (!origin || getDistanceMeters(origin, viewport.center) > MIN_NEW_AREA_DISTANCE_METERS);

  function handlePinPress(venueId) {
    setSelectedId(venueId);
    onVenuePress(venueId);
  }

  return (
    <VenueMap
      camera={camera}
      insets={insets}
      pins={pinResults?.items ?? listedPins}
      clusters={pinResults?.clusters}
      searchArea={
        origin && { lat: origin.lat, lng: origin.lng, radiusMeters: filters.radius * 1000 }
      }
      selectedId={selectedId}
      userPosition={userPosition}
      footer={<MapControls onRecenter={recenterMap} />}
      footerStyle={footerStyle}
      onViewportChange={setViewport}
      onPinPress={handlePinPress}
      onPress={() => setSelectedId(null)}
    >
      <View style={[styles.actions, { top: insets.top }]}>
        {isNewArea && (
          <Chip
            raised
            icon="refresh"
            label={t('discover.map.searchArea')}
            onPress={() => selectPlace(viewport.center)}
          />
        )}
        {hasPinsError && (
          <Chip
            raised
            icon="alert-circle-outline"
            label={t('discover.map.retryPins')}
            onPress={() => refetch()}
          />
        )}
      </View>
    </VenueMap>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    actions: {
      position: 'absolute',
      start: 0,
      end: 0,
      alignItems: 'center',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
  });
