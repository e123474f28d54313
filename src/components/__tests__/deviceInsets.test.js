import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { listAncestors } from '../../../test/support/elements';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { Dialog } from '../Dialog';
import { Screen } from '../Screen';
import { Sheet } from '../Sheet';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const WINDOW_HEIGHT = 852;
const KEYBOARD_HEIGHT = 336;
const TAB_BAR_HEIGHT = 66;
const MARGIN = 16;

const formScreen = <Screen header={<Text>Header</Text>} footer={<Text>Footer</Text>} />;
const tabScreen = (
  <BottomTabBarHeightContext value={TAB_BAR_HEIGHT}>{formScreen}</BottomTabBarHeightContext>
);
const dialog = <Dialog visible title="Title" />;
const sheet = <Sheet visible title="Title" footer={<Text>Footer</Text>} />;

function renderOnPhone(element) {
  return renderWithProviders(
    <SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>,
  );
}

/** Sums the padding and margin that the ancestors of `text` reserve at the edge `Top` or `Bottom`. */
function getClearance(text, edge) {
  return listAncestors(screen.getByText(text))
    .map(({ props }) => StyleSheet.flatten(props.style) ?? {})
    .reduce(
      (sum, style) => sum + (style[`padding${edge}`] ?? 0) + (style[`margin${edge}`] ?? 0),
      0,
    );
}

/** Lays out the KeyboardAvoidingView around `text` over the whole window, then opens the keyboard. */
async function openKeyboard(text) {
  const layout = { x: 0, y: 0, width: 393, height: WINDOW_HEIGHT };
  const container = listAncestors(screen.getByText(text)).find(({ props }) => props.onLayout);
  await fireEvent(container, 'layout', { nativeEvent: { layout }, persist: () => {} });
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

test.each([
  ["a screen's header", formScreen, 'Header', 'Top', INSETS.top],
  ["a screen's footer", formScreen, 'Footer', 'Bottom', INSETS.bottom],
  ["a tab screen's footer", tabScreen, 'Footer', 'Bottom', INSETS.bottom + TAB_BAR_HEIGHT],
  ['a dialog', dialog, 'Title', 'Top', INSETS.top],
  ["a sheet's title", sheet, 'Title', 'Top', INSETS.top],
  ["a sheet's footer", sheet, 'Footer', 'Bottom', INSETS.bottom],
])('%s stays clear of the system bars', async (_name, element, text, edge, minClearance) => {
  await renderOnPhone(element);

  expect(getClearance(text, edge)).toBeGreaterThanOrEqual(minClearance);
});

test.each([
  ['a screen', formScreen],
  ['a tab screen', tabScreen],
])('the footer of %s sits directly above the keyboard', async (_name, element) => {
  await renderOnPhone(element);

  await openKeyboard('Footer');

  expect(getClearance('Footer', 'Bottom')).toBe(KEYBOARD_HEIGHT + MARGIN);
});

test('a dialog moves above the keyboard', async () => {
  await renderOnPhone(dialog);

  await openKeyboard('Title');

  expect(getClearance('Title', 'Bottom')).toBeGreaterThanOrEqual(KEYBOARD_HEIGHT);
});
