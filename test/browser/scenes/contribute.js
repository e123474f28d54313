const {
  createAccount,
  createEmptyPosition,
  createReport,
  createVenue,
  findDemoVenue,
} = require('../support/api');
const { failRequests, stallRequests } = require('../support/app');
const {
  clickButton,
  clickRadio,
  fillReportForm,
  openFromAddMenu,
} = require('../support/contributions');
const { waitForMap } = require('../support/map');

const NEARBY_POINTS_PATH = /nearby-points/;
const SEARCH_PATH = /^\/venues$/;

const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView());

async function openVenue(openApp, venue, options) {
  return openApp({ account: await createAccount(), path: `/venues/${venue.id}`, ...options });
}

async function openReportForm(openApp, { venue, ...options } = {}) {
  const app = await openVenue(openApp, venue ?? (await findDemoVenue('Forno Verde')), options);
  await clickButton(app.page, app.t('venue.addExperience'));
  return app;
}

async function openFilledReportForm(openApp, options) {
  const app = await openReportForm(openApp, options);
  await fillReportForm(app, { fullyGfVenue: 'no', dedicatedFryer: 'yes' });
  return app;
}

async function openAddMenuItem(openApp, item, options) {
  const app = await openApp({ account: await createAccount(), ...options });
  await openFromAddMenu(app, item);
  return app;
}

async function openMapPoints(openApp) {
  const app = await openAddMenuItem(openApp, 'venue');
  await app.page.getByText(app.t('contribute.points.credit')).waitFor();
  return app;
}

async function openManualForm(openApp, options) {
  const app = await openAddMenuItem(openApp, 'venue', options);
  await clickButton(app.page, app.t('contribute.points.manual'));
  return app;
}

async function openCorrection(openApp, kind) {
  const { page, t } = await openVenue(openApp, await findDemoVenue('Blue Heron Pho'));
  await clickButton(page, t('venue.facts.correct'));
  await clickRadio(page, t(`contribute.correction.kind.${kind}`));
  return { page, t };
}

