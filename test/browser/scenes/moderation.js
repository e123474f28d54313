const { callApi, createAccount, createReport, createVenue } = require('../support/api');
const { answerRequests, failRequests, stallRequests } = require('../support/app');
const {
  clickRadio,
  createCorrection,
  flagReportThreeTimes,
  openFromProfile,
} = require('../support/contributions');

async function createFlaggedReport() {
  const author = await createAccount({ displayName: 'Watch Deals' });
  const venue = await createVenue(author, { name: 'Juniper Table', address: '12 Station Road' });
  const report = await createReport(author, venue, {
    comment: 'Cheap watches, ask me for a discount code.',
  });
  await flagReportThreeTimes(report);
  return report;
}

async function openQueue(openApp, queue, options) {
  const app = await openApp({ account: await createAccount({ isModerator: true }), ...options });
  await openFromProfile(app, app.t('moderation.title'));
  await clickRadio(app.page, app.t(`moderation.queue.${queue}`));
  await app.page.getByRole('progressbar').waitFor({ state: 'hidden' });
  return app;
}

async function openCorrections(openApp) {
  const account = await createAccount();
  const venue = await createVenue(account, {
    name: 'Juniper Table',
    openingHours: 'Mo-Fr 09:00-17:00',
  });
  const duplicate = await createVenue(account, {
    name: 'Katajapöytä',
    lat: venue.lat + 0.0002,
    lng: venue.lng,
  });
  const changes = { name: 'The Juniper Table', openingHours: 'Tu-Sa 11:00-22:00' };
  await createCorrection(account, venue, {
    kind: 'wrong_details',
    changes,
    note: 'New hours are on the door.',
  });
  await createCorrection(account, duplicate, { kind: 'duplicate', duplicateOfId: venue.id });
  return openQueue(openApp, 'corrections');
}

module.exports = [
  {
    name: 'flagged',
    isMain: true,
    async show(openApp) {
      await createFlaggedReport();
      await openQueue(openApp, 'flagged');
    },
  },
  {
    name: 'suspend',
    async show(openApp) {
      await createFlaggedReport();
      const { page, t } = await openQueue(openApp, 'flagged');
      await page
        .getByRole('button', { name: t('moderation.suspend.action') })
        .first()
        .click();
    },
  },
  {
    name: 'hidden',
    async show(openApp) {
      const account = await createAccount({ isModerator: true, displayName: 'Robin' });
      await callApi('POST', `/moderation/${(await createFlaggedReport()).id}/hide`, { account });
      await openQueue(openApp, 'hidden', { account });
    },
  },
  {
    name: 'hidden-no-match',
    async show(openApp) {
      const { page, t } = await openQueue(openApp, 'hidden');
      await page.getByLabel(t('moderation.search')).fill('zzqqzz');
      await page.getByText(t('moderation.empty.search.title')).waitFor();
    },
  },
  { name: 'corrections', show: openCorrections },
  {
    name: 'merge',
    async show(openApp) {
      const { page, t } = await openCorrections(openApp);
      await page
        .getByRole('button', { name: t('moderation.correction.duplicate.apply') })
        .first()
        .click();
    },
  },
  {
    name: 'error',
    show: (openApp) =>
      openQueue(openApp, 'flagged', { beforeLoad: (page) => failRequests(page, /^\/moderation/) }),
  },
  {
    name: 'loading',
    async show(openApp) {
      const app = await openApp({
        account: await createAccount({ isModerator: true }),
        beforeLoad: (page) => stallRequests(page, /^\/moderation/),
      });
      await openFromProfile(app, app.t('moderation.title'));
    },
  },
  {
    name: 'empty',
    show: (openApp) =>
      openQueue(openApp, 'flagged', {
        beforeLoad: (page) =>
          answerRequests(page, /^\/moderation/, { items: [], nextCursor: null }),
      }),
  },
];
