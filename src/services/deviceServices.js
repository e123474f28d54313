import { WebView } from 'react-native-webview';

import { DatePicker } from './DatePicker';
import { setLayoutDirection } from './layoutDirection';
import { secureTokenStorage } from './secureTokenStorage';

/** The services that the phone's native modules implement. Only an entry point imports this. */
export const deviceServices = {
  tokenStorage: secureTokenStorage,
  WebView,
  DatePicker,
  setLayoutDirection,
};
