const { callApi, createAccount } = require('../support/api');
const { failRequests, stallRequests } = require('../support/app');

const LONG_NAME = 'Maximiliane Featherstonehaugh-Villanueva';
const BLOCKS_PATH = /^\/me\/blocks/;

/** Opens the Profile tab, then presses the button labelled by each of `buttonKeys`. */
async function showProfile(openApp, options, ...buttonKeys) {
  const { page, t } = await openApp(options);
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  for (const key of buttonKeys) {
    await page.getByRole('button', { name: t(key), exact: true }).click();
  }
  return { page, t };
}

const createGuestScene = (name, ...buttonKeys) => ({
  name,
  show: (openApp) => showProfile(openApp, {}, ...buttonKeys),
});

const createAccountScene = (name, accountOptions, ...buttonKeys) => ({
  name,
  show: async (openApp) =>
    showProfile(openApp, { account: await createAccount(accountOptions) }, ...buttonKeys),
});

async function showBlockedContributors(openApp, options) {
  const account = options.account ?? (await createAccount());
  return showProfile(openApp, { ...options, account }, 'profile.blocked.title');
}

module.exports = [
  { ...createGuestScene('guest'), isMain: true },
  { ...createAccountScene('signed-in', { displayName: 'Ana' }), isMain: true },
  createAccountScene('moderator-long-name', {
    displayName: LONG_NAME,
    isModerator: true,
    isSupporter: true,
  }),
  createAccountScene('display-name', { displayName: 'Ana' }, 'profile.editName'),
  createAccountScene('sign-out', {}, 'profile.signOut.action'),
  {
    ...createAccountScene('delete-account', { isSupporter: true }, 'profile.deleteAccount.action'),
    isMain: true,
  },
  createGuestScene('add-menu', 'common.addMenu.open'),
  createGuestScene('guidance', 'profile.guidance.title'),
  createGuestScene('about', 'profile.about.title'),
  createGuestScene('credits', 'profile.about.title', 'profile.credits.title'),
  {
    name: 'blocked',
    async show(openApp) {
      const account = await createAccount();
      for (const displayName of ['Sam', LONG_NAME, undefined]) {
        const { user } = await createAccount({ displayName });
        await callApi('PUT', `/me/blocks/${user.id}`, { account });
      }
      const { page } = await showBlockedContributors(openApp, { account });
      await page.getByText(LONG_NAME).waitFor();
    },
  },
  {
    name: 'blocked-empty',
    async show(openApp) {
      const { page, t } = await showBlockedContributors(openApp, {});
      await page.getByText(t('profile.blocked.emptyTitle')).waitFor();
    },
  },
  {
    name: 'blocked-loading',
    show: (openApp) =>
      showBlockedContributors(openApp, { beforeLoad: (page) => stallRequests(page, BLOCKS_PATH) }),
  },
  {
    name: 'blocked-error',
    async show(openApp) {
      const beforeLoad = (page) => failRequests(page, BLOCKS_PATH);
      const { page, t } = await showBlockedContributors(openApp, { beforeLoad });
      await page.getByText(t('common.loadFailed')).waitFor();
    },
  },
];
