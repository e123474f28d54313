/** Opens the browser preview as a phone-sized device with its own storage. */
const { DEMO_POSITION } = require('./api');
const { API_URL, PREVIEW_URL } = require('./environment');
const { createTranslator } = require('./translator');

const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 30_000;
// A page that `setOffline` served has no loopback address, so it needs local network access.
const PERMISSIONS = ['clipboard-read', 'clipboard-write', 'local-network-access'];

function buildStorageState({ account, fontScale, isOnboarded, language }) {
  const settings = {
    languagePreference: language,
    hasCompletedOnboarding: isOnboarded,
    disclaimerAcceptedAt: isOnboarded ? new Date().toISOString() : null,
  };
  const values = {
    settings: JSON.stringify({ state: settings, version: 1 }),
    'font-scale': String(fontScale),
    ...(account && {
      'session-token': account.token,
      'crumbwise:v1:user': JSON.stringify(account.user),
    }),
  };
  const localStorage = Object.entries(values).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

/**
 * @param {object} [options]
 * @param {object} [options.account] From `createAccount`; a guest if omitted.
 * @param {{lat: number, lng: number} | null} [options.position] null denies the permission.
 * @param {number} [options.fontScale] The system text size, such as 2 for 200%.
 * @param {string} [options.path] A deep link's path, such as `/venues/ID`.
 * @param {(page: import('playwright-core').Page) => Promise<void>} [options.beforeLoad]
 */
async function openApp(browser, options = {}) {
  const { account, position = DEMO_POSITION, path = '/', isOnboarded = true, beforeLoad } = options;
  const {
    language = 'en',
    viewport = PHONE_VIEWPORT,
    deviceScaleFactor = 1,
    fontScale = 1,
    reducedMotion,
  } = options;
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor,
    reducedMotion,
    hasTouch: true,
    isMobile: fontScale !== 1,
    locale: 'en-IE',
    permissions: position ? [...PERMISSIONS, 'geolocation'] : PERMISSIONS,
    geolocation: position ? { latitude: position.lat, longitude: position.lng } : undefined,
    storageState: buildStorageState({ account, fontScale, isOnboarded, language }),
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();

  const problems = [];
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== 'localhost') {
      problems.push(`Request to another host: ${request.url()}`);
    }
  });

  await beforeLoad?.(page);
  await page.goto(PREVIEW_URL + path);
  return { page, problems, t: createTranslator(language) };
}

/** Switches airplane mode. The app's own files stay available, as on a phone, so reload works. */
async function setOffline(page, isOffline) {
  const context = page.context();
  await context.unroute(`${PREVIEW_URL}/**`);
  if (isOffline) {
    await context.route(`${PREVIEW_URL}/**`, async (route) => {
      const response = await fetch(route.request().url());
      const body = Buffer.from(await response.arrayBuffer());
      await route.fulfill({ body, contentType: response.headers.get('content-type') });
    });
  }
  await context.setOffline(isOffline);
}

/** Leaves API requests whose path matches `pathPattern` unanswered, to hold a loading state. */
function stallRequests(page, pathPattern) {
  return page.route(createApiMatcher(pathPattern), () => {});
}

/** Answers API requests whose path matches `pathPattern` with `json`. */
function answerRequests(page, pathPattern, json, status = 200) {
  return page.route(createApiMatcher(pathPattern), (route) =>
    route.fulfill({ status, headers: { 'Access-Control-Allow-Origin': '*' }, json }),
  );
}

/** Answers API requests whose path matches `pathPattern` with a 500. */
function failRequests(page, pathPattern) {
  const error = { code: 'internal_error', message: 'Something went wrong on our side.' };
  return answerRequests(page, pathPattern, error, 500);
}

function createApiMatcher(pathPattern) {
  return (url) => url.origin === API_URL && pathPattern.test(url.pathname);
}

module.exports = { answerRequests, failRequests, openApp, setOffline, stallRequests };
