import { getLocales } from 'expo-localization';

/** Sets the device's only locale, given as a tag such as en-GB. */
export function setDeviceLocale(languageTag, measurementSystem = 'metric') {
  const [languageCode, regionCode] = languageTag.split('-');
  getLocales.mockReturnValue([{ languageTag, languageCode, regionCode, measurementSystem }]);
}
