import { screen, userEvent } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { getMapState } from '../../../../test/support/FakeWebView';
import { changeAppState } from '../../../../test/support/appState';
import { HELSINKI, setDeviceLocation } from '../../../../test/support/location';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));

const server = setUpTestServer();

beforeEach(() => jest.clearAllMocks());

test('without location or a place, Discover shows a banner and prompts a search', async () => {
  setDeviceLocation({ permission: 'denied' });
  await renderApp({ server });

  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search for a place' })).toBeOnTheScreen();
});

test('the banner asks again for a permission that was denied once', async () => {
  setDeviceLocation({ permission: 'denied', promptAnswer: 'granted' });
  await renderApp({ server });

  await userEvent.press(await screen.findByText('Location is off'));

  expect(await screen.findByText('Within 5 km of you')).toBeOnTheScreen();
});

test('the banner opens Settings for a permission that is denied for good', async () => {
  setDeviceLocation({ permission: 'blocked' });
  await renderApp({ server });

  await userEvent.press(await screen.findByText('Location is off'));

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the banner opens the system control when location services are off', async () => {
  setDeviceLocation({ areServicesEnabled: false });
  await renderApp({ server });

  await userEvent.press(await screen.findByText('Location services are off'));

  expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled();
});

test('a permission granted in Settings applies on return to the foreground', async () => {
  setDeviceLocation({ permission: 'blocked' });
  await renderApp({ server });
  await screen.findByText('Location is off');

  setDeviceLocation({ permission: 'granted' });
  await changeAppState('active');

  expect(await screen.findByText('Within 5 km of you')).toBeOnTheScreen();
  expect(getMapState().userPosition).toEqual(HELSINKI);
});

test('a permission withdrawn in Settings removes the position from the map', async () => {
  await renderApp({ server });
  await screen.findByText('Within 5 km of you');

  setDeviceLocation({ permission: 'blocked' });
  await changeAppState('active');

  await screen.findByText('Location is off');
  expect(getMapState().userPosition).toBeNull();
});

test('a place entered by hand is still used after a restart', async () => {
  setDeviceLocation({ permission: 'denied' });
  const { restartApp } = await renderApp({ server });
  await userEvent.press(await screen.findByRole('button', { name: 'Search for a place' }));
  await userEvent.type(screen.getByLabelText('Town or postcode'), 'rome');
  await userEvent.press(await screen.findByRole('button', { name: 'Rome' }));

  await restartApp();

  expect(await screen.findByText('Within 5 km of Rome')).toBeOnTheScreen();
});

test('a refused request for the location says so and offers Settings', async () => {
  setDeviceLocation({ permission: 'denied', promptAnswer: 'denied' });
  await renderApp({ server });

  await userEvent.press(await screen.findByText('Location is off'));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('says so when Settings cannot be opened', async () => {
  Linking.openSettings.mockRejectedValueOnce(new Error('No activity handles the intent'));
  setDeviceLocation({ permission: 'blocked' });
  await renderApp({ server });

  await userEvent.press(await screen.findByText('Location is off'));

  expect(await screen.findByText('No app on this phone can open that link.')).toBeOnTheScreen();
});
