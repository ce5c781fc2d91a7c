import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { isRunning, killProcess, startProcess, waitUntil } from './processes.mjs';
import { startProxy } from './proxy.mjs';

const resolveModule = (name) => fileURLToPath(new URL(name, import.meta.url));

/** Resolves to the child's next message, or to null when the test kills it first. */
function receiveMessage(child) {
  return new Promise((resolve, reject) => {
    const handleExit = (exitCode, signal) =>
      signal ? resolve(null) : reject(new Error(`The phone process exited with code ${exitCode}`));
    child.once('exit', handleExit);
    child.once('message', (message) => {
      child.off('exit', handleExit);
      resolve(message);
    });
  });
}

/** Starts a phone process, and the proxy through which it reaches the backend. */
export async function startPhone({ directory, backend }) {
  const phoneDirectory = path.join(directory, 'phone');
  mkdirSync(phoneDirectory);
  let child = null;
  let isStarted = false;
  let handleExchange = ({ forward }) => forward();
  const apiUrl = await startProxy({
    apiPort: backend.apiPort,
    handleExchange: (exchange) => handleExchange(exchange),
  });

  async function start() {
    const args = [
      '--import',
      resolveModule('registerHooks.mjs'),
      resolveModule('phoneProcess.mjs'),
    ];
    isStarted = false;
    child = startProcess(process.execPath, [...args, phoneDirectory, apiUrl], {
      env: {},
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    await receiveMessage(child);
    isStarted = true;
  }

  /** Runs one of the commands of phoneProcess.mjs, again if a kill interrupts it. */
  async function runCommand(name, argument) {
    await waitUntil(() => isStarted && isRunning(child));
    // The callback absorbs the error of sending to a process that has just been killed.
    child.send({ name, argument }, () => {});
    const message = await receiveMessage(child);
    return message ? message.result : runCommand(name, argument);
  }

  await start();
  return {
    start,
    runCommand,
    journalPath: path.join(phoneDirectory, 'storage.jsonl'),
    kill: () => killProcess(child),
    setNetwork: (handler) => (handleExchange = handler),

    listPhotoFiles: () =>
      readdirSync(phoneDirectory, { recursive: true }).filter((name) => name.endsWith('.jpg')),

    /** Signs in, stores the offline copies, and returns what the driver's screens would show. */
    async prepareDriver({ driver, shifts }) {
      await runCommand('signIn', driver);
      const overview = await runCommand('storeOverview');
      const shiftIds = shifts.map(({ id }) => id);
      return { driver, overview, runSheets: await runCommand('storeRunSheets', shiftIds) };
    },

    /** Syncs until nothing is queued, and returns the error codes of whatever failed. */
    async syncUntilEmpty() {
      let state;
      await waitUntil(async () => {
        state = await runCommand('syncNow');
        return state.errorCodes.length > 0 || state.queuedCount + state.pingBatchCount === 0;
      });
      return state.errorCodes;
    },
  };
}
