/** Prepares data through the real API. Runs share one database, so each creates its own records. */
const { randomInt, randomUUID } = require('node:crypto');
const { readFileSync } = require('node:fs');

const { runPython } = require('../../../scripts/processes');

const { API_URL, DATABASE_URL, MAIL_LOG_PATH } = require('./environment');

const DEMO_POSITION = { lat: 60.1705, lng: 24.9443 };

/** Returns the response's JSON, and throws unless the status is 2xx. */
async function callApi(method, path, { body, account } = {}) {
  const response = await fetch(API_URL + path, {
    method,
    body: body && JSON.stringify(body),
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account.token}` }),
    },
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

function createEmail() {
  return `diner-${randomUUID().slice(0, 8)}@example.org`;
}

/** Returns the newest code that the server printed for `email`. */
function readCode(email) {
  const lines = readFileSync(MAIL_LOG_PATH, 'utf8').split('\n');
  const prefix = `Mail to ${email}: `;
  const line = lines.findLast((candidate) => candidate.startsWith(prefix));
  if (!line) throw new Error(`No code was sent to ${email}`);
  return line.slice(prefix.length).match(/\d{6}/)[0];
}

/** Signs a new user in, and returns `{token, user}`. */
async function createAccount({ displayName, isModerator = false, isSupporter = false } = {}) {
  const email = createEmail();
  await callApi('POST', '/auth/request-code', { body: { email } });
  const account = await callApi('POST', '/auth/verify', { body: { email, code: readCode(email) } });
  if (displayName) await callApi('PATCH', '/me', { account, body: { displayName } });
  if (isModerator) {
    const command = ['-m', 'flask', '--app', 'dev.app', 'users', 'set-role', email, 'moderator'];
    runPython(command, { DATABASE_URL });
  }
  if (isSupporter) {
    const body = { store: 'app_store', receipt: `fake:active:${account.user.id}` };
    await callApi('POST', '/billing/verify', { account, body });
  }
  return { token: account.token, user: await callApi('GET', '/me', { account }) };
}

/** Returns a position in the Australian interior, far from the demo data and from other tests. */
function createEmptyPosition() {
  return { lat: -30 + randomInt(100_000) / 10_000, lng: 120 + randomInt(200_000) / 10_000 };
}

function createVenue(account, fields) {
  const defaults = { name: 'Test Kitchen', category: 'restaurant', ...createEmptyPosition() };
  const body = { clientKey: randomUUID(), ...defaults, ...fields };
  return callApi('POST', '/venues', { account, body });
}

function createReport(account, venue, fields) {
  const defaults = { visitDate: new Date().toISOString().slice(0, 10), mealType: 'lunch' };
  const body = { clientKey: randomUUID(), venueId: venue.id, ...defaults, ...fields };
  return callApi('POST', '/reports', { account, body });
}

/** Returns a venue of server/dev/demo_venues.csv. Do not add reports to it. */
async function findDemoVenue(name) {
  const query = new URLSearchParams({ ...DEMO_POSITION, limit: 100 });
  const { items } = await callApi('GET', `/venues?${query}`);
  return items.find((venue) => venue.name === name);
}

module.exports = {
  DEMO_POSITION,
  callApi,
  createAccount,
  createEmail,
  createEmptyPosition,
  createReport,
  createVenue,
  findDemoVenue,
  readCode,
};
