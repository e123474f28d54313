import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` on the focused screen, the back button calls `onPress` and does not navigate. */
export function useAndroidBackButton(isEnabled, onPress) {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
