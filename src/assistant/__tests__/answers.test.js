import { areAnswersExpired, buildReportPrefill } from '../answers';

const QUESTIONS = [
  { id: 'dedicatedFryer', text: 'Friggitrice?', reportField: 'dedicatedFryer' },
  { id: 'cleanUtensils', text: 'Utensili?', reportField: 'crossContactControls' },
  { id: 'pastaWater', text: 'Acqua pulita?', translation: 'Fresh water?', reportField: null },
  { id: 'custom', text: 'Any beer?', translation: null, reportField: null },
];
const HOUR_MS = 60 * 60 * 1000;

const buildPrefill = (answers) =>
  buildReportPrefill(QUESTIONS, answers, (question, answer) => `${question} ${answer}`);

test.each(['yes', 'no', 'unsure'])('the answer %s fills only its own report field', (answer) => {
  expect(buildPrefill({ cleanUtensils: answer })).toEqual({ crossContactControls: answer });
});

test('an answer to a question that is no longer shown fills nothing', () => {
  expect(buildPrefill({ separatePrep: 'yes' })).toEqual({});
});

test("answers without a report field become a comment in the user's language", () => {
  expect(buildPrefill({ pastaWater: 'no', custom: 'yes' })).toEqual({
    comment: 'Fresh water? no\nAny beer? yes',
  });
});

test.each([
  [23, false],
  [25, true],
])('after %i hours, areAnswersExpired returns %s', (hourCount, expected) => {
  expect(areAnswersExpired(Date.now() - hourCount * HOUR_MS)).toBe(expected);
});
