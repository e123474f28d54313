const assert = require('node:assert/strict');
const { test } = require('node:test');

const { callApi, createAccount, createReport, createVenue } = require('./support/api');
const { setOffline } = require('./support/app');
const { getListCard, openSavedTab, storeLists, waitForStoredVenue } = require('./support/lists');
const { setUpBrowser } = require('./support/setUpBrowser');

const FREE_LIST_NAMES = ['Rome', 'Oslo', 'Lyon', 'Cork', 'Porto'];

const openApp = setUpBrowser();

async function openSavedTabAtListLimit(account) {
  const app = await openApp({ account });
  await openSavedTab(app);
  await app.page.getByText('5 of 5 lists').waitFor();
  return app.page;
}

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();

function waitForListWrite(page) {
  return page.waitForResponse((response) => response.request().method() === 'PUT' && response.ok());
}

async function fetchListNames(account) {
  const { items } = await callApi('GET', '/lists', { account });
  return items.map(({ name }) => name);
}

test('acceptance check 6: a sixth list shows the Supporter offer, and venue details stay visible', async () => {
  const account = await createAccount();
  const venue = await createVenue(account, { name: 'Trattoria Aperta' });
  const answers = { dedicatedFryer: 'yes', separatePrep: 'yes', crossContactControls: 'yes' };
  await createReport(await createAccount(), venue, { ...answers, comment: 'They changed gloves.' });
  await storeLists(account, { lists: FREE_LIST_NAMES.map((name) => ({ name, venues: [venue] })) });
  const page = await openSavedTabAtListLimit(account);

  await page.getByRole('button', { name: 'New list' }).click();
  await page.getByRole('heading', { name: 'Room for every list' }).waitFor();
  await page.getByRole('button', { name: 'Subscribe' }).waitFor();

  await page.getByRole('button', { name: 'Close' }).click();
  await getListCard(page, 'Rome').click();
  await getVisibleText(page, venue.name).click();
  await page.getByRole('heading', { name: 'Well Prepared' }).waitFor();
  await getVisibleText(page, '1 yes · 0 no').waitFor();
  await getVisibleText(page, 'They changed gloves.').waitFor();
});

test('acceptance check 8: a saved list opens in airplane mode, and a queued report is sent later', async () => {
  const account = await createAccount();
  const venue = await createVenue(account, { name: 'Trattoria Lontana' });
  await storeLists(account, { lists: [{ name: 'Rome', venues: [venue] }] });
  const app = await openApp({ account });
  const { page } = app;
  await waitForStoredVenue(page, venue);

  await setOffline(page, true);
  await page.reload();
  await openSavedTab(app);
  await getListCard(page, 'Rome').click();
  await getVisibleText(page, venue.name).waitFor();
  await getVisibleText(page, /^Last updated/).waitFor();
  await getVisibleText(page, venue.name).click();
  await page.getByRole('button', { name: 'Directions' }).waitFor();
  await getVisibleText(page, /^Last updated/).waitFor();

  await page.getByRole('button', { name: 'Add experience' }).click();
  await page.getByRole('radio', { name: 'Lunch' }).click();
  await page.getByRole('button', { name: 'Share experience' }).click();
  await getVisibleText(page, 'Your experience is queued').waitFor();
  assert.equal((await callApi('GET', `/venues/${venue.id}`)).reportCount, 0);

  await setOffline(page, false);
  await getVisibleText(page, 'Your queued contribution has been sent').waitFor();
  assert.equal((await callApi('GET', `/venues/${venue.id}`)).reportCount, 1);
});

test('Keep offline is on after subscribing from its switch', async () => {
  const account = await createAccount();
  await storeLists(account, { favourites: [await createVenue(account)] });
  const app = await openApp({ account, position: null });
  const { page } = app;
  await openSavedTab(app);

  await page.getByRole('switch', { name: 'Keep offline' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByText('Saved venues and their reports are on this phone').waitFor();
  assert.ok(await page.getByRole('switch', { name: 'Keep offline' }).isChecked());
});

test('acceptance check 11: a list dragged to the top stays there after a restart', async () => {
  const account = await createAccount();
  const lists = await storeLists(account, { lists: [{ name: 'Rome' }, { name: 'Oslo' }] });
  const app = await openApp({ account });
  const { page } = app;
  await openSavedTab(app);

  const handle = page.getByTestId(`drag-handle-${lists[2].id}`);
  await handle.hover();
  const { x } = await handle.boundingBox();
  const { y: topY } = await getListCard(page, 'Favourites').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, topY, { steps: 30 });
  await Promise.all([waitForListWrite(page), page.mouse.up()]);

  await page.reload();
  await openSavedTab(app);
  await getListCard(page, 'Oslo').waitFor();
  const labels = await page
    .getByRole('button', { name: /, 0 venues$/ })
    .evaluateAll((cards) => cards.map((card) => card.ariaLabel.split(',')[0]));
  assert.deepEqual(labels, ['Oslo', 'Favourites', 'Rome']);
  assert.deepEqual(await fetchListNames(account), labels);
});

test('a list created offline joins one created on another device', async () => {
  const account = await createAccount();
  const app = await openApp({ account });
  const { page } = app;
  await openSavedTab(app);
  await getListCard(page, 'Favourites').waitFor();

  await setOffline(page, true);
  await page.getByRole('button', { name: 'New list' }).click();
  await page.getByRole('textbox', { name: 'List name' }).fill('From the phone');
  await page.getByRole('button', { name: 'Create list' }).click();
  await getListCard(page, 'From the phone').waitFor();
  await storeLists(account, { lists: [{ name: 'From the tablet' }] });
  await Promise.all([waitForListWrite(page), setOffline(page, false)]);

  const expectedNames = ['Favourites', 'From the tablet', 'From the phone'];
  assert.deepEqual(await fetchListNames(account), expectedNames);
});

test('subscribing at the offer allows a sixth list', async () => {
  const account = await createAccount();
  await storeLists(account, { lists: FREE_LIST_NAMES.map((name) => ({ name })) });
  const page = await openSavedTabAtListLimit(account);

  await page.getByRole('button', { name: 'New list' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'New list' }).click();
  await page.getByRole('textbox', { name: 'List name' }).fill('Sixth');
  const createButton = page.getByRole('button', { name: 'Create list' });
  await Promise.all([waitForListWrite(page), createButton.click()]);

  assert.equal((await fetchListNames(account)).at(-1), 'Sixth');
});
