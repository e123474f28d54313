const { existsSync } = require('node:fs');
const path = require('node:path');

const { chromium } = require('playwright-core');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

function launchChromium() {
  // The map needs WebGL, which a machine without a GPU renders in software.
  return chromium.launch({ executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] });
}

module.exports = { findChromium, launchChromium };
