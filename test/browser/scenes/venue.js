const { randomUUID } = require('node:crypto');

const {
  callApi,
  createAccount,
  createReport,
  createVenue,
  findDemoVenue,
} = require('../support/api');
const { answerRequests, failRequests, setOffline, stallRequests } = require('../support/app');
const { closeVenue, flagReportThreeTimes, openFromProfile } = require('../support/contributions');

const LONG_NAME = 'Grandmother Aurora’s Buckwheat Blini and Cloudberry Tea Room';
const VENUE_PATH = /^\/venues\/[0-9a-f-]{36}/;
const REPORTS_PATH = /\/reports$/;

async function openVenue(openApp, venue, options) {
  const { page, t } = await openApp({ path: `/venues/${venue.id}`, ...options });
  await page.getByRole('button', { name: t('venue.why.title') }).waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  return { page, t };
}

async function openDemoVenue(openApp, name, options) {
  return openVenue(openApp, await findDemoVenue(name), options);
}

/** Returns a scene that opens a demo venue and then runs `interact`. */
function buildDemoScene(name, venueName, interact = () => {}) {
  return { name, show: async (openApp) => interact(await openDemoVenue(openApp, venueName)) };
}

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

const openExplanation = ({ page, t }) =>
  page.getByRole('button', { name: t('venue.why.title') }).click();

async function openReportOptions(openApp) {
  const { page, t } = await openDemoVenue(openApp, 'Forno Verde', {
    account: await createAccount(),
  });
  await page
    .getByRole('button', { name: t('guidance.report.actions') })
    .first()
    .click();
  return { page, t };
}

async function openMyReports(openApp, account, options) {
  const app = await openApp({ account, ...options });
  await openFromProfile(app, app.t('venue.mine.title'));
  return app;
}

async function openFilledMyReports(openApp) {
  const account = await createAccount();
  const answers = { dedicatedFryer: 'yes', separatePrep: 'no', staffKnowledge: 3 };
  const comment = 'The chef came out to explain which dishes share the grill.';
  await createReport(account, await createVenue(account, { name: 'Juniper Table' }), {
    ...answers,
    comment,
  });
  await flagReportThreeTimes(
    await createReport(account, await createVenue(account, { name: LONG_NAME }), {
      reaction: 'mild',
    }),
  );
  const { page, t } = await openMyReports(openApp, account);
  await page.getByText(comment).waitFor();
  return { page, t };
}

async function openAllReports(openApp, options) {
  const { page, t } = await openDemoVenue(openApp, 'Kaneli Corner', options);
  await page.getByRole('button', { name: t('venue.reports.seeAll') }).click();
  return { page, t };
}

module.exports = [
  { ...buildDemoScene('detail', 'Forno Verde'), isMain: true },
  buildDemoScene('detail-dedicated-with-reaction', 'Sorghum Social'),
  buildDemoScene('detail-higher-risk', 'The Copper Puffin'),
  buildDemoScene('detail-under-review', 'Za’atar Window'),
  buildDemoScene('detail-no-reports', 'Paper Crane Sushi'),
  { ...buildDemoScene('detail-long-name', LONG_NAME), isMain: true },
  buildDemoScene('detail-reports', 'Lantern Noodle Bar', ({ page, t }) =>
    scrollToHeading(page, t('venue.reports.recent')),
  ),
  buildDemoScene('detail-hours', 'Blue Heron Pho', ({ page, t }) =>
    scrollToHeading(page, t('venue.facts.title')),
  ),
  { ...buildDemoScene('why-this-level', 'Lantern Noodle Bar', openExplanation), isMain: true },
  buildDemoScene('why-dedicated', 'Sorghum Social', openExplanation),
  { name: 'all-reports', show: openAllReports },
  {
    name: 'all-reports-offline',
    async show(openApp) {
      await setOffline((await openAllReports(openApp)).page, true);
    },
  },
  {
    name: 'detail-reports-error',
    async show(openApp) {
      const { page, t } = await openDemoVenue(openApp, 'Paper Crane Sushi', {
        beforeLoad: (newPage) => failRequests(newPage, REPORTS_PATH),
      });
      await scrollToHeading(page, t('venue.reports.recent'));
    },
  },
  buildDemoScene('detail-offline', 'Forno Verde', ({ page }) => setOffline(page, true)),
  {
    name: 'detail-listed-on-openstreetmap',
    async show(openApp) {
      const venue = await callApi('GET', `/venues/${(await findDemoVenue('Quiet Kettle')).id}`);
      const json = { ...venue, createdBy: 'openstreetmap' };
      await openVenue(openApp, venue, {
        beforeLoad: (page) => answerRequests(page, new RegExp(`${venue.id}$`), json),
      });
    },
  },
  {
    name: 'detail-closed',
    async show(openApp) {
      const venue = await createVenue(await createAccount(), { name: 'Juniper Table' });
      await closeVenue(venue);
      await openVenue(openApp, venue, { position: null });
    },
  },
  {
    name: 'detail-loading',
    async show(openApp) {
      const { page } = await openApp({
        path: `/venues/${randomUUID()}`,
        position: null,
        beforeLoad: (newPage) => stallRequests(newPage, VENUE_PATH),
      });
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'detail-error',
    async show(openApp) {
      const { page, t } = await openApp({
        path: `/venues/${randomUUID()}`,
        beforeLoad: (newPage) => failRequests(newPage, VENUE_PATH),
      });
      await page.getByRole('button', { name: t('common.retry') }).waitFor();
    },
  },
  {
    name: 'detail-not-found',
    async show(openApp) {
      const { page, t } = await openApp({ path: `/venues/${randomUUID()}` });
      await page.getByText(t('venue.notFound.title')).waitFor();
    },
  },
  { name: 'report-options', show: openReportOptions },
  {
    name: 'report-flag',
    async show(openApp) {
      const { page, t } = await openReportOptions(openApp);
      await page.getByRole('button', { name: t('venue.options.flag') }).click();
      await page.getByRole('radio', { name: t('venue.flag.reason.spam') }).click();
    },
  },
  {
    name: 'report-block',
    async show(openApp) {
      const { page, t } = await openReportOptions(openApp);
      await page.getByRole('button', { name: t('venue.options.block') }).click();
    },
  },
  { name: 'my-reports', show: openFilledMyReports },
  {
    name: 'my-reports-delete',
    async show(openApp) {
      const { page, t } = await openFilledMyReports(openApp);
      await page
        .getByRole('button', { name: t('guidance.report.actions') })
        .first()
        .click();
      await page.getByRole('button', { name: t('venue.options.delete') }).click();
    },
  },
  {
    name: 'my-reports-empty',
    async show(openApp) {
      const { page, t } = await openMyReports(openApp, await createAccount());
      await page.getByText(t('venue.mine.emptyTitle')).waitFor();
    },
  },
  {
    name: 'my-reports-loading',
    show: async (openApp) =>
      openMyReports(openApp, await createAccount(), {
        beforeLoad: (page) => stallRequests(page, REPORTS_PATH),
      }),
  },
  {
    name: 'my-reports-error',
    async show(openApp) {
      const { page, t } = await openMyReports(openApp, await createAccount(), {
        beforeLoad: (newPage) => failRequests(newPage, REPORTS_PATH),
      });
      await page.getByRole('button', { name: t('common.retry') }).waitFor();
    },
  },
  {
    name: 'my-reports-offline',
    async show(openApp) {
      await setOffline((await openFilledMyReports(openApp)).page, true);
    },
  },
];
