import { screen, userEvent } from '@testing-library/react-native';

import { findAccessibilityProblems } from '../../../test/support/accessibility';
import { renderApp } from '../../../test/support/renderApp';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

test('starts on the Discover tab', async () => {
  await renderApp({ server });

  expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
});

test('selects the pressed tab', async () => {
  await renderApp({ server });

  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('gives every control of the add menu a role and a label', async () => {
  await renderApp({ server });

  await userEvent.press(screen.getByRole('button', { name: 'Add' }));

  expect(screen.getByRole('button', { name: 'Add an experience' })).toBeOnTheScreen();
  expect(findAccessibilityProblems()).toEqual([]);
});
