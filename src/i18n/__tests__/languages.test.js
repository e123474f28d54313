import { resolveLanguage } from '../languages';

test.each([
  ['the preference over the device', 'de', ['fr'], 'de'],
  ['the device without a preference', null, ['fr'], 'fr'],
  ['the first supported device language', null, ['fi', 'ar', 'es'], 'ar'],
  ['English if no device language is supported', null, ['fi'], 'en'],
  ['the device if the preference is not supported', 'xx', ['it'], 'it'],
])('resolveLanguage selects %s', (_name, preference, deviceLanguages, expected) => {
  const deviceLocales = deviceLanguages.map((languageCode) => ({ languageCode }));

  expect(resolveLanguage(preference, deviceLocales)).toBe(expected);
});
