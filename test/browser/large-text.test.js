const assert = require('node:assert/strict');
const { test } = require('node:test');

const { findDemoVenue } = require('./support/api');
const { setUpBrowser } = require('./support/setUpBrowser');
const { findTextLayoutProblems } = require('./support/textLayout');

const openApp = setUpBrowser();

async function openVenue(options) {
  const venue = await findDemoVenue('Forno Verde');
  const { page, t } = await openApp({ path: `/venues/${venue.id}`, ...options });
  await page.getByRole('button', { name: t('venue.reports.seeAll') }).waitFor();
  return page;
}

async function measureTitleHeight(fontScale) {
  const page = await openVenue({ fontScale });
  const { height } = await page.getByRole('heading', { name: 'Forno Verde' }).boundingBox();
  return height;
}

test('a title doubles in height at 200%', async () => {
  assert.equal(await measureTitleHeight(2), 2 * (await measureTitleHeight(1)));
});

test('no word of a venue is cut at 200%', async () => {
  const page = await openVenue({ fontScale: 2 });

  assert.deepEqual(await findTextLayoutProblems(page), []);
});

for (const tabName of ['Discover', 'Saved', 'Ask', 'Profile']) {
  test(`no word of the ${tabName} tab is cut at 200%`, async () => {
    const { page } = await openApp({ fontScale: 2 });
    await page.getByRole('button', { name: /Forno Verde/ }).waitFor();

    await page.getByRole('tab', { name: tabName }).click();
    await page.getByRole('tab', { name: tabName, selected: true }).waitFor();

    assert.deepEqual(await findTextLayoutProblems(page), []);
  });
}
