import { getName, registerLocale } from 'i18n-iso-countries';
import ar from 'i18n-iso-countries/langs/ar.json';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';

// Hermes has no Intl.DisplayNames.
[ar, de, en, es, fr, it].forEach((locale) => registerLocale(locale));

export function getCountryName(countryCode, language) {
  return getName(countryCode, language, { select: 'alias' }) ?? countryCode;
}
