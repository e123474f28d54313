import { Platform } from 'react-native';

import { getDirectionsUrl, getPhoneUrl } from '../venueLinks';

test('directions open the maps app of the platform, whatever the name contains', () => {
  const url = getDirectionsUrl({ name: 'Fish & Chips (GF)', lat: 51.5, lng: -0.000001 });

  expect(url).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=51.500000,-0.000001',
      android: 'geo:51.500000,-0.000001?q=51.500000,-0.000001(Fish%20%26%20Chips%20GF)',
    }),
  );
});

test.each([
  ['+358 9 123 4567', 'tel:+35891234567'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(020) 7946-0000; 020 7946 0001', 'tel:02079460000'],
])('dials "%s" as %s', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});
