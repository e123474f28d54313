import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { emitMapEvent, getMapPage, getMapState, panMap } from '../../../test/support/FakeWebView';
import { HELSINKI } from '../../../test/support/location';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { useSettingsStore } from '../../stores/settings';
import { darkPalette } from '../../theme/palettes';
import { VenueMap } from '../VenueMap';
import { MapEvent } from '../protocol';

const CAMERA = { ...HELSINKI, zoom: 15 };
const PINS = [
  { id: 'a', name: 'Forno Verde', ...HELSINKI, guidance: 'dedicated', hasCautions: false },
  { id: 'b', name: 'Noodle Bar', ...HELSINKI, guidance: 'well_prepared', hasCautions: true },
];

async function renderMap(props) {
  await renderWithProviders(<VenueMap pins={PINS} camera={CAMERA} {...props} />);
  await waitFor(getMapPage);
}

test('shows the attribution', async () => {
  await renderMap();

  expect(screen.getByText('© OpenMapTiles © OpenStreetMap contributors')).toBeOnTheScreen();
});

test('says where there is no street detail', async () => {
  await renderMap();

  await emitMapEvent(MapEvent.STREET_DETAIL_CHANGE, { isMissing: true });

  expect(screen.getByText('No street detail here')).toBeOnTheScreen();
});

test('follows the theme', async () => {
  await renderMap();

  await act(() => useSettingsStore.getState().setThemePreference('dark'));

  expect(getMapState().appearance.colors.land).toBe(darkPalette.map.land);
});

test('sends only the values that changed', async () => {
  await renderMap();

  await screen.rerender(<VenueMap pins={[...PINS]} camera={{ ...CAMERA }} selectedId="a" />);

  expect(getMapPage().props.messages.slice(1)).toEqual([{ selectedId: 'a' }]);
});

test('asks which of several overlapping pins was meant', async () => {
  const onPinPress = jest.fn();
  await renderMap({ onPinPress });
  await emitMapEvent(MapEvent.PIN_PRESS, { ids: ['a', 'b'] });

  await userEvent.press(screen.getByText('Well Prepared · Has a caution'));

  expect(onPinPress.mock.calls).toEqual([['b']]);
});

test.each([
  ['file:///data/cache/map-page.html', true],
  ['https://example.org/', false],
  ['file://example.org/page.html', false],
  ['tel:123', false],
])('the navigation guard answers %s with %s', async (url, isAllowed) => {
  await renderMap();

  expect(getMapPage().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

describe.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('after %s', (handler) => {
  test('a new page resumes at the same position with the same pins', async () => {
    await renderMap();
    await emitMapEvent(MapEvent.READY);
    await panMap({ lat: 61, lng: 25 });

    await act(() => getMapPage().props[handler]());

    expect(getMapState()).toMatchObject({ camera: { lat: 61, lng: 25 }, pins: PINS });
  });

  test('a page that never became ready is reloaded only on request', async () => {
    await renderMap();
    await act(() => getMapPage().props[handler]());

    await userEvent.press(screen.getByRole('button', { name: 'Reload the map' }));

    expect(getMapState().pins).toEqual(PINS);
  });
});
