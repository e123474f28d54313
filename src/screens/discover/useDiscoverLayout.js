import { useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarInset } from '../../hooks/useTabBarInset';

// The heights at the default text size, used until the first measurement.
const TOOLBAR_HEIGHT = 124;
const SHEET_HEADER_HEIGHT = 76;

const MAP_VIEW_SHEET_RATIO = 0.46;
const MIN_MAP_HEIGHT = 120;

function useMeasuredHeight(initialHeight) {
  const [height, setHeight] = useState(initialHeight);
  // A hidden tab can report a height of 0.
  const onLayout = ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height);
  return [height, onLayout];
}

/** The heights of Discover's parts, and of its sheet when collapsed, in map view and in list view. */
export function useDiscoverLayout() {
  const tabBarInset = useTabBarInset();
  const [screenHeight, onScreenLayout] = useMeasuredHeight(useSafeAreaFrame().height);
  const [toolbarHeight, onToolbarLayout] = useMeasuredHeight(
    useSafeAreaInsets().top + TOOLBAR_HEIGHT,
  );
  const [sheetHeaderHeight, onSheetHeaderLayout] = useMeasuredHeight(SHEET_HEADER_HEIGHT);

  const listViewHeight = screenHeight - toolbarHeight;
  const mapViewHeight = Math.round(
    Math.min(screenHeight * MAP_VIEW_SHEET_RATIO, listViewHeight - MIN_MAP_HEIGHT),
  );
  return {
    screenHeight,
    toolbarHeight,
    sheetHeaderHeight,
    // Snap points must be distinct and ascending, also at the largest text size.
    collapsedHeight: Math.min(sheetHeaderHeight + tabBarInset, mapViewHeight - 1),
    mapViewHeight,
    listViewHeight,
    onScreenLayout,
    onToolbarLayout,
    onSheetHeaderLayout,
  };
}
