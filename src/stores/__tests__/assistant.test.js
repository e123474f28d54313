import { MAX_DRAFT_COUNT, selectDraft, useAssistantStore } from '../assistant';

const { updateDraft } = useAssistantStore.getState();
const getDraft = (venueId) => selectDraft(useAssistantStore.getState(), venueId);

test('a change keeps the other fields of the draft', () => {
  updateDraft('venue-1', { topics: ['sauces'] });
  updateDraft('venue-1', { language: 'fi' });

  expect(getDraft('venue-1')).toMatchObject({ topics: ['sauces'], language: 'fi' });
});

test("a change does not reach another venue's draft", () => {
  updateDraft('venue-1', { answers: { dedicatedFryer: 'yes' } });

  expect(getDraft('venue-2').answers).toEqual({});
});

test('the least recently changed draft is evicted beyond MAX_DRAFT_COUNT', () => {
  for (let index = 0; index <= MAX_DRAFT_COUNT; index += 1) {
    updateDraft(`venue-${index}`, { language: 'fi' });
  }

  expect([getDraft('venue-0').language, getDraft('venue-1').language]).toEqual([null, 'fi']);
});
