import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { emitMapEvent, getMapState, panMap } from '../../../../test/support/FakeWebView';
import { findAccessibilityProblems } from '../../../../test/support/accessibility';
import { waitForCacheWrite } from '../../../../test/support/cache';
import { pressButton, pressRadio } from '../../../../test/support/interactions';
import { HELSINKI, setDeviceLocation } from '../../../../test/support/location';
import { renderApp } from '../../../../test/support/renderApp';
import { setUpTestServer } from '../../../../test/support/testServer';
import { MapEvent } from '../../../map/protocol';

const server = setUpTestServer();

const ROME = { lat: 41.89, lng: 12.51 };

describe('results', () => {
  test('lists the nearest venue first', async () => {
    server.addVenue({ name: 'Cafe Far', lat: 60.18 });
    server.addVenue({ name: 'Cafe Near', lat: 60.171 });
    await renderApp({ server });

    await screen.findByText('2 nearby');
    const [first, second] = screen.getAllByText(/^Cafe/);
    expect(first).toHaveTextContent('Cafe Near');
    expect(second).toHaveTextContent('Cafe Far');
  });

  test('does not present the first page as the total', async () => {
    for (let index = 0; index < 51; index += 1) server.addVenue();
    await renderApp({ server });

    expect(await screen.findByText('50+ nearby')).toBeOnTheScreen();
  });

  test('opens a venue from its row', async () => {
    server.addVenue({ name: 'Forno Verde' });
    await renderApp({ server });

    await userEvent.press(await screen.findByText('Forno Verde'));

    expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });

  test('a row takes the newer level that its venue showed when opened', async () => {
    const venue = server.addVenue({ name: 'Forno Verde', guidance: 'well_prepared' });
    await renderApp({ server });
    await screen.findByText('Well Prepared');
    server.updateVenue(venue.id, { guidance: 'higher_risk' });

    await userEvent.press(screen.getByText('Forno Verde'));
    await screen.findByRole('heading', { name: 'Higher Risk' });
    await pressButton('Back');

    expect(await screen.findByText('Higher Risk')).toBeOnTheScreen();
  });

  test('gives every control a role and a label', async () => {
    server.addVenue();
    await renderApp({ server });
    await screen.findByText('1 nearby');

    expect(findAccessibilityProblems()).toEqual([]);
  });
});

describe('map', () => {
  test('marks the pin of a venue that has a caution', async () => {
    server.addVenue({ cautions: [{ kind: 'no_gf_options', yesCount: 0, noCount: 1 }] });
    await renderApp({ server });
    await screen.findByText('1 nearby');

    expect(getMapState().pins).toMatchObject([{ hasCautions: true }]);
  });

  test('shows the venues in view that the list does not hold', async () => {
    server.addVenue({ name: 'Trattoria', ...ROME });
    await renderApp({ server });

    await panMap(ROME);

    await waitFor(() => expect(getMapState().pins).toMatchObject([{ name: 'Trattoria' }]));
  });

  test('opens a venue from its pin', async () => {
    const venue = server.addVenue();
    await renderApp({ server });

    await emitMapEvent(MapEvent.PIN_PRESS, { ids: [venue.id] });

    expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });

  test('a pin takes the new caution that its venue showed when opened', async () => {
    const venue = server.addVenue(ROME);
    await renderApp({ server });
    await panMap(ROME);
    await waitFor(() => expect(getMapState().pins).toMatchObject([{ hasCautions: false }]));
    server.updateVenue(venue.id, {
      cautions: [{ kind: 'no_gf_options', yesCount: 0, noCount: 1 }],
    });

    await emitMapEvent(MapEvent.PIN_PRESS, { ids: [venue.id] });

    await waitFor(() => expect(getMapState().pins).toMatchObject([{ hasCautions: true }]));
  });

  test('"Search this area" lists the venues there and leaves the camera alone', async () => {
    server.addVenue({ name: 'Trattoria', ...ROME });
    await renderApp({ server });
    await screen.findByText('No venues here yet');
    const { camera } = getMapState();

    await panMap(ROME);
    await pressButton('Search this area');

    expect(await screen.findByText('Trattoria')).toBeOnTheScreen();
    expect(getMapState().camera).toEqual(camera);
  });

  test('pins that failed to load after a pan can be loaded again', async () => {
    server.addVenue({ name: 'Trattoria', ...ROME });
    await renderApp({ server });
    await screen.findByText('No venues here yet');
    server.setReachable(false);
    await panMap(ROME);
    const retryButton = await screen.findByRole('button', { name: 'Pins didn’t load. Retry' });
    server.setReachable(true);

    await userEvent.press(retryButton);

    await waitFor(() => expect(getMapState().pins).toMatchObject([{ name: 'Trattoria' }]));
  });

  test('recentring returns from a searched area to the device', async () => {
    await renderApp({ server });
    await panMap(ROME);
    await pressButton('Search this area');

    await pressButton('Show my location');

    expect(await screen.findByText('Within 5 km of you')).toBeOnTheScreen();
    expect(getMapState().camera).toMatchObject(HELSINKI);
  });

  test('recentring moves the map back after a pan, although the origin is the same', async () => {
    await renderApp({ server });
    await screen.findByText('No venues here yet');
    const { camera } = getMapState();
    await panMap(ROME);

    await pressButton('Show my location');

    expect(getMapState().camera).not.toEqual(camera);
    expect(getMapState().camera).toMatchObject(HELSINKI);
  });

  test("the list view takes the map's controls out of reach", async () => {
    await renderApp({ server });
    await screen.findByRole('button', { name: 'Show my location' });

    await pressRadio('List');

    expect(screen.queryByRole('button', { name: 'Show my location' })).toBeNull();
  });

  test('the Android back button returns from the list view', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ server });
    await pressRadio('List');

    await act(() => addListener.mock.lastCall[1]());

    expect(screen.getByRole('radio', { name: 'Map' })).toBeChecked();
    jest.restoreAllMocks();
  });
});

