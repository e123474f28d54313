const { randomUUID } = require('node:crypto');

const { callApi } = require('./api');

/** Stores the account's Favourites and custom lists, and returns the server's lists. */
async function storeLists(account, { favourites = [], lists = [] }) {
  const toIds = (venues) => venues.map(({ id }) => id);
  const { revision, items } = await callApi('GET', '/lists', { account });
  const [{ id, name, kind }] = items;
  const customLists = lists.map(({ venues = [], ...fields }) => ({
    id: randomUUID(),
    kind: 'custom',
    icon: null,
    venueIds: toIds(venues),
    ...fields,
  }));
  const body = {
    baseRevision: revision,
    items: [{ id, name, kind, icon: null, venueIds: toIds(favourites) }, ...customLists],
  };
  return (await callApi('PUT', '/lists', { account, body })).items;
}

function openSavedTab({ page, t }) {
  return page.getByRole('tab', { name: t('common.tabs.Saved') }).click();
}

function getListCard(page, name) {
  return page.getByRole('button', { name: `${name}, ` });
}

/** Waits until the app has written the venue to its persisted cache. */
function waitForStoredVenue(page, venue) {
  return page.waitForFunction(
    (key) => globalThis.localStorage.getItem(key)?.includes('tallies'),
    `crumbwise:v1:cache:["venue","${venue.id}"]`,
  );
}

module.exports = { getListCard, openSavedTab, storeLists, waitForStoredVenue };
