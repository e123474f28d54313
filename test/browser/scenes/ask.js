const { failRequests, setOffline, stallRequests } = require('../support/app');
const { createDisputedPizzeria } = require('../support/pizzeria');

const LONG_NAME = 'Antica Trattoria e Pizzeria dei Quattro Fratelli al Vecchio Mulino sul Fiume';

async function openAskVenue(openApp, { name, beforeLoad } = {}) {
  const venue = await createDisputedPizzeria(name);
  const { page, t } = await openApp({ path: `/venues/${venue.id}`, beforeLoad });
  await page.getByRole('button', { name: t('venue.ask') }).click();
  await page.getByRole('checkbox', { name: t('ask.topic.fryers') }).click();
  return { page, t };
}

async function openLoadedAskVenue(openApp, options) {
  const { page, t } = await openAskVenue(openApp, options);
  await page.getByText(t('ask.reason.disputed.dedicatedFryer')).waitFor();
  return { page, t };
}

async function openAskTab(openApp) {
  const { page, t } = await openApp();
  await page.getByRole('tab', { name: t('common.tabs.Ask') }).click();
  return { page, t };
}

function openLanguagePicker({ page, t }) {
  const name = t('ask.staffLanguage.change', { language: '' }).trim();
  return page.getByRole('button', { name }).last().click();
}

async function openDiningCard(openApp, language) {
  const { page, t } = await openAskTab(openApp);
  await openLanguagePicker({ page, t });
  await page.getByRole('radio', { name: t(`ask.language.${language}`) }).click();
  await page.getByRole('button', { name: t('ask.card.title') }).click();
  return { page, t };
}

module.exports = [
  { name: 'venue', isMain: true, show: openLoadedAskVenue },
  {
    name: 'venue-long-name-own-question',
    async show(openApp) {
      const { page, t } = await openLoadedAskVenue(openApp, { name: LONG_NAME });
      await page.getByRole('checkbox', { name: t('ask.topic.custom') }).click();
      await page.getByLabel(t('ask.custom.label')).fill('Avete birra senza glutine?');
    },
  },
  {
    name: 'venue-loading',
    show: (openApp) =>
      openAskVenue(openApp, { beforeLoad: (page) => stallRequests(page, /^\/assist/) }),
  },
  {
    name: 'venue-error',
    async show(openApp) {
      const beforeLoad = (page) => failRequests(page, /^\/assist/);
      const { page, t } = await openAskVenue(openApp, { beforeLoad });
      await page.getByText(t('ask.fallback.failed')).waitFor();
    },
  },
  {
    name: 'venue-offline',
    async show(openApp) {
      const { page, t } = await openLoadedAskVenue(openApp);
      await setOffline(page, true);
      await page.getByRole('checkbox', { name: t('ask.topic.sauces') }).click();
      await page.getByText(t('ask.fallback.title')).waitFor();
    },
  },
  {
    name: 'venue-message',
    async show(openApp) {
      const { page, t } = await openLoadedAskVenue(openApp);
      await page.getByRole('checkbox', { name: t('ask.topic.prep_areas') }).click();
      await page.getByRole('radio', { name: t('ask.format.message') }).click();
    },
  },
  {
    name: 'venue-answers',
    isMain: true,
    async show(openApp) {
      const { page, t } = await openLoadedAskVenue(openApp);
      await page.getByRole('button', { name: t('ask.answers.start') }).click();
      await page
        .getByRole('radio', { name: t('guidance.answer.yes') })
        .first()
        .click();
    },
  },
  { name: 'tab', isMain: true, show: openAskTab },
  {
    name: 'tab-empty',
    async show(openApp) {
      const { page, t } = await openAskTab(openApp);
      await page.getByRole('checkbox', { name: t('ask.topic.prep_areas') }).click();
    },
  },
  { name: 'languages', show: async (openApp) => openLanguagePicker(await openAskTab(openApp)) },
  { name: 'card', isMain: true, show: (openApp) => openDiningCard(openApp, 'it') },
  { name: 'card-arabic', show: (openApp) => openDiningCard(openApp, 'ar') },
  {
    name: 'card-japanese-child',
    async show(openApp) {
      const { page, t } = await openDiningCard(openApp, 'ja');
      await page.getByRole('radio', { name: t('ask.card.variant.child') }).click();
    },
  },
];
