/** The yes/no/unsure fields of a report, in display order, with their icons. */
export const PRACTICE_ICONS = {
  fullyGfVenue: 'storefront-outline',
  dedicatedFryer: 'pot-steam-outline',
  separatePrep: 'countertop-outline',
  crossContactControls: 'hand-wash-outline',
  menuAccurate: 'book-open-outline',
  gfOptions: 'barley-off',
};

export const PRACTICES = Object.keys(PRACTICE_ICONS);

/** The name of each `staffKnowledge` value, as used by `staffKnowledgeCounts` and the text keys. */
export const STAFF_KNOWLEDGE_NAMES = { 1: 'low', 2: 'medium', 3: 'high' };
