import Constants from 'expo-constants';
import { LogBox } from 'react-native';

import { App } from '../src/App';
import { deviceServices } from '../src/services/deviceServices';

import { DemoAreaButton } from './DemoAreaButton';
import { buildApiUrl } from './apiUrl';
import { createFakeBilling } from './fakeBilling';

// The sheet and sortables libraries pass dependency arrays, which Reanimated warns about.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

const services = {
  ...deviceServices,
  apiUrl: buildApiUrl(new URL(`http://${Constants.expoConfig.hostUri}`).hostname),
  billing: createFakeBilling(),
};

export function PhoneRoot() {
  return (
    <>
      <App services={services} />
      <DemoAreaButton />
    </>
  );
}
