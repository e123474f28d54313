/**
 * Writes the glyph map of the icons that the app names. The font's full map is 186 KB of JavaScript.
 * With --check, it writes nothing and fails if the map is stale.
 */
const { globSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { ROOT_DIRECTORY, exitWithMessage } = require('./processes');

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets/icon-glyphs.json');
const GLYPH_RULE_PATTERN = /\.mdi-([\w-]+)::before \{\s+content: "\\(\w+)"/g;
const STRING_LITERAL_PATTERN = /(?<=['"])[a-z0-9-]+(?=['"])/g;

/** Returns `[name, codePoint]` for every icon of the font. */
function readFontGlyphs() {
  const stylesheet = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  return [...stylesheet.matchAll(GLYPH_RULE_PATTERN)].map(([, name, hex]) => [
    name,
    Number.parseInt(hex, 16),
  ]);
}

function readStringLiterals() {
  const sources = globSync(['src/**/*.js', 'dev/*.js'], { cwd: ROOT_DIRECTORY })
    .filter((file) => !file.includes('__tests__'))
    .map((file) => readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8'));
  return new Set(sources.join('\n').match(STRING_LITERAL_PATTERN));
}

const literals = readStringLiterals();
const usedGlyphs = readFontGlyphs().filter(([name]) => literals.has(name));
const output = `${JSON.stringify(Object.fromEntries(usedGlyphs), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, output);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== output) {
  exitWithMessage(`${OUTPUT_PATH} is stale: run \`npm run generate:icons\`.`);
}
