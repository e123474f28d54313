const assert = require('node:assert/strict');
const { test } = require('node:test');

const { callApi, createEmail, readCode } = require('./support/api');
const { setOffline, stallRequests } = require('./support/app');
const { API_URL, PREVIEW_URL } = require('./support/environment');
const { createDisputedPizzeria } = require('./support/pizzeria');
const { setUpBrowser } = require('./support/setUpBrowser');

const FRYER_QUESTION = 'Do you have a fryer used only for gluten-free food?';
const DISPUTE_BADGE = 'Diners disagree on fryers here';
const TEMPLATE_TIMEOUT_MS = 15_000;

const openApp = setUpBrowser();

async function selectFryerTopic(options) {
  const venue = await createDisputedPizzeria();
  const { page } = await openApp({ ...options, path: `/venues/${venue.id}` });
  await page.getByRole('button', { name: 'Ask venue' }).click();
  await page.getByRole('checkbox', { name: 'Fryers' }).click();
  return { page, venue };
}

async function openAskVenue() {
  const { page, venue } = await selectFryerTopic();
  await page.getByText(DISPUTE_BADGE).waitFor();
  return { page, venue };
}

test('acceptance check 9: with the assistant unreachable, the fryer topic shows template questions', async () => {
  const { page } = await selectFryerTopic({
    beforeLoad: (page) => page.route(`${API_URL}/assist`, (route) => route.abort()),
  });

  await page.getByText(FRYER_QUESTION).waitFor({ timeout: TEMPLATE_TIMEOUT_MS });
  await page.getByText('Showing questions from your phone').waitFor();
});

test('acceptance check 9: template questions show while the assistant has not responded', async () => {
  const { page } = await selectFryerTopic({
    beforeLoad: (page) => stallRequests(page, /^\/assist$/),
  });

  await page.getByText(FRYER_QUESTION).waitFor({ timeout: TEMPLATE_TIMEOUT_MS });
});

test("Copy takes the server's questions in the venue's language, disputed first", async () => {
  const { page, venue } = await openAskVenue();
  const body = { topics: ['fryers', 'prep_areas'], venueId: venue.id, format: 'message' };
  const { draftText } = await callApi('POST', '/assist', { body });

  await page.getByRole('radio', { name: 'Send a message' }).click();
  await page.getByRole('button', { name: 'Copy' }).click();
  await page.getByText('Copied').waitFor();

  assert.match(draftText, /\n1\. Avete una friggitrice/);
  assert.equal(await page.evaluate(() => navigator.clipboard.readText()), draftText);
});

test("a guest's noted answer reaches the published report across a sign-in", async () => {
  const { page, venue } = await openAskVenue();
  const email = createEmail();
  await page.getByRole('button', { name: 'Note answers' }).click();
  await page.getByLabel(FRYER_QUESTION).getByRole('radio', { name: 'Yes' }).click();
  await page.getByRole('button', { name: 'Add to report' }).click();

  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(readCode(email));
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await page.getByRole('button', { name: 'Share experience' }).click();
  await page.getByText('Your experience is shared').waitFor();

  const { items } = await callApi('GET', `/venues/${venue.id}/reports`);
  const report = items.find(({ mealType }) => mealType === 'dinner');
  assert.deepEqual([report.dedicatedFryer, report.separatePrep], ['yes', 'unsure']);
});

test('the draft and the dining card open offline after a restart', async () => {
  const { page, venue } = await openAskVenue();
  await setOffline(page, true);
  await page.goto(`${PREVIEW_URL}/venues/${venue.id}`);

  await page.getByRole('button', { name: 'Ask venue' }).click();
  await page.getByText(DISPUTE_BADGE).waitFor();
  await page.getByRole('button', { name: 'Show card' }).click();

  await page.getByRole('heading', { name: 'Ho la celiachia.' }).waitFor();
});
