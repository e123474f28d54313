const { failRequests } = require('../support/app');

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function showPurposeCard(openApp) {
  const app = await openApp({ isOnboarded: false, position: null });
  await app.page.getByRole('button', { name: app.t('onboarding.next') }).waitFor();
  return app;
}

async function showDisclaimerCard(openApp) {
  const { page, t } = await showPurposeCard(openApp);
  await clickButton(page, t('onboarding.next'));
  return { page, t };
}

async function showLocationCard(openApp) {
  const { page, t } = await showDisclaimerCard(openApp);
  await page.getByRole('checkbox').click();
  await clickButton(page, t('onboarding.next'));
  return { page, t };
}

async function showPlaceEntry(openApp) {
  const { page, t } = await showLocationCard(openApp);
  await clickButton(page, t('onboarding.location.enterPlace'));
  return { page, t };
}

module.exports = [
  { name: 'purpose', isMain: true, show: showPurposeCard },
  { name: 'disclaimer', isMain: true, show: showDisclaimerCard },
  {
    name: 'disclaimer-required',
    async show(openApp) {
      const { page, t } = await showDisclaimerCard(openApp);
      await clickButton(page, t('onboarding.next'));
    },
  },
  { name: 'location', isMain: true, show: showLocationCard },
  {
    name: 'place',
    async show(openApp) {
      const { page, t } = await showPlaceEntry(openApp);
      await page.getByLabel(t('discover.places.label')).fill('00100');
      await page.getByText('00100 Helsinki').waitFor();
    },
  },
  {
    name: 'place-error',
    async show(openApp) {
      const { page, t } = await showPlaceEntry(openApp);
      await failRequests(page, /^\/geo\/search/);
      await page.getByLabel(t('discover.places.label')).fill('00100');
      await page.getByText(t('common.retry'), { exact: true }).waitFor();
    },
  },
  {
    name: 'language',
    isMain: true,
    async show(openApp) {
      const { page, t } = await showPurposeCard(openApp);
      await clickButton(page, t('common.language.title'));
    },
  },
];
