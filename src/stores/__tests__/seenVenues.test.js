import { detectChange, toSnapshot } from '../seenVenues';

const NO_OPTIONS = { kind: 'no_gf_options', yesCount: 0, noCount: 1 };
const buildReaction = (lastVisitDate) => ({ kind: 'significant_reaction', lastVisitDate });
const buildVenue = (cautions, guidance = 'well_prepared') => ({ guidance, cautions });

test('reports the previous level when the level has changed', () => {
  const change = detectChange(buildVenue([], 'higher_risk'), toSnapshot(buildVenue([])));

  expect(change).toEqual({ previousGuidance: 'well_prepared', hasNewCaution: false });
});

test.each([
  ['a first caution', [], [NO_OPTIONS]],
  ['a later reaction', [buildReaction('2026-01-05')], [buildReaction('2026-02-01')]],
])('reports %s as a new caution', (_name, seenCautions, cautions) => {
  const change = detectChange(buildVenue(cautions), toSnapshot(buildVenue(seenCautions)));

  expect(change).toEqual({ previousGuidance: null, hasNewCaution: true });
});

test.each([
  ['a caution that was already seen', [NO_OPTIONS], [{ ...NO_OPTIONS, noCount: 2 }]],
  ['a caution that has gone', [NO_OPTIONS], []],
])('reports no change for %s', (_name, seenCautions, cautions) => {
  expect(detectChange(buildVenue(cautions), toSnapshot(buildVenue(seenCautions)))).toBeNull();
});
