import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { subscribeToDeviceState } from '../deviceState';

test('a connection that returned in the background is detected in the foreground', () => {
  const unsubscribe = subscribeToDeviceState();
  const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitNetworkState({ isConnected: false });
  NetInfo.refresh.mockImplementationOnce(async () => emitNetworkState({ isConnected: true }));

  emitAppState('active');

  expect(onlineManager.isOnline()).toBe(true);
  unsubscribe();
});
