import BottomSheet from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { useStyles } from '../../theme';

import { ResultsHeader } from './ResultsHeader';
import { ResultsList } from './ResultsList';

const MAP_VIEW_INDEX = 1;
const LIST_VIEW_INDEX = 2;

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
  const { collapsedHeight, mapViewHeight, listViewHeight, sheetHeaderHeight } = layout;
  const snapPoints = useMemo(
    () => [collapsedHeight, mapViewHeight, listViewHeight],
    [collapsedHeight, mapViewHeight, listViewHeight],
  );

  const switchView = useCallback(
    (shouldShowList) => {
      onListViewChange(shouldShowList);
      sheetRef.current?.snapToIndex(shouldShowList ? LIST_VIEW_INDEX : MAP_VIEW_INDEX);
    },
    [onListViewChange],
  );

  const chosenPlace = origin?.source === 'place' ? origin : null;
  useEffect(() => {
    if (chosenPlace) sheetRef.current?.snapToIndex(MAP_VIEW_INDEX);
  }, [chosenPlace]);

  useFocusEffect(
    useCallback(() => {
      if (!isListView || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        switchView(false);
        return true;
      });
      return () => subscription.remove();
    }, [isListView, switchView]),
  );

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
      <ResultsList
        origin={origin}
        filters={filters}
        results={results}
        maxHeight={listViewHeight - sheetHeaderHeight}
        onVenuePress={onVenuePress}
      />
    </BottomSheet>
  );
}

const createStyles = ({ colors, radius, shadows }) =>
  StyleSheet.create({
    sheet: {
      borderTopStartRadius: radius.sheet,
      borderTopEndRadius: radius.sheet,
      backgroundColor: colors.background,
      ...shadows.floating,
    },
  });
