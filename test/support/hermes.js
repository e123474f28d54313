// Removes the Intl APIs that Node has and Hermes lacks, so that a test fails where a phone would.
// The list of those that Hermes has is from its doc/IntlAPIs.md.
const HERMES_INTL_APIS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_APIS.includes(name)) delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
