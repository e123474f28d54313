import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import { MapEvent } from '../../src/map/protocol';

const TEST_ID = 'map-page';
const VIEWPORT_DEGREES = 0.01;

/** Stands in for the WebView and its map page: it loads at once and records what it is sent. */
export function FakeWebView({ ref, onLoad, ...webViewProps }) {
  const [messages] = useState([]);
  useImperativeHandle(ref, () => ({ postMessage: (data) => messages.push(JSON.parse(data)) }));
  const finishLoading = useEffectEvent(onLoad);
  useEffect(() => finishLoading(), []);
  return <View testID={TEST_ID} messages={messages} {...webViewProps} />;
}

/** Returns the most recently mounted map's element, which has the WebView's props. */
export function getMapPage() {
  return screen.getAllByTestId(TEST_ID, { includeHiddenElements: true }).at(-1);
}

/** @returns {import('../../src/map/protocol').MapState} */
export function getMapState() {
  return Object.assign({}, ...getMapPage().props.messages);
}

export async function emitMapEvent(type, payload) {
  const page = await waitFor(getMapPage);
  const data = JSON.stringify({ type, ...payload });
  await act(() => page.props.onMessage({ nativeEvent: { data } }));
}

/** Reports a drag by the user that ends at `center`. */
export function panMap(center) {
  const bounds = {
    west: center.lng - VIEWPORT_DEGREES,
    south: center.lat - VIEWPORT_DEGREES,
    east: center.lng + VIEWPORT_DEGREES,
    north: center.lat + VIEWPORT_DEGREES,
  };
  const viewport = { center, bounds, zoom: 14, isUserMove: true };
  return emitMapEvent(MapEvent.VIEWPORT_CHANGE, { viewport });
}