describe('empty and error states', () => {
  test('widening the radius finds a venue further away', async () => {
    server.addVenue({ name: 'Forest Cafe', lat: 60.3 });
    await renderApp({ server });

    await pressButton('Widen to 25 km');

    expect(await screen.findByText('Forest Cafe')).toBeOnTheScreen();
  });

  test('venues that the filters exclude return when the filters are cleared', async () => {
    server.addVenue({ name: 'Forno Verde' });
    await renderApp({ server });
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Dedicated' }));
    await screen.findByText('Nothing matches your filters');

    await pressButton('Clear filters');

    expect(await screen.findByText('Forno Verde')).toBeOnTheScreen();
  });

  test('does not blame the filters for an area without venues', async () => {
    await renderApp({ server });

    await userEvent.press(await screen.findByRole('checkbox', { name: 'Dedicated' }));

    expect(await screen.findByText('No venues here yet')).toBeOnTheScreen();
  });

  test('a failed load shows an error with a retry, not an empty result', async () => {
    server.addVenue({ name: 'Forno Verde' });
    server.failNext('GET /venues', { status: 500, code: 'internal_error' });
    await renderApp({ server });

    await pressButton('Try again');

    expect(await screen.findByText('Forno Verde')).toBeOnTheScreen();
  });
});

describe('after a cold start offline', () => {
  async function restartOffline(position) {
    const { restartApp } = await renderApp({ server });
    await screen.findByText('1 nearby');
    await waitForCacheWrite();
    await act(() => server.setAirplaneMode(true));
    setDeviceLocation({ position });
    await restartApp();
  }

  test('shows the last results with their stamp', async () => {
    server.addVenue({ name: 'Forno Verde' });

    await restartOffline(HELSINKI);

    expect(await screen.findByText('Forno Verde')).toBeOnTheScreen();
    expect(await screen.findByText(/Last updated today/)).toBeOnTheScreen();
  });

  test('measures the last results from a position that has moved', async () => {
    server.addVenue();

    await restartOffline({ lat: 60.173, lng: 24.94 });

    expect(await screen.findByText('330 m')).toBeOnTheScreen();
  });

  test('does not present the results of another city as nearby', async () => {
    server.addVenue({ name: 'Forno Verde' });

    await restartOffline(ROME);

    expect(await screen.findByText('We couldn’t load this')).toBeOnTheScreen();
    expect(screen.queryByText('Forno Verde')).not.toBeOnTheScreen();
  });

  test('an open state is unknown after its nextChangeAt', async () => {
    server.addVenue({ openState: 'open', nextChangeAt: '2020-01-01T17:00:00+02:00' });

    await restartOffline(HELSINKI);

    expect(await screen.findByText(/Hours unknown/)).toBeOnTheScreen();
  });
});
