import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { VenueCard } from '../../components/venue/VenueCard';
import { useList } from '../../hooks/lists';
import { useSavedVenues } from '../../hooks/savedVenues';
import { VenueMap } from '../../map/VenueMap';
import { WORLD_CAMERA } from '../../map/cameras';
import { toPin } from '../../map/pins';
import { useLocationStore } from '../../stores/location';
import { useStyles, useTheme } from '../../theme';
import { getListName } from '../../utils/lists';

import { MissingListScreen } from './MissingListScreen';

export function ListMapScreen({ route }) {
  const list = useList(route.params.listId);
  return list ? <ListMap list={list} /> : <MissingListScreen />;
}

function ListMap({ list }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const userPosition = useLocationStore((state) => state.position);
  const { venuesById, updatedAt, error } = useSavedVenues(list.venueIds);
  const [pressedId, setPressedId] = useState(null);
  const [overlayHeight, setOverlayHeight] = useState(0);

  const venues = useMemo(() => [...venuesById.values()].map(({ venue }) => venue), [venuesById]);
  const pins = useMemo(() => venues.map(toPin), [venues]);
  const camera = useMemo(() => ({ points: pins.map(({ lat, lng }) => ({ lat, lng })) }), [pins]);
  const selectedVenue = venues.find(({ id }) => id === pressedId) ?? venues[0];

  return (
    <Screen scroll={false} header={<ScreenHeader title={getListName(list, t)} />}>
      <VenueMap
        pins={pins}
        // The camera waits for the card's height, so that no pin starts underneath it.
        camera={overlayHeight > 0 && pins.length > 0 ? camera : WORLD_CAMERA}
        selectedId={selectedVenue?.id}
        userPosition={userPosition}
        insets={{ top: 0, bottom: overlayHeight }}
        onPinPress={setPressedId}
      />
      <ScrollView
        style={styles.overlay}
        contentContainerStyle={[styles.overlayContent, { paddingBottom }]}
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
      >
        <OfflineBanner updatedAt={updatedAt} hasRefreshFailed={Boolean(error)} />
        {selectedVenue && (
          <VenueCard
            venue={selectedVenue}
            onPress={() => navigation.navigate('VenueDetail', { venueId: selectedVenue.id })}
            style={styles.card}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const createStyles = ({ shadows, spacing }) =>
  StyleSheet.create({
    overlay: { position: 'absolute', start: 0, end: 0, bottom: 0, maxHeight: '60%' },
    overlayContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
    card: shadows.floating,
  });
