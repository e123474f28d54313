import { screen, userEvent } from '@testing-library/react-native';

import { getMapState } from '../support/FakeWebView';
import { setDeviceLocation } from '../support/location';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('acceptance check 10: with location denied, a postal code recentres the map', async () => {
  setDeviceLocation({ permission: 'denied' });
  await renderApp({ server });

  await userEvent.press(await screen.findByRole('button', { name: 'Search for a place' }));
  await userEvent.type(screen.getByLabelText('Town or postcode'), '00100');
  await userEvent.press(await screen.findByRole('button', { name: '00100 Helsinki' }));

  expect(await screen.findByText('Within 5 km of 00100 Helsinki')).toBeOnTheScreen();
  expect(getMapState().camera).toMatchObject({ lat: 60.1699, lng: 24.9384 });
});
