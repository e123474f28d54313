import { useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFontScale } from '../../hooks/useFontScale';
import { useTabBarInset } from '../../hooks/useTabBarInset';

// The heights at the default text size, used until the first measurement.
const TOOLBAR_HEIGHT = 124;
const SHEET_HEADER_HEIGHT = 76;

const MAP_VIEW_SHEET_RATIO = 0.46;
/** Room for the map's controls and its credit. */
const MIN_MAP_HEIGHT = 88;
const MESSAGE_HEIGHT = 164;

function useMeasuredHeight(initialHeight) {
  const [height, setHeight] = useState(initialHeight);
  const [isLaidOut, setIsLaidOut] = useState(true);
  // A hidden screen can report a height of 0.
  function onLayout({ nativeEvent: { layout } }) {
    setIsLaidOut(layout.height > 0);
    if (layout.height > 0) setHeight(layout.height);
  }
  return [height, onLayout, isLaidOut];
}

/**
 * The heights of Discover's parts, and of its sheet when collapsed, in map view and in list view.
 * @param {boolean} hasMessage Raises the sheet on a small screen, to show a message's buttons.
 */
export function useDiscoverLayout(hasMessage) {
  const tabBarInset = useTabBarInset();
  const fontScale = useFontScale();
  const [screenHeight, onScreenLayout, isLaidOut] = useMeasuredHeight(useSafeAreaFrame().height);
  const [toolbarHeight, onToolbarLayout] = useMeasuredHeight(
    useSafeAreaInsets().top + TOOLBAR_HEIGHT,
  );
  const [sheetHeaderHeight, onSheetHeaderLayout] = useMeasuredHeight(SHEET_HEADER_HEIGHT);

  const listViewHeight = screenHeight - toolbarHeight;
  const emptySheetHeight = sheetHeaderHeight + tabBarInset;
  const preferredHeight = Math.max(
    screenHeight * MAP_VIEW_SHEET_RATIO,
    emptySheetHeight + (hasMessage ? MESSAGE_HEIGHT * fontScale : 0),
  );
  const mapViewHeight = Math.round(
    Math.min(preferredHeight, listViewHeight - MIN_MAP_HEIGHT * fontScale),
  );
  return {
    isLaidOut,
    screenHeight,
    toolbarHeight,
    sheetHeaderHeight,
    // Snap points must be distinct and ascending, also at the largest text size.
    collapsedHeight: Math.min(emptySheetHeight, mapViewHeight - 1),
    mapViewHeight,
    listViewHeight,
    onScreenLayout,
    onToolbarLayout,
    onSheetHeaderLayout,
  };
}
