import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_SECONDS = Number(process.env.FAULTS_TIMEOUT_SECONDS ?? 1200);

const killSignalsByChild = new Map();
const directories = [];

// Runs however the test ends: a pass, a failure, the timeout or Ctrl-C.
process.on('exit', () => {
  killSignalsByChild.forEach((signal, child) => child.kill(signal));
  directories.forEach((each) => rmSync(each, { recursive: true, force: true, maxRetries: 10 }));
});
['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, () => process.exit(1)));
setTimeout(() => {
  console.error(`The test exceeded FAULTS_TIMEOUT_SECONDS (${TIMEOUT_SECONDS}).`);
  process.exit(1);
}, TIMEOUT_SECONDS * 1000).unref();

export function createTemporaryDirectory() {
  directories.push(mkdtempSync(path.join(tmpdir(), 'haulbook-faults-')));
  return directories.at(-1);
}

export function startProcess(command, args, { killSignal = 'SIGKILL', ...options }) {
  const child = spawn(command, args, options);
  killSignalsByChild.set(child, killSignal);
  child.on('exit', () => killSignalsByChild.delete(child));
  return child;
}

export const isRunning = (child) => killSignalsByChild.has(child);

/** Ends a process without a graceful shutdown, and returns whether it was still running. */
export async function killProcess(child) {
  if (!isRunning(child)) return false;
  child.kill(killSignalsByChild.get(child));
  await once(child, 'exit');
  return true;
}

export async function killAllProcesses() {
  await Promise.all([...killSignalsByChild.keys()].map(killProcess));
}

export async function waitUntil(checkCondition) {
  while (!(await checkCondition())) await delay(POLL_INTERVAL_MS);
}
