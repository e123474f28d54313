const { randomUUID } = require('node:crypto');

const { createAccount, createReport, createVenue } = require('../support/api');
const { failRequests, setOffline } = require('../support/app');
const { openSavedTab } = require('../support/lists');

const LONG_NAME = 'The Extraordinarily Long-Named Buckwheat Pancake Emporium of the Old Harbour';

function buildSubmission(type, venueName, payload, queuedVenueKey = null) {
  return { key: randomUUID(), type, payload, venueName, queuedVenueKey, refusal: null };
}

/** Returns a report and a venue that the server refuses as duplicates, and a report that waits. */
async function createDuplicates(account, venueName) {
  const venue = await createVenue(account, { name: 'Trattoria Lontana' });
  const { visitDate, mealType } = await createReport(account, venue);
  const { name, category, lat, lng } = await createVenue(account, { name: venueName });
  const newVenue = buildSubmission('venue', name, { name, category, lat, lng });
  return [
    buildSubmission('report', venue.name, { venueId: venue.id, visitDate, mealType }),
    newVenue,
    buildSubmission('report', name, { visitDate, mealType }, newVenue.key),
  ];
}

async function startWithQueue(openApp, { venueName = 'Harbour Kiosk', isServerDown, hasDeepLink }) {
  const account = await createAccount();
  const submissions = await createDuplicates(account, venueName);
  async function beforeLoad(page) {
    if (isServerDown) await failRequests(page, /^\/(reports|venues)$/);
    await page.addInitScript(
      ([key, value]) => globalThis.localStorage.setItem(key, value),
      [`crumbwise:v1:account:${account.user.id}:queue`, JSON.stringify({ submissions })],
    );
  }
  const path = hasDeepLink ? `/venues/${submissions[0].payload.venueId}` : '/';
  return openApp({ account, position: null, path, beforeLoad });
}

async function openWaitingQueue(openApp, options) {
  const app = await startWithQueue(openApp, { isServerDown: true, ...options });
  await openSavedTab(app);
  await app.page.getByText(app.t('queue.queuedCount', { count: 3 })).click();
  return app;
}

function pressDiscard({ page, t }, name) {
  return page
    .getByRole('button', { name: t('queue.discard.label', { name }) })
    .first()
    .click();
}

module.exports = [
  { name: 'waiting', isMain: true, show: openWaitingQueue },
  {
    name: 'offline-long-names',
    async show(openApp) {
      const { page } = await openWaitingQueue(openApp, { venueName: LONG_NAME });
      await setOffline(page, true);
    },
  },
  {
    name: 'refused',
    async show(openApp) {
      const app = await startWithQueue(openApp, {});
      await openSavedTab(app);
      await app.page.getByText(app.t('queue.refusedCount', { count: 2 })).click();
      await app.page
        .getByText(app.t('queue.refusedToast', { count: 2 }))
        .waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'discard',
    show: async (openApp) => pressDiscard(await openWaitingQueue(openApp), 'Harbour Kiosk'),
  },
  {
    name: 'empty',
    async show(openApp) {
      const app = await openWaitingQueue(openApp);
      for (const name of ['Harbour Kiosk', 'Trattoria Lontana']) {
        await pressDiscard(app, name);
        await app.page.getByRole('button', { name: app.t('queue.discard.confirm') }).click();
      }
    },
  },
  {
    name: 'on-venue',
    async show(openApp) {
      const { page, t } = await startWithQueue(openApp, { isServerDown: true, hasDeepLink: true });
      await page.getByText(t('queue.notice.message')).waitFor();
    },
  },
];
