import { LANGUAGES, PHRASES } from './phrases';

export const CARD_VARIANTS = ['coeliac', 'avoid', 'child'];

/**
 * Returns the card's sentences in `textLanguage`. The hidden sources are those of the cuisine that
 * goes with `staffLanguage`, so that the user's translation lists the same foods as the card.
 */
export function buildCardText({ variant, staffLanguage, textLanguage }) {
  const { card, foods } = PHRASES[textLanguage];
  const foodList = LANGUAGES[staffLanguage].hiddenSources
    .map((food) => foods[food])
    .join(LANGUAGES[textLanguage].listSeparator);
  return {
    title: card[`${variant}Title`],
    detail: card[`${variant}Detail`],
    grains: card.grains,
    crossContact: card.crossContact,
    hiddenSources: `${card.hiddenSources}\n${foodList}`,
    thanks: card.thanks,
  };
}
