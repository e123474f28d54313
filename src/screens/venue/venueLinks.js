import { Platform } from 'react-native';

/** Returns the URL that shows the way to the venue in the system maps app. */
export function getDirectionsUrl({ name, lat, lng }) {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (Platform.OS === 'ios') return `https://maps.apple.com/?daddr=${coordinates}`;
  // Parentheses delimit the label of a geo: query, and encodeURIComponent leaves them unescaped.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${coordinates}?q=${coordinates}(${label})`;
}

/** Returns the tel: URL of the first number in `phone`, without a "(0)" trunk prefix. */
export function getPhoneUrl(phone) {
  const [firstNumber] = phone.split(/[;,]/);
  return `tel:${firstNumber.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '')}`;
}
