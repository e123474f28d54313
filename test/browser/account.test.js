const assert = require('node:assert/strict');
const { test } = require('node:test');

const { callApi, createAccount, createEmail, readCode } = require('./support/api');
const { setUpBrowser } = require('./support/setUpBrowser');

const openApp = setUpBrowser();

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('the disclaimer acknowledged in onboarding reaches the account at sign-in', async () => {
  const { page } = await openApp({ isOnboarded: false });
  const email = createEmail();
  await clickButton(page, 'Next');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await clickButton(page, 'Next');
  await clickButton(page, 'Use my location');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, 'Sign in');
  await page.getByLabel('Email address').fill(` ${email.toUpperCase()} `);
  await clickButton(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(readCode(email));
  await clickButton(page, 'Skip for now');

  const token = await page.evaluate(() => localStorage.getItem('session-token'));
  const user = await callApi('GET', '/me', { account: { token } });
  assert.equal(user.authId, email);
  assert.notEqual(user.disclaimerAcceptedAt, null);
});

test('deleting the account ends its session and clears the device', async () => {
  const account = await createAccount({ displayName: 'Ana' });
  const { page } = await openApp({ account });
  await page.getByRole('tab', { name: 'Profile' }).click();

  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete for good');

  await page.getByText('Your account has been deleted.').waitFor();
  await assert.rejects(callApi('GET', '/me', { account }), /401/);
  const storage = await page.evaluate(() => JSON.stringify(localStorage));
  assert.doesNotMatch(storage, new RegExp(`${account.user.id}|${account.token}`));
});
