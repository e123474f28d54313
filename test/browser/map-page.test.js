/** Loads the map page from a file:// URL, as the WebView does on a phone. */
const assert = require('node:assert/strict');
const { once } = require('node:events');
const { createServer } = require('node:http');
const path = require('node:path');
const { after, afterEach, beforeEach, test } = require('node:test');
const { pathToFileURL } = require('node:url');

const { ROOT_DIRECTORY } = require('../../scripts/processes');

const { DEMO_POSITION } = require('./support/api');
const { launchChromium } = require('./support/chromium');
const { API_URL } = require('./support/environment');

const PAGE_URL = pathToFileURL(path.join(ROOT_DIRECTORY, 'src/map/map-page.html')).href;
const VIEWPORT = { width: 300, height: 300 };
const CENTER = { x: 150, y: 150 };
/** The head of a pin that stands at the centre. */
const PIN_HEAD = { x: 150, y: 130 };

const COLOR_NAMES =
  'area building caution cluster label land park position positionOutline road surface text water';
const INITIAL_STATE = {
  apiUrl: API_URL,
  appearance: {
    colorScheme: 'light',
    colors: Object.fromEntries(COLOR_NAMES.split(' ').map((name) => [name, 'gray'])),
    guidance: { unknown: { color: 'gray', icon: 'help' } },
  },
  camera: { ...DEMO_POSITION, zoom: 17 },
  clusters: [],
  insets: { top: 0, bottom: 0 },
  isOnline: true,
  pins: [],
  searchArea: null,
  selectedId: null,
  userPosition: null,
};

let browser;
beforeEach(async () => {
  browser ??= await launchChromium();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
after(() => browser?.close());

function buildPin(fields) {
  return { id: 'a', name: 'Forno', guidance: 'unknown', ...DEMO_POSITION, ...fields };
}

/** Returns the newest event of `type`, and forgets the events so far. */
async function waitForEvent(page, type) {
  const handle = await page.waitForFunction(
    (expectedType) => window.events.findLast((event) => event.type === expectedType),
    type,
    { timeout: 60_000 },
  );
  await page.evaluate(() => window.events.splice(0));
  return handle.jsonValue();
}

/** Resolves once the map is idle. iOS dispatches messages on `window`, Android on `document`. */
async function openMapPage(state, messageTarget = 'window') {
  const page = await browser.newPage({ viewport: VIEWPORT });
  await page.goto(PAGE_URL);
  await page.evaluate(
    ([data, target]) => {
      window.events = [];
      window.ReactNativeWebView = { postMessage: (json) => window.events.push(JSON.parse(json)) };
      window[target].dispatchEvent(new MessageEvent('message', { data }));
    },
    [JSON.stringify({ ...INITIAL_STATE, ...state }), messageTarget],
  );
  return { page, streetDetail: await waitForEvent(page, 'streetDetailChange') };
}

for (const messageTarget of ['window', 'document']) {
  test(`draws the streets of Helsinki after a message on ${messageTarget}`, async () => {
    const { streetDetail } = await openMapPage({}, messageTarget);

    assert.equal(streetDetail.isMissing, false);
  });
}

for (const zoom of [10, 15]) {
  test(`reports missing street detail outside the bundled extract at zoom ${zoom}`, async () => {
    const { streetDetail } = await openMapPage({ camera: { lat: 51.9, lng: -8.47, zoom } });

    assert.equal(streetDetail.isMissing, true);
  });
}

test('a tap on pins at one position reports all of them', async () => {
  const { page } = await openMapPage({ pins: [buildPin({ id: 'a' }), buildPin({ id: 'b' })] });

  await page.mouse.click(PIN_HEAD.x, PIN_HEAD.y);

  const { ids } = await waitForEvent(page, 'pinPress');
  assert.deepEqual(ids.sort(), ['a', 'b']);
});

test('markup in a name stays text', async () => {
  const name = '</script><img src=x onerror=alert(1)>';
  const { page } = await openMapPage({ pins: [buildPin({ name })] });

  await page.mouse.click(PIN_HEAD.x, PIN_HEAD.y);

  assert.deepEqual((await waitForEvent(page, 'pinPress')).ids, ['a']);
  assert.equal(await page.locator('img').count(), 0);
});

test('5,000 pins form a cluster that zooms in on a tap', async () => {
  const pins = Array.from({ length: 5000 }, (_, index) =>
    buildPin({ id: String(index), lat: DEMO_POSITION.lat + (index - 2500) * 1e-6 }),
  );
  const { page } = await openMapPage({ pins, camera: { ...DEMO_POSITION, zoom: 8 } });

  await page.mouse.click(CENTER.x, CENTER.y);

  const { viewport } = await waitForEvent(page, 'viewportChange');
  assert.ok(viewport.zoom > 8);
});

test('a tap at longitude 373.35 is reported as 13.35', async () => {
  const { page } = await openMapPage({ camera: { lat: 52.5, lng: 373.35, zoom: 12 } });

  await page.mouse.click(CENTER.x, CENTER.y);

  const { coordinates } = await waitForEvent(page, 'mapPress');
  assert.equal(coordinates.lng.toFixed(2), '13.35');
});

test('the page cannot connect to any origin but the API', async (context) => {
  const handleRequest = context.mock.fn((_request, response) => response.end());
  const otherServer = createServer(handleRequest).listen(0, '127.0.0.1');
  context.after(() => otherServer.close());
  await once(otherServer, 'listening');
  const { page } = await openMapPage();

  const request = page.evaluate(
    (url) => fetch(url, { mode: 'no-cors' }),
    `http://127.0.0.1:${otherServer.address().port}/`,
  );

  await assert.rejects(request, /Failed to fetch/);
  assert.equal(handleRequest.mock.callCount(), 0);
});
