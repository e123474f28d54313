import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useNearbyVenues } from '../../hooks/useNearbyVenues';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useFiltersStore } from '../../stores/filters';
import { useStyles } from '../../theme';

import { DiscoverMap } from './DiscoverMap';
import { DiscoverToolbar } from './DiscoverToolbar';
import { ResultsSheet } from './ResultsSheet';
import { useDiscoverLayout } from './useDiscoverLayout';
import { useLocationRefresh } from './useLocationRefresh';

/** The distance from its top position over which the sheet's backdrop hides the map. */
const BACKDROP_FADE_DISTANCE = 100;

export function DiscoverScreen() {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const origin = useSearchOrigin();
  const filters = useFiltersStore((state) => state.filters);
  const results = useNearbyVenues(origin, filters);
  const hasMessage = results.venues
    ? results.venues.length === 0
    : !origin || Boolean(results.error);
  const layout = useDiscoverLayout(hasMessage);
  const [isListView, setIsListView] = useState(false);
  useLocationRefresh();

  const { screenHeight, toolbarHeight, mapViewHeight } = layout;
  const restingSheetTop = screenHeight - mapViewHeight;
  const sheetTop = useSharedValue(restingSheetTop);
  const mapInsets = useMemo(
    () => ({ top: toolbarHeight, bottom: mapViewHeight }),
    [toolbarHeight, mapViewHeight],
  );
  const mapFooterStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(sheetTop.get(), screenHeight) - restingSheetTop }],
  }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      sheetTop.get() - toolbarHeight,
      [0, BACKDROP_FADE_DISTANCE],
      [1, 0],
      'clamp',
    ),
  }));

  const openVenue = useCallback(
    (venueId) => navigation.navigate('VenueDetail', { venueId }),
    [navigation],
  );

  return (
    <View style={styles.screen} onLayout={layout.onScreenLayout}>
      <View aria-hidden={isListView} style={StyleSheet.absoluteFill}>
        <DiscoverMap
          origin={origin}
          filters={filters}
          results={results}
          insets={mapInsets}
          footerStyle={mapFooterStyle}
          onVenuePress={openVenue}
        />
      </View>
      <Animated.View
        style={[styles.backdrop, { pointerEvents: isListView ? 'auto' : 'none' }, backdropStyle]}
      />
      <DiscoverToolbar onLayout={layout.onToolbarLayout} />
      <ResultsSheet
        origin={origin}
        filters={filters}
        results={results}
        layout={layout}
        animatedPosition={sheetTop}
        isListView={isListView}
        onListViewChange={setIsListView}
        onVenuePress={openVenue}
      />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
    backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  });
