import { act } from '@testing-library/react-native';

import { FLUSH_DELAY_MS } from '../../src/offline/persistedCache';

/** Resolves once the persisted cache has written every change made so far. */
export function waitForCacheWrite() {
  return act(() => new Promise((resolve) => setTimeout(resolve, FLUSH_DELAY_MS + 1)));
}
