import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, chownSync, existsSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import paths from '../scripts/paths.js';
import { isRunning, killProcess, startProcess, waitUntil } from './processes.mjs';

export const HOST = '127.0.0.1';

const runCommand = promisify(execFile);
const readOutput = (command, args) => execFileSync(command, args, { encoding: 'utf8' }).trim();

/** Debian keeps the server's programs out of PATH. */
function findPostgresProgram(name) {
  try {
    const programPath = path.join(readOutput('pg_config', ['--bindir']), name);
    return existsSync(programPath) ? programPath : name;
  } catch {
    return name;
  }
}

/** PostgreSQL refuses to run as root. */
function getPostgresOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const [uid, gid] = ['-u', '-g'].map((option) => Number(readOutput('id', [option, 'postgres'])));
  return { uid, gid };
}

async function findFreePorts(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

async function isListening(port) {
  const socket = connect(port, HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

function createService({ command, args, logPath, checkReadiness, ...options }) {
  const log = openSync(logPath, 'a');
  const readLog = () => readFileSync(logPath, 'utf8');
  let child = null;

  return {
    readLog,
    kill: () => killProcess(child),

    async start() {
      child = startProcess(command, args, { ...options, stdio: ['ignore', log, log] });
      await waitUntil(() => {
        if (!isRunning(child)) throw new Error(`${command} exited:\n${readLog().slice(-2000)}`);
        return checkReadiness();
      });
    },
  };
}

async function createPostgres({ directory, port }) {
  const owner = getPostgresOwner();
  const dataDirectory = path.join(directory, 'postgres');
  const url = `postgresql://haulbook@${HOST}:${port}/postgres`;
  const psqlPath = findPostgresProgram('psql');
  chmodSync(directory, 0o711);
  mkdirSync(dataDirectory);
  chownSync(dataDirectory, owner.uid, owner.gid);
  await runCommand(
    findPostgresProgram('initdb'),
    ['--username=haulbook', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync', '.'],
    { ...owner, cwd: dataDirectory },
  );

  async function queryRows(sql) {
    const command = `SELECT coalesce(json_agg(result), '[]') FROM (${sql}) AS result`;
    const { stdout } = await runCommand(psqlPath, ['-XAtc', command, url], { maxBuffer: 2 ** 26 });
    return JSON.parse(stdout);
  }

  const service = createService({
    ...owner,
    command: findPostgresProgram('postgres'),
    args: ['-D', '.', '-h', HOST, '-p', String(port), '-k', ''],
    cwd: dataDirectory,
    // An immediate shutdown: no checkpoint, so the next start runs crash recovery.
    killSignal: 'SIGQUIT',
    logPath: path.join(directory, 'postgres.log'),
    checkReadiness: () => queryRows('SELECT 1').catch(() => false),
  });
  return { ...service, url, queryRows };
}

/** Starts a PostgreSQL cluster, a Redis and an API of its own, with dayCount rostered days. */
export async function startBackend({ directory, dayCount }) {
  const [postgresPort, redisPort, apiPort] = await findFreePorts(3);
  const storageDirectory = path.join(directory, 'storage');
  const postgres = await createPostgres({ directory, port: postgresPort });
  const redis = createService({
    command: 'redis-server',
    args: ['--bind', HOST, '--port', String(redisPort), '--save', ''],
    cwd: directory,
    logPath: path.join(directory, 'redis.log'),
    checkReadiness: () => isListening(redisPort),
  });
  // Nothing is inherited from the environment or a .env file, so no other server can be reached.
  const pythonOptions = {
    cwd: directory,
    env: {
      PYTHONPATH: paths.ROOT_DIRECTORY,
      DATABASE_URL: postgres.url,
      REDIS_URL: `redis://${HOST}:${redisPort}`,
      SECRET_KEY: 'a-secret-key-that-only-the-fault-tests-use',
      STORAGE_URL: storageDirectory,
    },
  };
  const api = createService({
    ...pythonOptions,
    command: paths.PYTHON_PATH,
    args: ['-m', 'haulbook', 'serve', '--host', HOST, '--port', String(apiPort)],
    logPath: path.join(directory, 'api.log'),
    checkReadiness: () => isListening(apiPort),
  });

  async function runPythonModule(...args) {
    const { stdout } = await runCommand(paths.PYTHON_PATH, ['-m', ...args], pythonOptions);
    return JSON.parse(stdout);
  }

  await Promise.all([postgres.start(), redis.start()]);
  const roster = await runPythonModule('dev.faults.seed', String(dayCount));
  await api.start();
  return { api, apiPort, postgres, redis, roster, runPythonModule, storageDirectory };
}
