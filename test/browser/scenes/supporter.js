const { callApi, createAccount } = require('../support/api');
const { failRequests } = require('../support/app');
const { openSavedTab, storeLists } = require('../support/lists');

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Opens the offer at the sixth list. `scenario` is one of those in dev/fakeBilling.js. */
async function openOffer(openApp, { scenario = 'purchased', account } = {}) {
  account ??= await createAccount();
  const names = ['Rome', 'Oslo', 'Riga', 'Bern', 'Lyon'];
  await storeLists(account, { lists: names.map((name) => ({ name })) });
  const beforeLoad = (page) =>
    page.addInitScript(
      (value) => globalThis.localStorage.setItem('dev:billingScenario', value),
      scenario,
    );
  const app = await openApp({ account, position: null, beforeLoad });
  await openSavedTab(app);
  await app.page.getByText('Lyon').waitFor();
  await pressButton(app.page, app.t('saved.newList'));
  return app;
}

function createPurchaseScene(scenario) {
  return {
    name: scenario,
    async show(openApp) {
      const { page, t } = await openOffer(openApp, { scenario });
      await pressButton(page, t('supporter.subscribe'));
    },
  };
}

module.exports = [
  { name: 'offer', isMain: true, show: openOffer },
  ...['purchased', 'cancelled', 'pending', 'failed'].map(createPurchaseScene),
  { name: 'unavailable', show: (openApp) => openOffer(openApp, { scenario: 'unavailable' }) },
  {
    name: 'unverified',
    async show(openApp) {
      const { page, t } = await openOffer(openApp);
      await failRequests(page, /^\/billing/);
      await pressButton(page, t('supporter.subscribe'));
    },
  },
  {
    name: 'lapsed',
    async show(openApp) {
      const account = await createAccount();
      const body = { store: 'app_store', receipt: `fake:expired:${account.user.id}` };
      await callApi('POST', '/billing/verify', { account, body });
      await openOffer(openApp, { account });
    },
  },
];
