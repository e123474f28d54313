import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { setPendingAction } from '../stores/pendingAction';
import { useSessionStore } from '../stores/session';

/**
 * Returns a function that runs `action` now for a signed-in user. For a guest it opens sign-in, and
 * runs `action` after a successful sign-in has returned to the current screen.
 * @returns {(action: () => void) => void}
 */
export function useRequireSignIn() {
  const navigation = useNavigation();
  return useCallback(
    (action) => {
      if (useSessionStore.getState().user) {
        action();
        return;
      }
      setPendingAction(action);
      navigation.navigate('SignIn');
    },
    [navigation],
  );
}
