import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { subscribeToVenue } from '../api/liveUpdates';
import { invalidateVenue, invalidateVenueDetail } from '../offline/queryCache';
import { useServices } from '../services/ServicesContext';

import { useIsOnline } from './useIsOnline';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isAppInBackground = () => AppState.currentState === 'background';

/** Refreshes the venue's queries when it changes on the server, while the screen is visible. */
export function useLiveVenueUpdates(venueId) {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const isEnabled = Boolean(venueId) && isFocused && isOnline && !isInBackground;
  const hasSubscribed = useRef(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return subscribeToVenue({
      apiUrl,
      venueId,
      onSubscribe: () => {
        // The venue may have changed since the previous subscription ended.
        if (hasSubscribed.current) invalidateVenueDetail(queryClient, venueId);
        hasSubscribed.current = true;
      },
      onChange: () => invalidateVenue(queryClient, venueId),
    });
  }, [apiUrl, isEnabled, queryClient, venueId]);
}