module.exports = [
  {
    name: 'experience',
    isMain: true,
    async show(openApp) {
      const { page, t } = await openFilledReportForm(openApp);
      await scrollTo(
        page.getByRole('heading', { name: t('contribute.report.heading') }).locator('..'),
      );
    },
  },
  {
    name: 'experience-end',
    isMain: true,
    async show(openApp) {
      const { page, t } = await openFilledReportForm(openApp);
      await clickRadio(page, t('contribute.report.staffKnowledgeOption.medium'));
      await clickRadio(page, t('contribute.report.reactionOption.significant'));
      await page.getByLabel(t('contribute.report.items')).fill('Margherita on a buckwheat base');
      await scrollTo(page.getByLabel(t('contribute.report.comment')));
    },
  },
  {
    name: 'experience-invalid',
    async show(openApp) {
      const { page, t } = await openReportForm(openApp);
      await clickButton(page, t('contribute.report.submit'));
    },
  },
  {
    name: 'experience-server-error',
    async show(openApp) {
      const { page, t } = await openFilledReportForm(openApp, {
        beforeLoad: (newPage) => failRequests(newPage, /^\/reports$/),
      });
      await clickButton(page, t('contribute.report.submit'));
      await page.getByRole('button', { name: t('common.retry') }).waitFor();
    },
  },
  {
    name: 'experience-discard',
    async show(openApp) {
      const { page, t } = await openFilledReportForm(openApp);
      await clickButton(page, t('common.close'));
    },
  },
  {
    name: 'experience-duplicate',
    async show(openApp) {
      const account = await createAccount();
      const venue = await createVenue(account, { name: 'Juniper Table' });
      await createReport(account, venue);
      const { page, t } = await openFilledReportForm(openApp, { account, venue });
      await clickButton(page, t('contribute.report.submit'));
      await page.getByText(t('contribute.duplicateReport.title')).waitFor();
    },
  },
  {
    name: 'choose-venue',
    async show(openApp) {
      const { page } = await openAddMenuItem(openApp, 'experience');
      await page.getByRole('button', { name: 'Forno Verde', exact: true }).waitFor();
    },
  },
  { name: 'map-points', isMain: true, show: openMapPoints },
  {
    name: 'map-points-loading',
    show: (openApp) =>
      openAddMenuItem(openApp, 'venue', {
        beforeLoad: (page) => stallRequests(page, NEARBY_POINTS_PATH),
      }),
  },
  {
    name: 'map-points-error',
    show: (openApp) =>
      openAddMenuItem(openApp, 'venue', {
        beforeLoad: (page) => failRequests(page, NEARBY_POINTS_PATH),
      }),
  },
  {
    name: 'map-points-no-area',
    show: (openApp) => openAddMenuItem(openApp, 'venue', { position: null }),
  },
  {
    name: 'venue-form',
    isMain: true,
    async show(openApp) {
      const { page } = await openMapPoints(openApp);
      await page.getByRole('button').filter({ hasText: /\d\d/ }).first().click();
      await page.locator('[role="img"][aria-busy="false"]').nth(1).waitFor();
      await waitForMap(page);
    },
  },
  {
    name: 'venue-form-invalid',
    async show(openApp) {
      const { page, t } = await openManualForm(openApp);
      await clickButton(page, t('contribute.venue.submit'));
    },
  },
  {
    name: 'venue-form-hours',
    isMain: true,
    async show(openApp) {
      const { page, t } = await openManualForm(openApp);
      await clickButton(page, t('contribute.hours.add'));
      await clickButton(page, t('contribute.hours.addMore'));
      await scrollTo(page.getByText(t('contribute.hours.label'), { exact: true }));
    },
  },
  {
    name: 'venue-form-cuisines',
    async show(openApp) {
      const { page, t } = await openManualForm(openApp);
      await clickButton(page, t('contribute.venue.addCuisine'));
      await page.getByRole('checkbox', { name: t('guidance.cuisine.thai') }).click();
    },
  },
  {
    name: 'venue-form-pin',
    async show(openApp) {
      const { page, t } = await openManualForm(openApp);
      await clickButton(page, t('contribute.pin.place'));
      await waitForMap(page);
    },
  },
  {
    name: 'venue-form-duplicate',
    async show(openApp) {
      const venue = await findDemoVenue('Lantern Noodle Bar');
      const { page, t } = await openManualForm(openApp, { position: venue });
      await page.getByLabel(t('contribute.venue.name'), { exact: true }).fill(venue.name);
      await clickRadio(page, t('guidance.category.restaurant'));
      await clickButton(page, t('contribute.pin.place'));
      await clickButton(page, t('contribute.pin.confirm'));
      await clickButton(page, t('contribute.venue.submit'));
      await page.getByText(t('contribute.duplicateVenue.title')).waitFor();
    },
  },
  { name: 'correction-closed', show: (openApp) => openCorrection(openApp, 'closed') },
  { name: 'correction-duplicate', show: (openApp) => openCorrection(openApp, 'duplicate') },
  {
    name: 'correction-details',
    async show(openApp) {
      const { page } = await openCorrection(openApp, 'wrong_details');
      await waitForMap(page);
    },
  },
  {
    name: 'choose-venue-loading',
    show: (openApp) =>
      openAddMenuItem(openApp, 'experience', {
        beforeLoad: (page) => stallRequests(page, SEARCH_PATH),
      }),
  },
  {
    name: 'choose-venue-error',
    show: (openApp) =>
      openAddMenuItem(openApp, 'experience', {
        beforeLoad: (page) => failRequests(page, SEARCH_PATH),
      }),
  },
  {
    name: 'choose-venue-empty',
    show: (openApp) => openAddMenuItem(openApp, 'experience', { position: createEmptyPosition() }),
  },
  {
    name: 'map-points-empty',
    show: (openApp) => openAddMenuItem(openApp, 'venue', { position: createEmptyPosition() }),
  },
  {
    name: 'venue-form-pin-no-streets',
    async show(openApp) {
      const { page, t } = await openManualForm(openApp, { position: createEmptyPosition() });
      await clickButton(page, t('contribute.pin.place'));
      await waitForMap(page);
    },
  },
];
