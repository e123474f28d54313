import { act, screen, waitFor } from '@testing-library/react-native';

import { STALE_TIME_MS } from '../../src/offline/queryCache';
import { changeAppState } from '../support/appState';
import { renderVenueDetail } from '../support/contributions';
import { pressButton } from '../support/interactions';
import { openList } from '../support/lists';
import { renderApp } from '../support/renderApp';
import { getOpenSockets } from '../support/socket';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const readClock = Date.now;
let venue;

beforeEach(() => {
  venue = server.addVenue({ guidance: 'well_prepared' });
});

afterEach(() => {
  Date.now = readClock;
});

async function changeGuidanceInBackground(elapsedMs) {
  await changeAppState('background');
  server.updateVenue(venue.id, { guidance: 'higher_risk' });
  Date.now = () => readClock() + elapsedMs;
  await changeAppState('active');
}

const connectSocket = () => act(() => getOpenSockets()[0].serverEvents.emit('connect'));

const countLookups = () => server.requests.filter(({ path }) => path === '/venues/lookup').length;

test('Discover shows a level that changed while the app was in the background', async () => {
  await renderApp({ server });
  await screen.findByText('Well Prepared');

  await changeGuidanceInBackground(STALE_TIME_MS);

  expect(await screen.findByText('Higher Risk')).toBeOnTheScreen();
});

test('an open venue shows a change that its closed socket missed', async () => {
  await renderVenueDetail({ server, venue });
  await connectSocket();

  await changeGuidanceInBackground(0);
  await connectSocket();

  expect(await screen.findByRole('heading', { name: 'Higher Risk' })).toBeVisible();
});

test('an open venue shows a change from while another screen covered it', async () => {
  await renderVenueDetail({ server, venue });
  await connectSocket();
  await pressButton('Ask venue');
  server.updateVenue(venue.id, { guidance: 'higher_risk' });

  await pressButton('Back');
  await connectSocket();

  expect(await screen.findByRole('heading', { name: 'Higher Risk' })).toBeVisible();
});

test('a saved venue keeps offline the newer level that Discover showed', async () => {
  const user = server.addUser();
  server.addList(user, { name: 'Trip', venueIds: [venue.id] });
  await renderApp({ server, user });
  await screen.findByText('Well Prepared');
  await waitFor(() => expect(countLookups()).toBe(1));

  await changeGuidanceInBackground(STALE_TIME_MS);
  await screen.findByText('Higher Risk');
  await waitFor(() => expect(countLookups()).toBe(2));
  await act(() => server.setAirplaneMode(true));
  await openList('Trip');

  expect(await screen.findByText('Higher Risk')).toBeVisible();
});
