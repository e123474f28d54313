const { readdirSync } = require('node:fs');
const path = require('node:path');

const { createInstance } = require('i18next');

const { ROOT_DIRECTORY } = require('../../../scripts/processes');

/** Returns the app's `t` for `language`, so that one script can drive the app in any language. */
function createTranslator(language) {
  const directory = path.join(ROOT_DIRECTORY, 'src/i18n/locales', language);
  const translation = Object.fromEntries(
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => [path.parse(fileName).name, require(path.join(directory, fileName))]),
  );
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return instance.t;
}

module.exports = { createTranslator };
