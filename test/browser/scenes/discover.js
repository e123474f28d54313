const { createAccount, createEmptyPosition, createReport, createVenue } = require('../support/api');
const { failRequests, setOffline, stallRequests } = require('../support/app');
const { waitForMap } = require('../support/map');

const LONG_NAME =
  'The Extraordinarily Long-Named Buckwheat Pancake and Sourdough Emporium of the Old Harbour';

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

async function drag(page, from, to) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 8 });
  await page.mouse.up();
}

async function openDiscover(openApp, options) {
  const app = await openApp(options);
  await waitForMap(app.page);
  return app;
}

async function searchFor(openApp, query, options) {
  const { page, t } = await openApp(options);
  await pressButton(page, t('discover.search.label'));
  await page.getByRole('textbox').fill(query);
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  return { page, t };
}

async function openSuggestions(openApp, options) {
  const { page, t } = await openApp(options);
  await pressButton(page, t('discover.suggestions.title'));
  await page.getByText(t('discover.suggestions.subtitle')).waitFor();
  return { page, t };
}

async function createVenuesAtOnePosition(names) {
  const account = await createAccount();
  const position = createEmptyPosition();
  for (const name of names) {
    const venue = await createVenue(account, { name, ...position });
    await createReport(account, venue, { dedicatedFryer: 'no', reaction: 'significant' });
  }
  return position;
}

module.exports = [
  { name: 'map', isMain: true, show: openDiscover },
  {
    name: 'list',
    isMain: true,
    async show(openApp) {
      const { page, t } = await openDiscover(openApp);
      await page.getByRole('radio', { name: t('discover.list.listView') }).click();
    },
  },
  {
    name: 'collapsed',
    async show(openApp) {
      const { page } = await openDiscover(openApp);
      await drag(page, [195, 466], [195, 700]);
    },
  },
  {
    name: 'overlapping-pins',
    async show(openApp) {
      const position = await createVenuesAtOnePosition([LONG_NAME, 'Outback Grill']);
      const { page, t } = await openDiscover(openApp, { position });
      await page.mouse.click(195, 246);
      await page.getByText(t('discover.map.overlappingPins', { count: 2 })).waitFor();
    },
  },
  {
    name: 'search-this-area',
    async show(openApp) {
      const { page, t } = await openDiscover(openApp);
      await drag(page, [300, 300], [220, 340]);
      await page.getByRole('button', { name: t('discover.map.searchArea') }).waitFor();
    },
  },
  {
    name: 'loading',
    async show(openApp) {
      const { page } = await openApp({ beforeLoad: (page) => stallRequests(page, /^\/venues/) });
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'error',
    show: (openApp) =>
      openDiscover(openApp, { beforeLoad: (page) => failRequests(page, /^\/venues/) }),
  },
  {
    name: 'offline',
    async show(openApp) {
      const { page } = await openDiscover(openApp);
      await setOffline(page, true);
      await page.reload();
      await waitForMap(page);
    },
  },
  {
    name: 'no-venues',
    isMain: true,
    show: (openApp) => openDiscover(openApp, { position: { lat: 51.8985, lng: -8.4756 } }),
  },
  {
    name: 'filtered-out',
    async show(openApp) {
      const position = await createVenuesAtOnePosition(['Outback Grill']);
      const { page, t } = await openDiscover(openApp, { position });
      await page.getByRole('checkbox', { name: t('discover.filters.openNow') }).click();
      await page.getByText(t('discover.empty.filteredTitle')).waitFor();
    },
  },
  { name: 'location-off', show: (openApp) => openDiscover(openApp, { position: null }) },
  {
    name: 'long-names',
    async show(openApp) {
      await openDiscover(openApp, { position: await createVenuesAtOnePosition([LONG_NAME]) });
    },
  },
  {
    name: 'place-picker',
    async show(openApp) {
      const { page, t } = await openApp({ position: null });
      await pressButton(page, t('discover.empty.choosePlace'));
      await page.getByRole('textbox').fill('75011');
      await page.getByRole('button', { name: /Paris/ }).waitFor();
    },
  },
  { name: 'search-start', show: (openApp) => searchFor(openApp, '') },
  { name: 'search-results', isMain: true, show: (openApp) => searchFor(openApp, 'forno') },
  { name: 'search-cuisine', show: (openApp) => searchFor(openApp, 'pizza') },
  { name: 'search-no-results', show: (openApp) => searchFor(openApp, 'zzqqzz') },
  {
    name: 'search-error',
    show: (openApp) =>
      searchFor(openApp, 'forno', { beforeLoad: (page) => failRequests(page, /venues|geo/) }),
  },
  {
    name: 'search-recent',
    async show(openApp) {
      const { page, t } = await searchFor(openApp, '00100');
      await pressButton(page, /Helsinki/);
      await pressButton(page, t('discover.search.label'));
    },
  },
  {
    name: 'filters',
    isMain: true,
    async show(openApp) {
      const { page, t } = await openApp();
      await pressButton(page, t('discover.filters.title'));
      await page.getByRole('switch', { name: t('discover.filters.openNow') }).click();
    },
  },
  {
    name: 'filters-end',
    async show(openApp) {
      const { page, t } = await openApp();
      await pressButton(page, t('discover.filters.title'));
      await page.getByRole('checkbox', { name: t('guidance.meal.lunch') }).click();
      await page.getByRole('checkbox', { name: t('guidance.cuisine.vietnamese') }).click();
    },
  },
  {
    name: 'suggestions',
    isMain: true,
    async show(openApp) {
      const { page } = await openSuggestions(openApp);
      await page.getByRole('progressbar').waitFor({ state: 'detached' });
      await waitForMap(page);
    },
  },
  {
    name: 'suggestions-empty',
    async show(openApp) {
      const { page, t } = await openSuggestions(openApp, { position: createEmptyPosition() });
      await page.getByText(t('discover.suggestions.emptyTitle')).waitFor();
    },
  },
  {
    name: 'suggestions-error',
    show: (openApp) =>
      openSuggestions(openApp, { beforeLoad: (page) => failRequests(page, /suggestions/) }),
  },
  {
    name: 'pins-error',
    async show(openApp) {
      const { page, t } = await openApp({
        beforeLoad: (page) => failRequests(page, /^\/venues\/pins$/),
      });
      await page.getByRole('button', { name: t('discover.map.retryPins') }).waitFor();
    },
  },
  {
    name: 'suggestions-loading',
    show: (openApp) =>
      openSuggestions(openApp, { beforeLoad: (page) => stallRequests(page, /suggestions/) }),
  },
  {
    name: 'suggestions-offline',
    async show(openApp) {
      const { page } = await openSuggestions(openApp);
      await page.getByRole('progressbar').waitFor({ state: 'detached' });
      await setOffline(page, true);
    },
  },
  { name: 'suggestions-no-place', show: (openApp) => openSuggestions(openApp, { position: null }) },
  {
    name: 'search-loading',
    async show(openApp) {
      const { page } = await searchFor(openApp, '');
      await stallRequests(page, /venues|geo/);
      await page.getByRole('textbox').fill('forno');
    },
  },
  {
    name: 'search-offline',
    async show(openApp) {
      const { page } = await searchFor(openApp, '');
      await page.getByText('Forno Verde').waitFor({ state: 'attached' });
      await setOffline(page, true);
      await page.getByRole('textbox').fill('forno');
      await page.getByRole('button', { name: /Forno Verde/ }).waitFor();
    },
  },
];
