import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Pressable, Text } from 'react-native';

import { findAccessibilityProblems } from '../../../test/support/accessibility';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { i18n } from '../../i18n';
import { showToast } from '../../utils/toast';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { ErrorBoundary } from '../ErrorBoundary';
import { Icon } from '../Icon';
import { TextField } from '../TextField';
import { Toggle } from '../Toggle';
import { Touchable } from '../Touchable';

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await render(<Button loading label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a text field counts an emoji as one character', async () => {
  await render(<TextField label="Comment" value="ab🍕" limit={1000} />);

  expect(screen.getByText('3 / 1,000')).toBeOnTheScreen();
});

test('a toggle reports the opposite of its value', async () => {
  const onValueChange = jest.fn();
  await render(<Toggle label="Keep offline" value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Keep offline', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('the Android back button closes a dialog', async () => {
  const onClose = jest.fn();
  await renderWithProviders(<Dialog visible title="Delete?" onClose={onClose} />);

  const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');
  await fireEvent(modal, 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a toast runs its action and closes', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Text>Screen</Text>);
  await act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress } }));

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

test.each([
  ['ar', 'arrow-left', true],
  ['ar', 'heart', false],
  ['en', 'arrow-left', false],
])('in %s, mirroring of the icon %s is %s', async (language, name, expected) => {
  await i18n.changeLanguage(language);
  await renderWithProviders(<Icon name={name} />);

  expect(JSON.stringify(screen.toJSON()).includes('"scaleX":-1')).toBe(expected);
});

test('the error boundary renders its children again after a retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  await render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('the accessibility check finds a missing role and a missing label', async () => {
  await render(
    <>
      <Pressable onPress={() => {}}>
        <Text>Open</Text>
      </Pressable>
      <Touchable onPress={() => {}}>
        <Icon name="close" />
      </Touchable>
    </>,
  );

  expect(findAccessibilityProblems()).toEqual([
    'View with label "Open" has no role',
    'View with role button has no label',
  ]);
});
