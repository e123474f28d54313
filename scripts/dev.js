/** `npm run dev`: prepares the database, then runs the API server and Expo until either stops. */
const { once } = require('node:events');
const net = require('node:net');
const os = require('node:os');

const qrcode = require('qrcode-terminal');
const semver = require('semver');

const { engines } = require('../package.json');

const { exitWithMessage, runPython, startApiServer, startExpo } = require('./processes');

const API_PORT = process.env.API_PORT ?? '5050';
const APP_PORT = process.env.APP_PORT ?? '8081';

function getLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}

async function requireFreePort(port, settingName) {
  const server = net.createServer().listen(Number(port));
  try {
    await once(server, 'listening');
  } catch {
    exitWithMessage(`Port ${port} is in use: stop its process, or set ${settingName}.`);
  }
  await once(server.close(), 'close');
}

function stopTogether(children) {
  const stopChildren = () => children.forEach((child) => child.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildren);
  for (const child of children) {
    child.on('exit', (status) => {
      process.exitCode ||= status ?? 0;
      stopChildren();
    });
  }
}

async function startDevelopment() {
  if (!semver.satisfies(process.version, engines.node)) {
    exitWithMessage(`Node is ${process.version}: install Node ${engines.node} from nodejs.org.`);
  }
  await requireFreePort(API_PORT, 'API_PORT');
  await requireFreePort(APP_PORT, 'APP_PORT');
  runPython(['-m', 'dev.prepare', ...process.argv.slice(2)]);

  const lanAddress = getLanAddress();
  const apiUrl = `http://${lanAddress}:${API_PORT}`;
  console.log(`API: ${apiUrl}\nBrowser preview: http://localhost:${APP_PORT}`);
  // Expo prints its own QR code only to a terminal.
  if (!process.stdout.isTTY) qrcode.generate(`exp://${lanAddress}:${APP_PORT}`, { small: true });

  stopTogether([
    startApiServer(['--host', '0.0.0.0', '--port', API_PORT, '--reload'], {
      env: { PUBLIC_BASE_URL: apiUrl },
    }),
    startExpo(['dev', '--port', APP_PORT], { EXPO_PUBLIC_DEV_API_PORT: API_PORT }),
  ]);
}

startDevelopment();
