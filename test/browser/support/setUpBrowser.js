const assert = require('node:assert/strict');
const { after, afterEach, beforeEach } = require('node:test');

const { openApp } = require('./app');
const { launchChromium } = require('./chromium');

/**
 * Starts Chromium for a test file, and returns its `openApp(options)`.
 * A test fails if a page throws or requests anything from another host.
 */
function setUpBrowser() {
  let browser;
  const openedApps = [];

  // Not `before`, whose launch would outlive a file in which a name pattern matches no test.
  beforeEach(async () => {
    browser ??= await launchChromium();
  });
  afterEach(async () => {
    const problems = openedApps.splice(0).flatMap((app) => app.problems);
    await Promise.all(browser.contexts().map((context) => context.close()));
    assert.deepEqual(problems, []);
  });
  after(() => browser?.close());

  return async (options) => {
    const app = await openApp(browser, options);
    openedApps.push(app);
    return app;
  };
}

module.exports = { setUpBrowser };
