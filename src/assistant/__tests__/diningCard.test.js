import { buildCardText, CARD_VARIANTS } from '../diningCard';
import { LANGUAGES } from '../phrases';

test.each(Object.keys(LANGUAGES))('every variant has every sentence in %s', (language) => {
  const sentences = CARD_VARIANTS.flatMap((variant) =>
    Object.values(buildCardText({ variant, staffLanguage: language, textLanguage: language })),
  );

  expect(sentences.filter((sentence) => !sentence || sentence.includes('undefined'))).toEqual([]);
});

test("the translation lists the hidden sources of the staff's cuisine", () => {
  const card = buildCardText({ variant: 'coeliac', staffLanguage: 'ja', textLanguage: 'en' });

  expect(card.hiddenSources).toContain('soy sauce, miso, barley tea');
});
