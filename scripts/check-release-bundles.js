/** Exports the iOS and Android release bundles, and fails on development code or excess size. */
const fs = require('node:fs');
const path = require('node:path');

const { ROOT_DIRECTORY, exitWithMessage, runExpo } = require('./processes');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/release');
const PLATFORMS = ['ios', 'android'];
const MAX_MEGABYTES = 4.5;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test)\/|\/__tests__\/|\/react-native-web\//;

function checkBundle(platform) {
  const [mapPath] = fs.globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.js.map`);
  const { sections } = JSON.parse(fs.readFileSync(mapPath, 'utf8'));
  const sources = sections.flatMap((section) => section.map.sources);
  // Guards the pattern below against a change in how source maps spell paths.
  if (!sources.includes('/src/App.js')) exitWithMessage(`${mapPath} does not list /src/App.js.`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    exitWithMessage(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  }
  const megabytes = fs.statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  if (megabytes > MAX_MEGABYTES) {
    exitWithMessage(`The ${platform} bundle is ${megabytes} MB; the limit is ${MAX_MEGABYTES} MB.`);
  }
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, with no development code`);
}

runExpo(
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  { env: { API_URL: process.env.API_URL ?? 'https://api.crumbwise.example' } },
);
PLATFORMS.forEach(checkBundle);
