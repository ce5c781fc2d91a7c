import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import appConfig from '../../app.config.js';
import { MAX_SIGNATURE_POINT_COUNT } from '../../src/domain/signature.js';
import { DAY_MS, toIsoString } from '../../src/utils/time.js';
import { startBackend } from './backend.mjs';
import { checkDelivery } from './deliveryChecks.mjs';
import { startPhone } from './phone.mjs';
import { createTemporaryDirectory, killAllProcesses } from './processes.mjs';
import { buildDiaryDay, buildWorkDays } from './workDay.mjs';

const OFFLINE_DAY_COUNT = 14;
const DIARY_DAY_COUNT = 28;
// The outbox keeps delivered items for this long, so the phone can hold that many heavy days.
const RETAINED_DAY_COUNT = 29;
const MEBIBYTE = 1024 * 1024;
// The size of Android's CursorWindow, which must hold a whole row.
const MAX_ROW_BYTES = 2 * MEBIBYTE;
const DEFAULT_DATABASE_SIZE_MB = 6;

after(killAllProcesses);

async function getMaxDatabaseBytes() {
  const request = { ...appConfig, modRequest: {}, modResults: [] };
  const { modResults } = await appConfig.mods.android.gradleProperties(request);
  const property = modResults.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  return Number(property?.value ?? DEFAULT_DATABASE_SIZE_MB) * MEBIBYTE;
}

/** Writes and syncs the diary of the days before the roster, and stores the server's copy of it. */
async function recordDiaryHistory(phone, roster) {
  const firstDate = Date.parse(roster.shifts[0].start.slice(0, 10));
  const dates = Array.from({ length: DIARY_DAY_COUNT }, (_, index) =>
    toIsoString(firstDate - (DIARY_DAY_COUNT - index) * DAY_MS).slice(0, 10),
  );
  const steps = dates.flatMap((date) =>
    buildDiaryDay({
      start: `${date}T05:00:00+10:00`,
      signaturePointCount: MAX_SIGNATURE_POINT_COUNT,
    }),
  );
  for (const step of steps) await phone.runCommand('submit', step);
  await phone.syncUntilEmpty();
  await phone.runCommand('storeDiary', { from: dates[0], to: dates.at(-1) });
  return steps;
}

test('fourteen offline days with the longest signatures fit the phone and sync', async (context) => {
  const directory = createTemporaryDirectory();
  const backend = await startBackend({ directory, dayCount: OFFLINE_DAY_COUNT });
  const { roster } = backend;
  const phone = await startPhone({ directory, backend });
  const driverData = await phone.prepareDriver(roster);
  const historySteps = await recordDiaryHistory(phone, roster);
  const days = buildWorkDays({
    roster,
    ...driverData,
    signaturePointCount: MAX_SIGNATURE_POINT_COUNT,
  });

  phone.setNetwork(() => null);
  for (const day of days) {
    await phone.runCommand('setTime', day.steps.at(-1).time);
    for (const step of day.steps) await phone.runCommand('submit', step);
    await phone.runCommand('addPings', day.pings);
  }
  await phone.kill();
  let maxRequestBytes = 0;
  phone.setNetwork(({ body, forward }) => {
    maxRequestBytes = Math.max(maxRequestBytes, body.length);
    return forward();
  });
  await phone.start();
  const errorCodes = await phone.syncUntilEmpty();

  const sizes = await backend.runPythonModule('dev.faults.measure_storage', phone.journalPath);
  context.diagnostic(JSON.stringify({ ...sizes, maxRequestBytes }));
  await context.test('the database has room for every day that the outbox retains', async () => {
    const requiredBytes = (sizes.databaseBytes * RETAINED_DAY_COUNT) / OFFLINE_DAY_COUNT;
    assert.ok(requiredBytes <= (await getMaxDatabaseBytes()), `${requiredBytes} bytes required`);
  });
  await context.test('Android can read every row', () =>
    assert.ok(sizes.maxRowBytes < MAX_ROW_BYTES),
  );
  const steps = [...historySteps, ...days.flatMap((day) => day.steps)];
  const pings = days.flatMap((day) => day.pings);
  await checkDelivery(context, { backend, phone, steps, pings, errorCodes });
});
