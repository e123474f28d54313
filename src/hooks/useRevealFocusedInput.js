import { useEffect } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves room for the field's hint or error.
const MARGIN = 40;

/**
 * Scrolls the focused input back into view after the keyboard has shrunk the ScrollView.
 * @param {import('react').RefObject<import('react-native').ScrollView | null>} scrollViewRef
 */
export function useRevealFocusedInput(scrollViewRef) {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      // Android has no earlier keyboard event, so its layout changes only after this one.
      requestAnimationFrame(() => revealFocusedInput(scrollViewRef.current)),
    );
    return () => subscription.remove();
  }, [scrollViewRef]);
}

function revealFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView?.getNativeScrollRef();
  if (!input || !viewport?.contains(input)) return;

  const overlap =
    input.getBoundingClientRect().bottom + MARGIN - viewport.getBoundingClientRect().bottom;
  if (overlap > 0) scrollView.scrollTo({ y: viewport.scrollTop + overlap });
}
