// The server reads the same files, so both sides always use the same wording.
import languages from '../../server/crumbwise/phrases/languages.json';
import ar from '../../server/crumbwise/phrases/locales/ar.json';
import de from '../../server/crumbwise/phrases/locales/de.json';
import el from '../../server/crumbwise/phrases/locales/el.json';
import en from '../../server/crumbwise/phrases/locales/en.json';
import es from '../../server/crumbwise/phrases/locales/es.json';
import fi from '../../server/crumbwise/phrases/locales/fi.json';
import fr from '../../server/crumbwise/phrases/locales/fr.json';
import it from '../../server/crumbwise/phrases/locales/it.json';
import ja from '../../server/crumbwise/phrases/locales/ja.json';
import nl from '../../server/crumbwise/phrases/locales/nl.json';
import pt from '../../server/crumbwise/phrases/locales/pt.json';
import zh from '../../server/crumbwise/phrases/locales/zh.json';
import questionTemplates from '../../server/crumbwise/phrases/questions.json';

const DEFAULT_LANGUAGE = 'en';

/** Indexed by language code, section and key. */
export const PHRASES = { ar, de, el, en, es, fi, fr, it, ja, nl, pt, zh };

/** Each language's own name, countries and local hidden sources of gluten, by code. */
export const LANGUAGES = languages;

export const QUESTION_TEMPLATES = questionTemplates;

/** Returns the language of an ISO 3166-1 `countryCode`, or English if it has no phrases. */
export function getCountryLanguage(countryCode) {
  const isSpokenInCountry = (language) => LANGUAGES[language].countryCodes.includes(countryCode);
  return Object.keys(LANGUAGES).find(isSpokenInCountry) ?? DEFAULT_LANGUAGE;
}
