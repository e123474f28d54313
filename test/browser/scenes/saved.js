const { createAccount, findDemoVenue } = require('../support/api');
const { failRequests, setOffline, stallRequests } = require('../support/app');
const { getListCard, openSavedTab, storeLists, waitForStoredVenue } = require('../support/lists');
const { waitForMap } = require('../support/map');

const TRIP_NAME = 'Helsinki in May';
const FREE_LIST_NAMES = ['Places to try', 'Near the office', 'Bakeries', 'Brunch', 'Rome'];
const LONG_LIST_NAME = 'Birthday dinners with the entire family';
const LONG_VENUE_NAME = 'Grandmother Aurora’s Buckwheat Blini and Cloudberry Tea Room';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const findDemoVenues = (...names) => Promise.all(names.map(findDemoVenue));

async function createAccountWithLists({ isSupporter = false } = {}) {
  const account = await createAccount({ isSupporter });
  const [bakery, pizzeria, noodleBar, kitchen, sushiBar, teaRoom] = await findDemoVenues(
    'Tattari Bakehouse',
    'Forno Verde',
    'Lantern Noodle Bar',
    'Kuusama Kitchen',
    'Paper Crane Sushi',
    LONG_VENUE_NAME,
  );
  const withIcon = (icon) => (isSupporter ? icon : null);
  await storeLists(account, {
    favourites: [bakery, pizzeria, kitchen],
    lists: [
      { name: 'Places to try', icon: withIcon('flag-outline'), venues: [pizzeria, sushiBar] },
      {
        name: TRIP_NAME,
        icon: withIcon('bag-suitcase-outline'),
        venues: [bakery, kitchen, noodleBar, pizzeria],
      },
      { name: LONG_LIST_NAME, icon: withIcon('cupcake'), venues: [teaRoom] },
    ],
  });
  return { account, bakery, kitchen };
}

/** Makes `venue` look as if its level had been higher when the user last opened it. */
function storeEarlierLevel(page, account, venue) {
  const snapshots = { [venue.id]: { guidance: 'well_prepared', cautions: [] } };
  return page.addInitScript(
    ([key, value]) => globalThis.localStorage.setItem(key, value),
    [`crumbwise:v1:account:${account.user.id}:seenVenues`, JSON.stringify({ snapshots })],
  );
}

async function openFilledTab(openApp, options) {
  const { account, bakery, kitchen } = await createAccountWithLists(options);
  const beforeLoad = (page) => storeEarlierLevel(page, account, kitchen);
  const app = await openApp({ account, position: null, beforeLoad });
  await openSavedTab(app);
  await waitForStoredVenue(app.page, bakery);
  return app;
}

async function openList(openApp, name) {
  const app = await openFilledTab(openApp);
  await getListCard(app.page, name).click();
  return app;
}

async function openTab(openApp, options) {
  const app = await openApp({ position: null, account: await createAccount(), ...options });
  await openSavedTab(app);
  return app;
}

async function openListWithFault(openApp, injectFault) {
  const { account } = await createAccountWithLists();
  const beforeLoad = (page) => injectFault(page, /^\/venues\/lookup/);
  const { page } = await openTab(openApp, { account, beforeLoad });
  await getListCard(page, TRIP_NAME).click();
}

/** Creates a list that the server refuses, because another device has reached the free limit. */
async function openTabWithDeferredList(openApp) {
  const account = await createAccount();
  const app = await openTab(openApp, { account });
  const { page, t } = app;
  await pressButton(page, t('saved.empty.action'));
  await storeLists(account, { lists: FREE_LIST_NAMES.map((name) => ({ name })) });
  await page.getByRole('textbox').fill(TRIP_NAME);
  await pressButton(page, t('saved.editor.create'));
  await page.getByText(t('saved.onlyOnThisPhone')).scrollIntoViewIfNeeded();
  return app;
}

function rejectCacheWrites(page) {
  return page.addInitScript(() => {
    const { prototype } = globalThis.Storage;
    const { setItem } = prototype;
    prototype.setItem = function (key, value) {
      if (key.includes(':cache:')) throw new Error('Storage quota exceeded');
      setItem.call(this, key, value);
    };
  });
}

