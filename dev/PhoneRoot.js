import Constants from 'expo-constants';

import { App } from '../src/App';
import { deviceServices } from '../src/services/deviceServices';

import { DemoAreaButton } from './DemoAreaButton';
import { buildApiUrl } from './apiUrl';
import { createFakeBilling } from './fakeBilling';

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
