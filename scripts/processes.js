/** Starts the server's Python tools and the Expo CLI from Node. */
const { spawn, spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python',
);
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

/** Runs a command to completion, and exits with its status if it fails. */
function runCommand(command, args, { cwd = ROOT_DIRECTORY, env } = {}) {
  const { status } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

function runPython(args, env) {
  if (!existsSync(PYTHON_PATH)) {
    exitWithMessage('The server’s packages are missing: run `poetry -C server install`.');
  }
  runCommand(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, env });
}

function runExpo(args, { cwd, env } = {}) {
  runCommand(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd,
    env: { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1', ...env },
  });
}

/** Starts the development API server. `args` go to `flask run`. */
function startApiServer(args, { env, output = 'inherit' }) {
  return spawn(PYTHON_PATH, ['-m', 'flask', '--app', 'dev.app', 'run', '--no-debugger', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PYTHONUNBUFFERED: '1', ...env },
    stdio: ['ignore', output, 'inherit'],
  });
}

function startExpo(args, env) {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...process.env, ...env },
    stdio: 'inherit',
  });
}

module.exports = {
  ROOT_DIRECTORY,
  exitWithMessage,
  runCommand,
  runExpo,
  runPython,
  startApiServer,
  startExpo,
};
