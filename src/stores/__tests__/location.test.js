import { onlineManager } from '@tanstack/react-query';

import { HELSINKI } from '../../../test/support/location';
import { useLocationStore } from '../location';

const ROME = { lat: 41.89, lng: 12.51, label: 'Rome' };
const HOUR_MS = 60 * 60 * 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  onlineManager.setOnline(true);
});

test('a fix within the noise of the last one does not move the position', () => {
  useLocationStore.getState().setPosition(HELSINKI);

  useLocationStore.getState().setPosition({ lat: 60.1701, lng: 24.9401 });

  expect(useLocationStore.getState().position).toEqual(HELSINKI);
});

test.each([
  { hours: 1, isOnline: true, expected: 'Rome' },
  { hours: 24, isOnline: true, expected: undefined },
  { hours: 24, isOnline: false, expected: 'Rome' },
])('a fix after $hours h (online: $isOnline) leaves the place $expected', (row) => {
  useLocationStore.getState().selectPlace(ROME);
  jest.advanceTimersByTime(row.hours * HOUR_MS);
  onlineManager.setOnline(row.isOnline);

  useLocationStore.getState().setPosition(HELSINKI);

  expect(useLocationStore.getState().place?.label).toBe(row.expected);
});
