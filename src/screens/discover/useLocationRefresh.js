import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLocationPermission } from '../../hooks/useLocationPermission';

/** Reads the permission and the position on mount and on each return to the foreground. */
export function useLocationRefresh() {
  const { refreshLocation } = useLocationPermission();
  useEffect(() => {
    refreshLocation();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshLocation();
    });
    return () => subscription.remove();
  }, [refreshLocation]);
}
