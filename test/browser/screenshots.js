/**
 * Writes each scene of scenes/ to screenshots/, in light and dark.
 *
 * A scene is `{name, isMain?, show(openApp)}`: `show` opens the app, brings it to one state and
 * returns. A main scene is also captured at 320 x 568, with text at 200% and in Arabic.
 *
 * Arguments: [NAME_PATTERN] [--language CODE] [--font-scale NUMBER]
 */
const { readdirSync } = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { ROOT_DIRECTORY } = require('../../scripts/processes');

const { openApp } = require('./support/app');
const { launchChromium } = require('./support/chromium');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SCENES_DIRECTORY = path.join(ROOT_DIRECTORY, 'test/browser/scenes');
const ANIMATION_DURATION_MS = 700;
// Reduced motion keeps a screenshot from catching an entrance animation halfway.
const DEVICE_OPTIONS = { deviceScaleFactor: 2, reducedMotion: 'reduce' };
const SMALL_VIEWPORT = { width: 320, height: 568 };

function loadScenes(namePattern) {
  return readdirSync(SCENES_DIRECTORY)
    .flatMap((fileName) =>
      require(path.join(SCENES_DIRECTORY, fileName)).map((scene) => ({
        ...scene,
        name: `${path.parse(fileName).name}/${scene.name}`,
      })),
    )
    .filter((scene) => namePattern.test(scene.name));
}

/** A variant maps each colour scheme that it captures to its file suffix. */
function listVariants(scene, { language, 'font-scale': fontScale }) {
  if (language || fontScale) {
    const suffix = [language, fontScale && `x${fontScale}`].filter(Boolean).join('-');
    const options = { language, fontScale: fontScale && Number(fontScale) };
    return [{ options, suffixes: { light: suffix } }];
  }
  const standardVariant = { options: {}, suffixes: { light: 'light', dark: 'dark' } };
  if (!scene.isMain) return [standardVariant];
  return [
    standardVariant,
    { options: { viewport: SMALL_VIEWPORT }, suffixes: { light: 'small' } },
    { options: { fontScale: 2 }, suffixes: { light: 'large-text' } },
    { options: { language: 'ar' }, suffixes: { light: 'ar' } },
  ];
}

async function captureVariant(browser, scene, variant) {
  let app;
  await scene.show(async (options) => {
    app = await openApp(browser, { ...DEVICE_OPTIONS, ...options, ...variant.options });
    return app;
  });
  for (const [colorScheme, suffix] of Object.entries(variant.suffixes)) {
    await app.page.emulateMedia({ colorScheme });
    await app.page.waitForTimeout(ANIMATION_DURATION_MS);
    await app.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${scene.name}.${suffix}.png`) });
  }
  if (app.problems.length > 0) throw new Error(app.problems.join('\n'));
}

async function captureScenes() {
  const { values, positionals } = parseArgs({
    options: { language: { type: 'string' }, 'font-scale': { type: 'string' } },
    allowPositionals: true,
  });
  const browser = await launchChromium();
  for (const scene of loadScenes(new RegExp(positionals[0] ?? ''))) {
    for (const variant of listVariants(scene, values)) {
      const label = `${scene.name} (${Object.values(variant.suffixes).join(', ')})`;
      try {
        await captureVariant(browser, scene, variant);
        console.log(`Captured ${label}`);
      } catch (error) {
        console.error(`Failed ${label}: ${error.message}`);
        process.exitCode = 1;
      }
      await Promise.all(browser.contexts().map((context) => context.close()));
    }
  }
  await browser.close();
}

captureScenes();
