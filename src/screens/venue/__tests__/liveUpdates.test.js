import { act, screen } from '@testing-library/react-native';

import { changeAppState } from '../../../../test/support/appState';
import { renderVenueDetail } from '../../../../test/support/contributions';
import { pressButton } from '../../../../test/support/interactions';
import { getOpenSockets } from '../../../../test/support/socket';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();
let venue;

beforeEach(async () => {
  venue = server.addVenue();
  await renderVenueDetail({ server, venue });
});

test('subscribes to the venue on every connect', () => {
  const [socket] = getOpenSockets();

  socket.serverEvents.emit('connect');
  socket.serverEvents.emit('connect');

  const subscription = { name: 'subscribe', payload: { venueId: venue.id } };
  expect(socket.sentEvents).toEqual([subscription, subscription]);
});

test('refreshes the venue when the server announces a change', async () => {
  server.updateVenue(venue.id, { guidance: 'higher_risk' });

  await act(() => getOpenSockets()[0].serverEvents.emit('venue_changed', { venueId: venue.id }));

  expect(await screen.findByRole('heading', { name: 'Higher Risk' })).toBeVisible();
});

test('closes the socket while the app is in the background', async () => {
  await changeAppState('background');
  expect(getOpenSockets()).toHaveLength(0);

  await changeAppState('active');
  expect(getOpenSockets()).toHaveLength(1);
});

test('closes the socket when the diner leaves the venue', async () => {
  await pressButton('Back');

  expect(getOpenSockets()).toHaveLength(0);
});
