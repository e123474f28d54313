/** The addresses of the servers that test/browser/run.js starts. */
const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../../scripts/processes');

const API_PORT = process.env.BROWSER_API_PORT ?? '5051';
const PREVIEW_PORT = process.env.BROWSER_PREVIEW_PORT ?? '8091';

function getDatabaseUrl() {
  const url = new URL(process.env.TEST_DATABASE_URL ?? 'postgresql://localhost/crumbwise_test');
  // The development server accepts only a database whose name contains "dev".
  url.pathname += '_dev_browser';
  return url.href;
}

module.exports = {
  API_PORT,
  API_URL: `http://localhost:${API_PORT}`,
  DATABASE_URL: getDatabaseUrl(),
  MAIL_LOG_PATH: path.join(ROOT_DIRECTORY, `dev/dist/mail-${API_PORT}.log`),
  PREVIEW_PORT,
  PREVIEW_URL: `http://localhost:${PREVIEW_PORT}`,
};
