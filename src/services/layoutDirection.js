import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const REQUESTED_DIRECTION_KEY = 'requested-layout-direction';

/** Sets the native layout direction, and reloads the app if it differs from the current one. */
export async function setLayoutDirection(isRtl) {
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL === isRtl) {
    await AsyncStorage.removeItem(REQUESTED_DIRECTION_KEY);
    return;
  }

  // Expo Go resets the direction on each load, so a request reloads at most once.
  const direction = isRtl ? 'rtl' : 'ltr';
  if ((await AsyncStorage.getItem(REQUESTED_DIRECTION_KEY)) === direction) return;
  await AsyncStorage.setItem(REQUESTED_DIRECTION_KEY, direction);
  await reloadAppAsync('Layout direction changed');
}
