const { execFile, execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const { promisify } = require('node:util');
const { expect } = require('@playwright/test');
const { PYTHON_PATH, ROOT_DIRECTORY } = require('../../dev/scripts/paths');

const DATABASE_URL = process.env.E2E_DATABASE_URL ?? 'postgresql://localhost/haulbook_e2e';
const FIRST_PORT = Number(process.env.E2E_PORT ?? 8090);

/** A Monday morning in Sydney. Every test starts here, whenever and wherever it runs. */
const START_TIME = '2027-03-01T06:00:00+11:00';

/** Starts the real server on its own database and port, so that each worker has its own clock. */
async function startServer({ workerIndex, demoFleetTime }) {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname += `${demoFleetTime ? '_demo' : ''}_${workerIndex}`;
  const port = FIRST_PORT + workerIndex;
  const url = `http://127.0.0.1:${port}`;
  const processOptions = {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl.href },
    stdio: ['ignore', 'ignore', 'inherit'],
  };

  // Set KEEP_DEMO_FLEET to skip seeding again when only screens have changed.
  const resetArgs = demoFleetTime && process.env.KEEP_DEMO_FLEET ? [] : ['--reset'];
  const seedArgs = demoFleetTime ? ['--now', demoFleetTime] : ['--no-seed'];
  execFileSync(
    PYTHON_PATH,
    ['-m', 'dev.server', 'prepare', ...resetArgs, ...seedArgs],
    processOptions,
  );
  const apiArgs = ['-m', 'dev.server', 'api', '--port', String(port), '--test-controls'];
  const apiProcess = spawn(PYTHON_PATH, apiArgs, processOptions);

  async function request(method, path, { body, token } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? null : response.json();
  }

  await expect(() => request('PUT', '/test/clock', { body: { now: null } })).toPass({
    timeout: 90_000,
  });

  return {
    url,
    processOptions,
    request,
    setTime: (now) => request('PUT', '/test/clock', { body: { now: new Date(now).toISOString() } }),
    runScans: () => request('POST', '/test/scans'),

    /** Creates an operator for one test; see dev/server/isolated_fleet.py. */
    createFleet: (options = {}) => request('POST', '/test/fleets', { body: options }),

    /** Runs the scheduled jobs, then returns every e-mail to recipient, oldest first. */
    async deliverMail(recipient) {
      await request('POST', '/test/scans');
      return request('GET', `/test/mail?${new URLSearchParams({ recipient })}`);
    },

    /** Runs the shipped `haulbook` command on this server's database, at this server's time. */
    async runCommand(args) {
      const now = new Date(await this.getTime()).toISOString();
      // Blocking here would leave fetch with connections that the API has since closed.
      await promisify(execFile)(
        PYTHON_PATH,
        ['-m', 'dev.server', 'haulbook', '--now', now, ...args],
        processOptions,
      );
    },

    async getTime() {
      const response = await fetch(`${url}/me`);
      return Number(response.headers.get('X-Server-Time'));
    },

    /** Returns request(method, path, body), signed in as a user, for set-up and assertions. */
    async connectAs({ email, password }) {
      const { token } = await request('POST', '/auth/login', { body: { email, password } });
      return (method, path, body) => request(method, path, { body, token });
    },

    async stop() {
      apiProcess.kill();
      await once(apiProcess, 'exit');
    },
  };
}

module.exports = { START_TIME, startServer };
