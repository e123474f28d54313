import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import '@shopify/flash-list/jestSetup';
import { Asset } from 'expo-asset';
import { Dimensions } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { i18n } from '../../src/i18n';

import { resetAppState } from './appState';
import { setDeviceLocale } from './device';
import { setDeviceLocation } from './location';
import { resetStores } from './zustand';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('socket.io-client', () => require('./socket').socketClientMock);
jest.mock('zustand', () => require('./zustand').zustandMock);

// The test runtime has no app manifest and no native UUID generator.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../app.json').expo },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-location', () => require('./location').expoLocationMock);
jest.mock('expo-localization', () => {
  const getLocales = jest.fn();
  return { getLocales, useLocales: () => getLocales() };
});

// The sheet and sortables libraries pass dependency arrays, which Reanimated warns about.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  // The preset reports a font scale of 2.
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  setDeviceLocale('en-GB');
  setDeviceLocation();
  resetAppState();
  // The preset's native module resolves no local URI.
  jest.spyOn(Asset, 'loadAsync').mockResolvedValue([{ localUri: 'file:///map-page.html' }]);
  resetStores();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});

// The library's own hook waits one macrotask before it unmounts, in which a pending response would
// update the tree outside act().
afterEach(cleanup);
