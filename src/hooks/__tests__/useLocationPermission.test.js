import { act, renderHook } from '@testing-library/react-native';

import { HELSINKI, setDeviceLocation } from '../../../test/support/location';
import { useLocationStore } from '../../stores/location';
import { useLocationPermission } from '../useLocationPermission';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function requestPendingFix() {
  const fix = Promise.withResolvers();
  setDeviceLocation({ position: fix.promise });
  const { result } = await renderHook(useLocationPermission);
  await act(() => result.current.requestLocation());
  return { result, fix };
}

test('a position that never arrives becomes unavailable after the timeout', async () => {
  const { result } = await requestPendingFix();

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(result.current.status).toBe('unavailable');
});

test('a position that arrives after the timeout is used', async () => {
  const { fix } = await requestPendingFix();
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  await act(async () => fix.resolve(HELSINKI));

  expect(useLocationStore.getState()).toMatchObject({ status: 'available', position: HELSINKI });
});

test('a failed fix is unavailable at once', async () => {
  const { result, fix } = await requestPendingFix();

  await act(async () => fix.reject(new Error('No location provider')));

  expect(result.current.status).toBe('unavailable');
});

test('a position that arrives after the permission was withdrawn is discarded', async () => {
  const { result, fix } = await requestPendingFix();
  setDeviceLocation({ permission: 'blocked' });
  await act(() => result.current.refreshLocation());

  await act(async () => fix.resolve(HELSINKI));

  expect(useLocationStore.getState()).toMatchObject({ status: 'blocked', position: null });
});
