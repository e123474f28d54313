import { MapEvent } from '../protocol';

import { createMapController } from './controller';

function emitEvent(type, payload) {
  window.ReactNativeWebView.postMessage(JSON.stringify({ type, ...payload }));
}

/** Policies only add restrictions, and MapLibre's workers inherit those in force at their start. */
function restrictConnections(apiUrl) {
  const policy = document.createElement('meta');
  policy.httpEquiv = 'Content-Security-Policy';
  policy.content = `connect-src ${new URL(apiUrl).origin}`;
  document.head.append(policy);
}

async function startMap(initialState) {
  restrictConnections(initialState.apiUrl);
  // MapLibre rasterises each glyph once, so the fonts must be loaded before the first label.
  await Promise.all([...document.fonts].map((font) => font.load()));
  const controller = await createMapController(initialState, emitEvent);
  emitEvent(MapEvent.READY);
  return controller;
}

let controllerPromise;

function handleMessage(event) {
  const changes = JSON.parse(event.data);
  if (controllerPromise) {
    controllerPromise.then((controller) => controller.updateState(changes));
  } else {
    controllerPromise = startMap(changes);
    controllerPromise.catch(() => emitEvent(MapEvent.FAILURE));
  }
}

// react-native-webview dispatches on `window` on iOS and on `document` on Android. A capturing
// listener on `window` receives both.
window.addEventListener('message', handleMessage, { capture: true });
