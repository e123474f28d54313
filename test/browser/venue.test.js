const assert = require('node:assert/strict');
const { test } = require('node:test');

const {
  callApi,
  createAccount,
  createEmail,
  createEmptyPosition,
  createReport,
  createVenue,
  readCode,
} = require('./support/api');
const {
  clickButton,
  clickRadio,
  fillReportForm,
  flagReport,
  openFromAddMenu,
  openFromProfile,
} = require('./support/contributions');
const { waitForMap } = require('./support/map');
const { setUpBrowser } = require('./support/setUpBrowser');

const ALL_PRACTICES_YES = {
  dedicatedFryer: 'yes',
  separatePrep: 'yes',
  crossContactControls: 'yes',
  menuAccurate: 'yes',
  gfOptions: 'yes',
};
// Kamppi, outside the area of the demo venues.
const MAP_POINT_AREA = { lat: 60.165, lng: 24.93 };

const MAX_SCROLL_STEPS = 100;
const SCROLL_INTERVAL_MS = 200;

const openApp = setUpBrowser();

const waitForHeading = (page, name) => page.getByRole('heading', { name, exact: true }).waitFor();

async function openReportForm(venue, account) {
  const app = await openApp({ account, path: `/venues/${venue.id}`, position: null });
  await clickButton(app.page, 'Add experience');
  return app;
}

async function signInThroughForm(page) {
  const email = createEmail();
  await page.getByLabel('Email address').fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(readCode(email));
}

/** Adds the nearest bundled map point that is not a venue yet, from the open Add Venue screen. */
async function addMapPoint(page) {
  await page.getByText('Places © OpenStreetMap contributors').waitFor();
  const points = page.getByRole('button').filter({ hasText: /\d k?m/, hasNotText: 'Already on' });
  await points.first().click();
  await clickButton(page, 'Add venue');
  await waitForHeading(page, 'Not enough information');
}

/** Scrolls a virtualised list, which mounts only the rows near the viewport. */
async function scrollUntilVisible(page, locator) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  for (let step = 0; step < MAX_SCROLL_STEPS && !(await locator.isVisible()); step += 1) {
    await page.mouse.wheel(0, height / 2);
    await page.waitForTimeout(SCROLL_INTERVAL_MS);
  }
  await locator.waitFor();
}

async function shareExperience(app, answers) {
  await fillReportForm(app, answers);
  await clickButton(app.page, 'Share experience');
}

test('a new diner onboards, finds Helsinki by postal code, signs in, adds a map point and changes its guidance', async () => {
  const app = await openApp({ isOnboarded: false, position: null });
  const { page } = app;
  await clickButton(page, 'Next');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await clickButton(page, 'Next');
  await clickButton(page, 'Enter a place instead');
  await page.getByLabel('Town or postcode').fill('00100');
  const tileResponse = page.waitForResponse(
    (response) => /\.pbf/.test(response.url()) && response.status() === 200,
  );
  await page.getByRole('button', { name: /00100 Helsinki/ }).click();
  await tileResponse;
  await waitForMap(page);

  await openFromAddMenu(app, 'venue');
  await signInThroughForm(page);
  await addMapPoint(page);
  await clickButton(page, 'Add experience');
  await shareExperience(app, { dedicatedFryer: 'no', separatePrep: 'yes', menuAccurate: 'yes' });

  await waitForHeading(page, 'Some Safeguards');
});

test('acceptance check 2: a map point with one all-yes report is Well Prepared, with limited information', async () => {
  const app = await openApp({ account: await createAccount(), position: MAP_POINT_AREA });
  await openFromAddMenu(app, 'venue');
  await addMapPoint(app.page);

  await clickButton(app.page, 'Add experience');
  await shareExperience(app, { fullyGfVenue: 'no', ...ALL_PRACTICES_YES });

  await waitForHeading(app.page, 'Well Prepared');
  await app.page.getByText('Limited information · 1 report').waitFor();
});

