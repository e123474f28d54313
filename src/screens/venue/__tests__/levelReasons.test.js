import { buildVenue } from '../../../../test/server/fixtures';
import { i18n } from '../../../i18n';
import { getLevelReasons } from '../levelReasons';

function explainLevel({ explanation, fullyGfNoCount = 0, ...overrides }) {
  const venue = buildVenue({ guidance: 'some_safeguards', ...overrides });
  Object.assign(venue.explanation, explanation);
  venue.tallies.fullyGfVenue = { yes: 1, no: fullyGfNoCount, unsure: 0 };
  return getLevelReasons(venue, i18n.t)
    .map(({ text }) => text)
    .join('\n');
}

test.each([
  [0.7499, '74 points'],
  [0.57, '57 points'],
  [1, '100 points'],
])('shows a share of %p as %s', (weightedShare, expectedText) => {
  expect(explainLevel({ explanation: { weightedShare, scoredReportCount: 2 } })).toContain(
    expectedText,
  );
});

test('never shows a score below zero', () => {
  const text = explainLevel({ explanation: { score: -0.3, reactionCount: 2 } });

  expect(text).toBe('2 significant reactions take off 40 points, leaving 0.');
});

test('says that a reaction does not change a dedicated level', () => {
  const text = explainLevel({
    guidance: 'dedicated',
    explanation: { dedicatedContributorCount: 2, reactionCount: 1 },
  });

  expect(text).toContain('It doesn’t change this level');
});

test.each([
  [0, 'It takes a second diner to agree.'],
  [1, 'Diners disagree'],
])('explains a gluten-free claim with %d denials', (fullyGfNoCount, expectedText) => {
  expect(explainLevel({ fullyGfNoCount, explanation: { dedicatedContributorCount: 1 } })).toContain(
    expectedText,
  );
});

test('says that reports with only unsure answers are not scored', () => {
  expect(explainLevel({ guidance: 'unknown', reportCount: 2 })).toContain('2 reports were unsure');
});
