import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsNarrowLayout } from '../useIsNarrowLayout';

test.each([
  { width: 360, fontScale: 1, expected: false },
  { width: 320, fontScale: 1, expected: true },
  { width: 390, fontScale: 2, expected: true },
])('returns $expected at width $width and fontScale $fontScale', async (testCase) => {
  const { width, fontScale, expected } = testCase;
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

  const { result } = await renderHook(useIsNarrowLayout);

  expect(result.current).toBe(expected);
});
