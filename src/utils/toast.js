import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTION_MS = 8000;

/**
 * @param {object} toast
 * @param {string} toast.message
 * @param {'success' | 'error' | 'info'} [toast.type]
 * @param {{label: string, onPress: () => void}} [toast.action]
 */
export function showToast({ message, type = 'success', action }) {
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}
