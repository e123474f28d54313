/**
 * Exports the browser preview, starts it with the real server on a new database, and then runs
 * `tests` or `screenshots`. Further arguments go to the test runner or the screenshot script.
 */
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { openSync } = require('node:fs');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const express = require('express');

const processes = require('../../scripts/processes');

const { findChromium } = require('./support/chromium');
const environment = require('./support/environment');

const DEV_DIRECTORY = path.join(processes.ROOT_DIRECTORY, 'dev');
const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const SERVER_ENVIRONMENT = {
  DATABASE_URL: environment.DATABASE_URL,
  PUBLIC_BASE_URL: environment.API_URL,
  RATELIMIT_ENABLED: 'false',
};

function buildNodeArguments([mode, ...extraArguments]) {
  return mode === 'screenshots'
    ? ['test/browser/screenshots.js', ...extraArguments]
    : ['--test', '--test-concurrency=2', ...extraArguments, 'test/browser/*.test.js'];
}

function servePreview() {
  return express()
    .use(express.static(PREVIEW_DIRECTORY, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
    .listen(environment.PREVIEW_PORT, 'localhost');
}

async function waitForApi(apiServer) {
  while (apiServer.exitCode === null) {
    const response = await fetch(`${environment.API_URL}/ready`).catch(() => null);
    if (response?.ok) return;
    await sleep(200);
  }
  processes.exitWithMessage(`The API server exited with status ${apiServer.exitCode}.`);
}

async function runInBrowser() {
  if (!findChromium()) {
    processes.exitWithMessage('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  }
  processes.runPython(['-m', 'dev.prepare', '--reset'], SERVER_ENVIRONMENT);
  processes.runExpo(['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY], {
    cwd: DEV_DIRECTORY,
    env: { EXPO_PUBLIC_DEV_API_PORT: environment.API_PORT },
  });

  const previewServer = servePreview();
  const apiServer = processes.startApiServer(['--port', environment.API_PORT], {
    env: SERVER_ENVIRONMENT,
    output: openSync(environment.MAIL_LOG_PATH, 'w'),
  });
  await waitForApi(apiServer);

  const runner = spawn(process.execPath, buildNodeArguments(process.argv.slice(2)), {
    cwd: processes.ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  const [status] = await once(runner, 'exit');
  apiServer.kill();
  previewServer.close();
  process.exitCode = status ?? 1;
}

runInBrowser();
