// Assembles src/map/page, MapLibre GL and the label fonts into one self-contained HTML asset.
const { createHash } = require('node:crypto');
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { buildSync } = require('esbuild');

const MAP_DIRECTORY = path.join(__dirname, '..', 'src', 'map');

function bundlePageFile(fileName) {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(MAP_DIRECTORY, 'page', fileName)],
    bundle: true,
    loader: { '.ttf': 'dataurl' },
    minify: true,
    target: ['safari16', 'chrome100'],
    write: false,
  });
  return outputFiles[0].text;
}

function getHashSource(content) {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

// MapLibre builds its worker from its own source text, so it is included untransformed.
const scripts = [
  readFileSync(require.resolve('maplibre-gl/dist/maplibre-gl.js'), 'utf8'),
  bundlePageFile('index.js'),
];
const stylesheet = bundlePageFile('index.css');

// The API address is a runtime setting: the page narrows connect-src to it before any request.
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src ${scripts.map(getHashSource).join(' ')}`,
  `style-src ${getHashSource(stylesheet)}`,
  'worker-src blob:',
  'font-src data:',
  'connect-src http: https:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

writeFileSync(
  path.join(MAP_DIRECTORY, 'map-page.html'),
  `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>${stylesheet}</style>
<div id="map"></div>
${scripts.map((script) => `<script>${script}</script>`).join('\n')}
`,
);
