import { i18n } from '../../src/i18n';
import { getCountryName } from '../../src/i18n/countries';
import { formatRelativeDay } from '../../src/utils/format';

test.each(['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'])(
  'the tests run without Intl.%s, as Hermes does',
  (name) => {
    expect(Intl[name]).toBeUndefined();
  },
);

test('an Arabic count takes its own plural form', async () => {
  await i18n.changeLanguage('ar');
  const date = new Date();
  date.setDate(date.getDate() - 2);

  expect(formatRelativeDay(date)).toBe(i18n.t('common.relativeDay.daysAgo_two', { count: 2 }));
});

test('a country is named in the app language', () => {
  expect(getCountryName('DE', 'fr')).toBe('Allemagne');
});