module.exports = [
  { name: 'lists', isMain: true, show: openFilledTab },
  {
    name: 'supporter-offline',
    async show(openApp) {
      const { page, t } = await openFilledTab(openApp, { isSupporter: true });
      await page.getByRole('switch').click();
      await page.getByText(t('saved.keepOffline.ready')).waitFor();
      await setOffline(page, true);
      await page.getByRole('heading', { name: t('saved.title') }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'storage-full',
    async show(openApp) {
      const { account } = await createAccountWithLists({ isSupporter: true });
      const { page, t } = await openTab(openApp, { account, beforeLoad: rejectCacheWrites });
      await page.getByRole('switch').click();
      await page.getByText(t('saved.storageFull.message')).waitFor();
      await page.mouse.wheel(0, 1000);
    },
  },
  { name: 'only-on-this-phone', show: openTabWithDeferredList },
  { name: 'signed-out', show: (openApp) => openTab(openApp, { account: undefined }) },
  { name: 'empty', show: openTab },
  {
    name: 'loading',
    show: (openApp) => openTab(openApp, { beforeLoad: (page) => stallRequests(page, /^\/lists/) }),
  },
  {
    name: 'error',
    show: (openApp) => openTab(openApp, { beforeLoad: (page) => failRequests(page, /^\/lists/) }),
  },
  {
    name: 'new-list',
    isMain: true,
    async show(openApp) {
      const { page, t } = await openTab(openApp);
      await pressButton(page, t('saved.newList'));
      await page.getByRole('textbox').fill('Rome in May');
    },
  },
  { name: 'list', isMain: true, show: (openApp) => openList(openApp, TRIP_NAME) },
  {
    name: 'list-offline-long-names',
    async show(openApp) {
      const { page } = await openList(openApp, LONG_LIST_NAME);
      await setOffline(page, true);
    },
  },
  {
    name: 'list-undo',
    async show(openApp) {
      const { page, t } = await openList(openApp, TRIP_NAME);
      await pressButton(page, t('saved.list.removeLabel', { name: 'Tattari Bakehouse' }));
    },
  },
  {
    name: 'list-delete',
    async show(openApp) {
      const { page, t } = await openList(openApp, TRIP_NAME);
      await pressButton(page, t('saved.list.delete'));
    },
  },
  {
    name: 'list-empty',
    async show(openApp) {
      const { page, t } = await openTab(openApp);
      await getListCard(page, t('saved.favourites')).click();
    },
  },
  {
    name: 'list-only-on-this-phone',
    async show(openApp) {
      const { page } = await openTabWithDeferredList(openApp);
      await getListCard(page, TRIP_NAME).click();
    },
  },
  {
    name: 'list-deleted-elsewhere',
    async show(openApp) {
      const { account } = await createAccountWithLists();
      const { page, t } = await openTab(openApp, { account });
      await getListCard(page, TRIP_NAME).waitFor();
      await storeLists(account, {});
      await getListCard(page, TRIP_NAME).click();
      await page.getByText(t('saved.list.goneTitle')).waitFor();
    },
  },
  { name: 'list-loading', show: (openApp) => openListWithFault(openApp, stallRequests) },
  { name: 'list-error', show: (openApp) => openListWithFault(openApp, failRequests) },
  {
    name: 'list-map',
    async show(openApp) {
      const { page, t } = await openList(openApp, TRIP_NAME);
      await pressButton(page, t('saved.list.showOnMap'));
      await waitForMap(page);
    },
  },
  {
    name: 'add-to-list',
    async show(openApp) {
      const { account, bakery } = await createAccountWithLists({ isSupporter: true });
      const { page, t } = await openApp({ account, position: null, path: `/venues/${bakery.id}` });
      await pressButton(page, t('saved.addToList'));
      await page.getByRole('checkbox', { name: TRIP_NAME }).waitFor();
    },
  },
  {
    name: 'list-map-offline',
    async show(openApp) {
      const { page, t } = await openList(openApp, TRIP_NAME);
      await pressButton(page, t('saved.list.showOnMap'));
      await waitForMap(page);
      await setOffline(page, true);
    },
  },
];
