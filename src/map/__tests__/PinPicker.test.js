import { waitFor } from '@testing-library/react-native';

import { emitMapEvent, getMapState, panMap } from '../../../test/support/FakeWebView';
import { HELSINKI } from '../../../test/support/location';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { useLocationStore } from '../../stores/location';
import { PinPicker } from '../PinPicker';
import { MapEvent } from '../protocol';

const TARGET = { lat: 60.171, lng: 24.941 };

test('starts at the search origin when it has no value', async () => {
  useLocationStore.getState().selectPlace(HELSINKI);

  await renderWithProviders(<PinPicker value={null} onChange={jest.fn()} />);

  await waitFor(() => expect(getMapState().camera).toMatchObject(HELSINKI));
});

test('reports the centre after a drag', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<PinPicker value={HELSINKI} onChange={onChange} />);

  await panMap(TARGET);

  expect(onChange.mock.calls).toEqual([[TARGET]]);
});

test('moves the pin to a tapped point', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<PinPicker value={HELSINKI} onChange={onChange} />);

  await emitMapEvent(MapEvent.MAP_PRESS, { coordinates: TARGET });

  expect(onChange.mock.calls).toEqual([[TARGET]]);
  expect(getMapState().camera).toEqual(TARGET);
});
