import { screen, userEvent } from '@testing-library/react-native';

import { setDeviceLocation } from '../support/location';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('acceptance check 1: a fresh install with no venues nearby offers to add a venue', async () => {
  setDeviceLocation({ permission: 'undetermined', promptAnswer: 'granted' });
  await renderApp({ server, isOnboarded: false });

  await userEvent.press(screen.getByRole('button', { name: 'Next' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'I understand' }));
  await userEvent.press(screen.getByRole('button', { name: 'Next' }));
  await userEvent.press(screen.getByRole('button', { name: 'Use my location' }));

  expect(await screen.findByText('No venues here yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a venue' })).toBeOnTheScreen();
});
