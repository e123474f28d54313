import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './src/App';
import { deviceServices } from './src/services/deviceServices';
import { unavailableBilling } from './src/services/unavailableBilling';

const services = {
  ...deviceServices,
  apiUrl: Constants.expoConfig.extra.apiUrl,
  billing: unavailableBilling,
};

registerRootComponent(() => <App services={services} />);
