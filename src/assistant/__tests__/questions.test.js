import { getCountryLanguage, LANGUAGES, PHRASES } from '../phrases';
import { buildTemplateQuestions, formatDraftText, selectQuestions, TOPICS } from '../questions';

const ITALIAN = { language: 'it', userLanguage: 'en' };
const getIds = (questions) => questions.map(({ id }) => id);

describe('phrases', () => {
  test('the app bundles every language that the server lists', () => {
    expect(Object.keys(PHRASES).sort()).toEqual(Object.keys(LANGUAGES).sort());
  });

  test.each([
    ['FI', 'fi'],
    ['MX', 'es'],
    ['TH', 'en'],
    [null, 'en'],
  ])('country %s selects language %s', (countryCode, expected) => {
    expect(getCountryLanguage(countryCode)).toBe(expected);
  });
});

describe('buildTemplateQuestions', () => {
  test.each(TOPICS)('has questions for the topic %s', (topic) => {
    expect(buildTemplateQuestions({ ...ITALIAN, topics: [topic] })).not.toEqual([]);
  });

  test("pairs the staff's language with the user's", () => {
    const [question] = buildTemplateQuestions({ ...ITALIAN, topics: ['fryers'] });

    expect(question).toMatchObject({
      text: 'Avete una friggitrice usata solo per i cibi senza glutine?',
      translation: 'Do you have a fryer used only for gluten-free food?',
    });
  });

  test('has no translation if the languages match', () => {
    const options = { topics: ['fryers'], language: 'de', userLanguage: 'de' };

    expect(buildTemplateQuestions(options)[0].translation).toBeNull();
  });

  test.each([
    [undefined, []],
    [{ category: 'restaurant', cuisines: ['pizza'] }, ['pizzaOven', 'airborneFlour']],
    [{ category: 'cafe', cuisines: [] }, ['toaster', 'display']],
  ])('for the venue %j adds the questions %j', (venue, expectedIds) => {
    const questions = buildTemplateQuestions({ ...ITALIAN, topics: ['prep_areas'], venue });

    expect(getIds(questions)).toEqual(['separatePrep', 'cleanUtensils', ...expectedIds]);
  });
});

describe('selectQuestions', () => {
  const serverResult = {
    ...ITALIAN,
    topics: ['fryers', 'prep_areas'],
    questions: [
      { id: 'serverPrep', topic: 'prep_areas' },
      { id: 'serverFryer', topic: 'fryers' },
    ],
  };
  const selectIds = (overrides) =>
    getIds(selectQuestions({ ...ITALIAN, customText: '', serverResult, ...overrides }));

  test("keeps the server's order", () => {
    expect(selectIds({ topics: ['fryers', 'prep_areas'] })).toEqual(['serverPrep', 'serverFryer']);
  });

  test('drops the questions of a deselected topic', () => {
    expect(selectIds({ topics: ['fryers'] })).toEqual(['serverFryer']);
  });

  test('uses templates for a topic that the server result lacks', () => {
    expect(selectIds({ topics: ['fryers', 'sauces'] })).toEqual(['serverFryer', 'sauces', 'stock']);
  });

  test.each([{ language: 'fr' }, { userLanguage: 'fr' }])(
    'ignores the server result after a change to %j',
    (change) => {
      expect(selectIds({ topics: ['fryers'], ...change })).toEqual(['dedicatedFryer', 'freshOil']);
    },
  );

  test("puts the user's own question last", () => {
    const ids = selectIds({ topics: ['custom', 'fryers'], customText: 'Any beer?' });

    expect(ids).toEqual(['serverFryer', 'custom']);
  });

  test("omits the user's own question while it is blank", () => {
    expect(selectIds({ topics: ['custom'], customText: ' \n' })).toEqual([]);
  });

  test("omits the user's own question while its topic is deselected", () => {
    expect(selectIds({ topics: [], customText: 'Any beer?' })).toEqual([]);
  });
});

describe('formatDraftText', () => {
  const questions = [{ text: 'Uno?' }, { text: 'Due?' }];

  test('numbers the questions to ask in person', () => {
    const text = formatDraftText({ questions, format: 'in_person', language: 'it' });

    expect(text).toBe('1. Uno?\n2. Due?');
  });

  test('puts the questions of a message between a greeting and thanks', () => {
    const text = formatDraftText({ questions, format: 'message', language: 'it' });

    expect(text).toMatch(/^Buongiorno, .+\n\n1\. Uno\?\n2\. Due\?\n\nGrazie mille per l’aiuto\.$/);
  });
});
