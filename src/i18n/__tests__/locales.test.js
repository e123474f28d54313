import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as translations from '../locales';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const KEY_PATTERN = `(?:${Object.keys(translations.en).join('|')})\\.[^'"\`\\s][^'"\`]*`;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function readSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.includes('__tests__'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
}

/** Returns a pattern for each key that `source` names. An interpolation matches one key segment. */
function findKeyPatterns(source) {
  // Comments and interpolations go first, because both can contain quotes.
  const text = source.replace(/\/\*[^]*?\*\/|^\s*\/\/.*/gm, '').replace(/\$\{[^{}`]*\}/g, '*');
  return [...text.matchAll(new RegExp(`['"\`](${KEY_PATTERN})['"\`]`, 'g'))].map(
    ([, key]) => new RegExp(`^${key.replaceAll('.', '\\.').replaceAll('*', '[^.]+')}$`),
  );
}

const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX_PATTERN, '');

/** Returns the interpolations and tags of a message. A plural form may spell out its count. */
function listPlaceholders(key, message) {
  const placeholders = message.match(/\{\{\s*\w+|<\/?\w+\s*\/?>/g) ?? [];
  const isOptional = (placeholder) => placeholder === '{{count' && /_(zero|one|two)$/.test(key);
  return [...new Set(placeholders)].filter((placeholder) => !isOptional(placeholder)).sort();
}

const englishMessages = new Map(flattenMessages(translations.en));
const englishKeys = [...new Set([...englishMessages.keys()].map(removePluralSuffix))];

describe('the source', () => {
  const keyPatterns = findKeyPatterns(readSource());

  test('names no missing key', () => {
    const isMissing = (pattern) => !englishKeys.some((key) => pattern.test(key));

    expect(keyPatterns.filter(isMissing)).toEqual([]);
  });

  test('leaves no key unused', () => {
    const isUnused = (key) => !keyPatterns.some((pattern) => pattern.test(key));

    expect(englishKeys.filter(isUnused)).toEqual([]);
  });
});

test('exports every locale directory', () => {
  const entries = readdirSync(path.join(__dirname, '../locales'), { withFileTypes: true });
  const directoryNames = entries.filter((entry) => entry.isDirectory()).map(({ name }) => name);

  expect(Object.keys(translations).sort()).toEqual(directoryNames.sort());
});

describe.each(Object.entries(translations))('the locale %s', (language, translation) => {
  const messages = new Map(flattenMessages(translation));

  test('has exactly the English keys, in each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = englishKeys.flatMap((key) =>
      englishMessages.has(key) ? [key] : pluralCategories.map((category) => `${key}_${category}`),
    );

    expect([...messages.keys()].sort()).toEqual(expectedKeys.sort());
  });

  test('has the placeholders of the English messages', () => {
    const mismatchedKeys = [...messages.keys()].filter((key) => {
      const englishMessage = englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
      const expected = listPlaceholders(key, englishMessage ?? '');
      return String(listPlaceholders(key, messages.get(key))) !== String(expected);
    });

    expect(mismatchedKeys).toEqual([]);
  });
});
