import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Holds back any navigation that would remove the screen while `hasChanges`, including the Android
 * back button and the iOS swipe.
 */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const allowLeaving = () => {
    isLeavingAllowed.current = true;
  };

  return {
    isAsking: blockedAction !== null,
    /** Lets the following navigation pass without a question. */
    allowLeaving,
    cancelLeaving: () => setBlockedAction(null),
    confirmLeaving: () => {
      allowLeaving();
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
