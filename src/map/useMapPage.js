import { Asset } from 'expo-asset';
import { useEffect, useRef, useState } from 'react';

import { MapEvent } from './protocol';

function getChanges(previousState, nextState) {
  const hasChanged = ([key, value]) =>
    value !== previousState[key] && JSON.stringify(value) !== JSON.stringify(previousState[key]);
  return Object.fromEntries(Object.entries(nextState).filter(hasChanged));
}

/**
 * Loads the map page into a WebView and keeps it in step with `mapState`.
 *
 * @param {import('./protocol').MapState} mapState
 * @param {(event: {type: string}) => void} onEvent
 */
export function useMapPage(mapState, onEvent) {
  const webViewRef = useRef(null);
  const sentStateRef = useRef(null);
  const currentCameraRef = useRef(null);
  const [pageUri, setPageUri] = useState(null);
  const [instanceId, setInstanceId] = useState(0);
  /** @type {['loading' | 'ready' | 'failed', Function]} */
  const [status, setStatus] = useState('loading');

  // On Android this copies the asset out of the APK, so both platforms get a file:// URI.
  useEffect(() => {
    Asset.loadAsync(require('./map-page.html')).then(
      ([asset]) => setPageUri(asset.localUri),
      () => setStatus('failed'),
    );
  }, [instanceId]);

  useEffect(() => {
    if (!sentStateRef.current) return;
    const changes = getChanges(sentStateRef.current, mapState);
    sentStateRef.current = mapState;
    if (Object.keys(changes).length > 0) webViewRef.current?.postMessage(JSON.stringify(changes));
  }, [mapState]);

  function sendInitialState() {
    sentStateRef.current = mapState;
    const camera = currentCameraRef.current ?? mapState.camera;
    webViewRef.current.postMessage(JSON.stringify({ ...mapState, camera }));
  }

  function handleMessage({ nativeEvent }) {
    const event = JSON.parse(nativeEvent.data);
    if (event.type === MapEvent.READY) setStatus('ready');
    if (event.type === MapEvent.FAILURE) setStatus('failed');
    if (event.type === MapEvent.VIEWPORT_CHANGE) {
      currentCameraRef.current = { ...event.viewport.center, zoom: event.viewport.zoom };
    }
    onEvent(event);
  }

  // Android cannot reuse a WebView whose process has ended, so a new instance replaces it.
  function reloadPage() {
    sentStateRef.current = null;
    setStatus('loading');
    setInstanceId((id) => id + 1);
  }

  // A process that ends before the map is ready would do so again, in an endless loop.
  function handleProcessExit() {
    if (status === 'ready') reloadPage();
    else setStatus('failed');
  }

  return {
    status,
    instanceId,
    reloadPage,
    webViewProps: pageUri && {
      ref: webViewRef,
      source: { uri: pageUri },
      onLoad: sendInitialState,
      onMessage: handleMessage,
      onError: () => setStatus('failed'),
      onContentProcessDidTerminate: handleProcessExit,
      onRenderProcessGone: handleProcessExit,
    },
  };
}
