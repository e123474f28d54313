import * as Haptics from 'expo-haptics';

// A device without a vibrator rejects the call; the action itself has still succeeded.
const ignoreError = () => {};

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreError);
}
