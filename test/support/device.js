import { getLocales } from 'expo-localization';

/** Sets the device's only locale, given as a tag such as en-GB. */
export function setDeviceLocale(languageTag) {
  const [languageCode, regionCode] = languageTag.split('-');
  const measurementSystem = regionCode === 'US' ? 'us' : 'metric';
  getLocales.mockReturnValue([{ languageTag, languageCode, regionCode, measurementSystem }]);
}
