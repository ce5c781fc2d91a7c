// Starts the API, the worker, Metro for phones and the browser preview. Usage: npm run dev [-- --lan]
const { spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const os = require('node:os');
const { parseArgs } = require('node:util');
const { concurrently } = require('concurrently');
const { PYTHON_PATH, ROOT_DIRECTORY } = require('./paths');

const API_PORT = process.env.API_PORT ?? '8000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function findLanAddress() {
  const address = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  return address ?? exitWithMessage('--lan needs a network interface with an IPv4 address.');
}

function prepareDatabase({ reset }) {
  if (!existsSync(PYTHON_PATH)) {
    exitWithMessage('The server’s packages are not installed. Run: poetry -C server install');
  }
  const args = ['-m', 'dev.server', 'prepare', ...(reset ? ['--reset'] : [])];
  const { status } = spawnSync(PYTHON_PATH, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

function startProcesses({ lan }) {
  const phoneHost = lan ? findLanAddress() : 'localhost';
  const server = `"${PYTHON_PATH}" -m dev.server`;
  const getExpoEnvironment = (host) => ({
    BROWSER: 'none',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_API_URL: `http://${host}:${API_PORT}`,
  });

  console.log(`
  Phone (development build)  http://${phoneHost}:${METRO_PORT}${lan ? '' : '  (add "-- --lan" for Wi-Fi)'}
  Browser preview            http://localhost:${PREVIEW_PORT}
  API                        http://${phoneHost}:${API_PORT}/docs

  Ctrl-C stops everything.
`);

  const commands = [
    {
      name: 'api',
      command: `${server} api --host ${lan ? '0.0.0.0' : '127.0.0.1'} --port ${API_PORT}`,
    },
    { name: 'worker', command: `${server} worker` },
    {
      name: 'metro',
      command: `expo start --dev-client ${lan ? '--lan' : '--localhost'} --port ${METRO_PORT}`,
      env: getExpoEnvironment(phoneHost),
    },
    {
      name: 'preview',
      command: `expo start dev --web --localhost --port ${PREVIEW_PORT}`,
      env: getExpoEnvironment('localhost'),
    },
  ];
  return concurrently(commands, { cwd: ROOT_DIRECTORY, killOthersOn: ['success', 'failure'] })
    .result;
}

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
});
prepareDatabase(options);
startProcesses(options).catch(() => {
  process.exitCode = 1;
});