test('acceptance check 3: a second diner who says the whole venue is gluten-free makes it dedicated', async () => {
  const firstAccount = await createAccount();
  const venue = await createVenue(firstAccount);
  await createReport(firstAccount, venue, { fullyGfVenue: 'yes' });
  const app = await openReportForm(venue, await createAccount());

  await shareExperience(app, { fullyGfVenue: 'yes' });

  await waitForHeading(app.page, 'Dedicated Gluten-Free');
});

test('acceptance check 4: a guest who taps Add experience signs in and arrives at the form', async () => {
  const { page } = await openReportForm(await createVenue(await createAccount()));

  await signInThroughForm(page);

  await waitForHeading(page, 'How did it go?');
});

test('acceptance check 5: a visit date of tomorrow and a comment of 1,001 characters are rejected', async () => {
  const account = await createAccount();
  const venue = await createVenue(account);
  const app = await openReportForm(venue, account);
  const { page } = app;
  const tomorrow = new Date();
  tomorrow.setDate(tomorrow.getDate() + 1);

  await clickRadio(page, 'Pick a date');
  await page.locator('input[type="date"]').fill(tomorrow.toLocaleDateString('sv'));
  await clickButton(page, 'Done');
  await page.getByLabel('Anything else to know?').fill('a'.repeat(1001));
  await shareExperience(app);

  await page.getByText('Your visit can’t be later than today.').waitFor();
  await page.getByText('Keep this to 1,000 characters or fewer.').waitFor();
  assert.equal((await callApi('GET', `/venues/${venue.id}`)).reportCount, 0);
});

test('acceptance check 7: the third flag removes a report from the venue and queues it for moderation', async () => {
  const author = await createAccount();
  const venue = await createVenue(author);
  const comment = `Cheap watches from ${author.user.id}`;
  const report = await createReport(author, venue, { comment });
  await flagReport(await createAccount(), report);
  await flagReport(await createAccount(), report);
  const account = await createAccount({ isModerator: true });
  const app = await openApp({ account, path: `/venues/${venue.id}`, position: null });
  const { page } = app;
  await page.getByText('Limited information · 1 report').waitFor();

  await clickButton(page, 'Options for this report');
  await clickButton(page, 'Flag for a moderator');
  await clickRadio(page, 'Spam');
  await clickButton(page, 'Send flag');

  await page.getByText(comment).waitFor({ state: 'detached' });
  await page.getByText('No information · No reports').waitFor();
  await clickButton(page, 'Back');
  await openFromProfile(app, 'Moderation queue');
  await scrollUntilVisible(page, page.getByText(comment));
});

test('an open venue shows another diner’s report without a reload', async () => {
  const account = await createAccount();
  const venue = await createVenue(account);
  let subscription;
  const beforeLoad = (page) => {
    subscription = page
      .waitForEvent('websocket', (socket) => socket.url().includes('socket.io'))
      .then((socket) =>
        socket.waitForEvent('framesent', ({ payload }) => payload.includes(venue.id)),
      );
  };
  const { page } = await openApp({ path: `/venues/${venue.id}`, position: null, beforeLoad });
  await subscription;

  await createReport(account, venue, ALL_PRACTICES_YES);

  await waitForHeading(page, 'Well Prepared');
});

test('the server evaluates the hours that the editor produces', async () => {
  const app = await openApp({ account: await createAccount(), position: createEmptyPosition() });
  const { page } = app;
  await openFromAddMenu(app, 'venue');
  await clickButton(page, 'Enter details myself');
  await page.getByLabel('Name', { exact: true }).fill('Juniper Table');
  await clickRadio(page, 'Café');
  await clickButton(page, 'Drop a pin on the map');
  await clickButton(page, 'Use this spot');

  await clickButton(page, 'Add opening hours');
  await clickButton(page, 'Closes at 17:00');
  await page.locator('input[type="time"]').fill('02:00');
  await clickButton(page, 'Done');
  await clickButton(page, 'Add venue');

  await page.getByText(/^Friday0?9:00 – 0?2:00$/).waitFor();
  await page.getByText(/^SundayClosed$/).waitFor();
});
