import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each root loads modules that exist only on its own platform.
const Root =
  Platform.OS === 'web'
    ? require('./browser/BrowserRoot').BrowserRoot
    : require('./PhoneRoot').PhoneRoot;

registerRootComponent(Root);
