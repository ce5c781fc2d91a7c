import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startBackend } from './backend.mjs';
import { checkDelivery } from './deliveryChecks.mjs';
import { createFaultInjector, PLANNED_FAULTS_BY_PATH } from './faultInjector.mjs';
import { startPhone } from './phone.mjs';
import { createTemporaryDirectory, killAllProcesses } from './processes.mjs';
import { SEED } from './random.mjs';
import { buildWorkDays } from './workDay.mjs';

const DAY_COUNT = 12;
const OFFLINE_DAY_COUNT = 9;
// Long enough that the backlog needs about twice as many batches as there are planned faults.
const SIGNATURE_POINT_COUNT = 800;

after(killAllProcesses);

test(`a backlog syncs through network faults and restarts (FAULTS_SEED=${SEED})`, async (context) => {
  const directory = createTemporaryDirectory();
  const backend = await startBackend({ directory, dayCount: DAY_COUNT });
  const { roster } = backend;
  const phone = await startPhone({ directory, backend });
  const driverData = await phone.prepareDriver(roster);
  const days = buildWorkDays({ roster, ...driverData, signaturePointCount: SIGNATURE_POINT_COUNT });
  const injector = createFaultInjector({ backend, phone });

  // The last days are written while the backlog syncs, so that writes race with the faults.
  phone.setNetwork(() => null);
  for (const [dayIndex, day] of days.entries()) {
    if (dayIndex === OFFLINE_DAY_COUNT) phone.setNetwork(injector.handleExchange);
    for (const step of day.steps) await phone.runCommand('submit', step);
    await phone.runCommand('addPings', day.pings);
  }
  const errorCodes = await phone.syncUntilEmpty();
  await injector.waitForRestart();

  const steps = days.flatMap((day) => day.steps);
  const pings = days.flatMap((day) => day.pings);
  context.diagnostic(`${injector.injectedFaults.length} faults`);
  await context.test('at least 1,000 records were written', () => assert.ok(steps.length >= 1000));
  for (const [path, plannedFaults] of Object.entries(PLANNED_FAULTS_BY_PATH)) {
    await context.test(`every kind of fault hit a ${path} request`, () => {
      const faults = injector.injectedFaults.filter((each) => each.path === path);
      assert.deepEqual(new Set(faults.map(({ fault }) => fault)), new Set(plannedFaults));
    });
  }
  await checkDelivery(context, { backend, phone, steps, pings, errorCodes });
});
