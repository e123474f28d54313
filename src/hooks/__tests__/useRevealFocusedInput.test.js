import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { useRevealFocusedInput } from '../useRevealFocusedInput';

const createElement = (bottom) => ({ getBoundingClientRect: () => ({ bottom }) });

test.each([
  ['scrolls a covered input into view', 600, true, [[{ y: 240 }]]],
  ['leaves a visible input', 300, true, []],
  ['ignores an input of another screen', 600, false, []],
])('%s when the keyboard opens', async (_name, inputBottom, isDescendant, expectedCalls) => {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(createElement(inputBottom));
  const viewport = { ...createElement(500), scrollTop: 100, contains: () => isDescendant };
  const scrollView = { getNativeScrollRef: () => viewport, scrollTo: jest.fn() };
  await renderHook(() => useRevealFocusedInput({ current: scrollView }));

  addListener.mock.lastCall[1]();
  await new Promise(requestAnimationFrame);

  expect(scrollView.scrollTo.mock.calls).toEqual(expectedCalls);
});
