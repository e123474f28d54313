import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { DEVICE_PERSISTENCE } from './persistence';

export const MAX_DRAFT_COUNT = 50;

const NO_ANSWERS = {
  /** @type {Record<string, 'yes' | 'no' | 'unsure'>} By question id. */
  answers: {},
  /** @type {number | null} Milliseconds since the epoch. */
  answeredAt: null,
};

const EMPTY_DRAFT = {
  topics: ['prep_areas'],
  /** @type {'in_person' | 'message'} */
  format: 'in_person',
  /** @type {string | null} The staff's language, once the user has chosen one. */
  language: null,
  customText: '',
  /** @type {import('../assistant/questions').ServerResult | null} */
  serverResult: null,
  ...NO_ANSWERS,
};

/** Returns the draft of `venueId`. A null `venueId` selects the draft of the Ask tab. */
export function selectDraft(state, venueId) {
  return state.drafts.find((draft) => draft.venueId === venueId) ?? EMPTY_DRAFT;
}

/** The last draft for each venue, most recently changed first, and the dining card's variant. */
export const useAssistantStore = create(
  persist(
    (set) => ({
      drafts: [],
      cardVariant: 'coeliac',

      updateDraft: (venueId, changes) =>
        set((state) => {
          const draft = { ...selectDraft(state, venueId), ...changes, venueId };
          const otherDrafts = state.drafts.filter((other) => other.venueId !== venueId);
          return { drafts: [draft, ...otherDrafts].slice(0, MAX_DRAFT_COUNT) };
        }),
      setCardVariant: (cardVariant) => set({ cardVariant }),
    }),
    { ...DEVICE_PERSISTENCE, name: 'assistant', version: 1 },
  ),
);

/** Removes the noted answers of `venueId`. A null `venueId` selects the draft of the Ask tab. */
export function clearNotedAnswers(venueId) {
  useAssistantStore.getState().updateDraft(venueId, NO_ANSWERS);
}
