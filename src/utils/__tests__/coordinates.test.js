import { getDistanceMeters, snapBounds, wrapBounds, wrapLongitude } from '../coordinates';

test.each([
  [373.35, 13.35],
  [-190, 170],
  [180, 180],
  [24.94, 24.94],
])('wrapLongitude(%d) is %d', (lng, expected) => {
  expect(wrapLongitude(lng)).toBeCloseTo(expected, 9);
});

test('bounds across the antimeridian have west > east', () => {
  const bounds = wrapBounds({ west: 179, south: -17, east: 181, north: -16 });

  expect(bounds).toMatchObject({ west: 179, east: -179 });
});

test('bounds wider than the world become the world', () => {
  const bounds = wrapBounds({ west: -300, south: -95, east: 300, north: 95 });

  expect(bounds).toEqual({ west: -180, south: -90, east: 180, north: 90 });
});

test('a small pan snaps to the same bounds', () => {
  const before = snapBounds({ west: 10.1, south: 50.1, east: 11.2, north: 51.2 });
  const after = snapBounds({ west: 10.2, south: 50.2, east: 11.3, north: 51.3 });

  expect(after).toEqual(before);
});

test('snapped bounds contain a view across the antimeridian', () => {
  const bounds = snapBounds({ west: 179.3, south: -17, east: -179.3, north: -16 });

  expect(bounds).toMatchObject({ west: 179, east: -179 });
});

test('the distance across the antimeridian is the short one', () => {
  const distance = getDistanceMeters({ lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.99 });

  expect(distance / 1000).toBeCloseTo(2.13, 2);
});
