import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds connectivity and the foreground state to TanStack Query. Returns the unsubscriber. */
export function subscribeToDeviceState() {
  // NetInfo's reachability check would otherwise poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    // iOS sends no connectivity events to an app in the background.
    if (appState === 'active') NetInfo.refresh();
  });

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}
