import BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useStyles } from '../../theme';

import { ResultsHeader } from './ResultsHeader';
import { ResultsList } from './ResultsList';

const MAP_VIEW_INDEX = 1;
const LIST_VIEW_INDEX = 2;
/** The distance from the collapsed position over which the list fades in. */
const LIST_FADE_DISTANCE = 48;

/** The sheet over the map. Its highest position is the list view. */
export function ResultsSheet({
  origin,
  filters,
  results,
  layout,
  animatedPosition,
  isListView,
  onListViewChange,
  onVenuePress,
}) {
  const styles = useStyles(createStyles);
  const sheetRef = useRef(null);
  const { screenHeight, collapsedHeight, mapViewHeight, listViewHeight, sheetHeaderHeight } =
    layout;
  const snapPoints = useMemo(
    () => [collapsedHeight, mapViewHeight, listViewHeight],
    [collapsedHeight, mapViewHeight, listViewHeight],
  );

  // Collapsed, the list would show only as clipped text around the tab bar.
  const listStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      screenHeight - animatedPosition.get(),
      [collapsedHeight, Math.min(collapsedHeight + LIST_FADE_DISTANCE, mapViewHeight)],
      [0, 1],
      'clamp',
    ),
  }));

  const switchView = useCallback(
    (shouldShowList) => {
      onListViewChange(shouldShowList);
      sheetRef.current?.snapToIndex(shouldShowList ? LIST_VIEW_INDEX : MAP_VIEW_INDEX);
    },
    [onListViewChange],
  );

  // A newly chosen place shows the map. The sheet finds its positions one frame after its layout.
  const chosenPlace = origin?.source === 'place' ? origin : null;
  const shownPlaceRef = useRef(chosenPlace);
  useEffect(() => {
    if (!layout.isLaidOut || chosenPlace === shownPlaceRef.current) return undefined;
    const frameId = requestAnimationFrame(() => {
      shownPlaceRef.current = chosenPlace;
      if (chosenPlace) sheetRef.current?.snapToIndex(MAP_VIEW_INDEX);
    });
    return () => cancelAnimationFrame(frameId);
  }, [chosenPlace, layout.isLaidOut]);

  useAndroidBackButton(isListView, () => switchView(false));

  return (
    <BottomSheet
      ref={sheetRef}
      index={MAP_VIEW_INDEX}
      snapPoints={snapPoints}
      animatedPosition={animatedPosition}
      animateOnMount={false}
      enableDynamicSizing={false}
      // By default the sheet is one accessibility element, which hides its rows on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
      style={styles.sheet}
      onChange={(index) => onListViewChange(index === LIST_VIEW_INDEX)}
    >
      <ResultsHeader
        origin={origin}
        radius={filters.radius}
        results={results}
        isListView={isListView}
        onViewChange={switchView}
        onLayout={layout.onSheetHeaderLayout}
      />
      <Animated.View style={[styles.list, listStyle]}>
        <ResultsList
          origin={origin}
          filters={filters}
          results={results}
          maxHeight={listViewHeight - sheetHeaderHeight}
          onVenuePress={onVenuePress}
        />
      </Animated.View>
    </BottomSheet>
  );
}

const createStyles = ({ colors, radius, shadows }) =>
  StyleSheet.create({
    list: { flex: 1 },
    sheet: {
      borderTopStartRadius: radius.sheet,
      borderTopEndRadius: radius.sheet,
      backgroundColor: colors.background,
      ...shadows.floating,
    },
  });
