import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

/** Replaces the preset's AppState mock, which emits nothing, with one for `changeAppState`. */
export function resetAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

/** @param {'active' | 'inactive' | 'background'} appState */
export function changeAppState(appState) {
  AppState.currentState = appState;
  return act(() => [...listeners].forEach((listener) => listener(appState)));
}
