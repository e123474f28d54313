const assert = require('node:assert/strict');
const { test } = require('node:test');

const { createAccount, createEmptyPosition, createVenue } = require('./support/api');
const { setOffline } = require('./support/app');
const { waitForMap } = require('./support/map');
const { setUpBrowser } = require('./support/setUpBrowser');

const openApp = setUpBrowser();

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

test('acceptance check 1: with no venues nearby, Discover offers to add one', async () => {
  const { page } = await openApp({ position: createEmptyPosition() });

  await page.getByText('No venues here yet').waitFor();

  assert.ok(await page.getByRole('button', { name: 'Add a venue' }).isVisible());
});

test('acceptance check 10: with location denied, a postal code recentres the map', async () => {
  const { page } = await openApp({ position: null });
  await pressButton(page, 'Search for a place');
  await page.getByRole('textbox').fill('00100');
  const helsinkiStreetTile = page.waitForResponse(/\/tiles\/14\/932[67]\/474[12]\.pbf$/);

  await pressButton(page, '00100 Helsinki');

  await page.getByText('Within 5 km of 00100 Helsinki').waitFor();
  assert.ok((await helsinkiStreetTile).ok());
});

test('choosing a town without venues leaves "Add a venue" above the tab bar', async () => {
  const { page } = await openApp();
  await pressButton(page, 'Search venue, town or postcode');
  await page.getByRole('textbox').fill('Tampere');

  await pressButton(page, 'Tampere');

  await waitForMap(page);
  const button = await page.getByRole('button', { name: 'Add a venue' }).boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  assert.ok(button.y + button.height <= tabBar.y, `button.y is ${button.y}`);
});

test('a misspelt name finds the venue', async () => {
  const { page } = await openApp();
  await pressButton(page, 'Search venue, town or postcode');

  await page.getByRole('textbox').fill('TATARI bakehouse');

  await page.getByRole('heading', { name: 'Venues' }).waitFor();
  assert.ok(await page.getByRole('button', { name: /Tattari Bakehouse/ }).isVisible());
});

test('the Dedicated chip lists only dedicated venues', async () => {
  const { page } = await openApp();
  await page.getByText('Forno Verde').waitFor();

  await page.getByRole('checkbox', { name: 'Dedicated', exact: true }).click();

  await page.getByText('Forno Verde').waitFor({ state: 'detached' });
  await page.getByText('Tattari Bakehouse').waitFor();
  assert.equal(await page.getByText(/Well Prepared|Some Safeguards|Higher Risk/).count(), 0);
});

test('"Where should I eat?" puts an open venue before one with unknown hours', async () => {
  const account = await createAccount();
  const position = createEmptyPosition();
  await createVenue(account, { name: 'Near Diner', ...position });
  const further = { ...position, lat: position.lat + 0.005 };
  await createVenue(account, { name: 'Open Diner', ...further, openingHours: '24/7' });
  const { page } = await openApp({ position });

  await pressButton(page, 'Where should I eat?');

  await page.getByText('We don’t know its hours').waitFor();
  const [first, second] = await page.getByRole('button', { name: /Diner/ }).allInnerTexts();
  assert.match(first, /Open Diner/);
  assert.match(second, /Near Diner/);
});

test('the last results open offline from a position that has moved', async () => {
  const position = createEmptyPosition();
  await createVenue(await createAccount(), { name: 'Outback Grill', ...position });
  const { page } = await openApp({ position });
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Outback Grill'));
  await setOffline(page, true);
  await page.context().setGeolocation({ latitude: position.lat + 0.003, longitude: position.lng });

  await page.reload();

  await page.getByText(/Last updated today/).waitFor();
  await page.getByText('330 m').waitFor();
  assert.ok(await page.getByText('Outback Grill').isVisible());
});

test('dragging the sheet to the top opens the list view', async () => {
  const { page } = await openApp();
  const titleText = page.getByText(/^\d+\+? nearby$/);
  // `hover` waits until the sheet has stopped moving.
  await titleText.hover();
  const title = await titleText.boundingBox();

  await page.mouse.move(title.x, title.y - 10);
  await page.mouse.down();
  await page.mouse.move(title.x, 100, { steps: 8 });
  await page.mouse.up();

  await page.getByRole('radio', { name: 'List', checked: true }).waitFor();
  assert.equal(await page.getByRole('button', { name: 'Show my location' }).count(), 0);
});
