import {
  buildOverview,
  buildShift,
  buildUser,
  buildVehicleSummary,
  buildWrite,
  NOW,
} from '../../dev/testing/builders';
import {
  createTestPhone,
  flushPromises,
  launchRuntime,
  loadRuntime,
  signInAs,
} from '../../dev/testing/testRuntime';
import { createId } from '../utils/ids';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toIsoString } from '../utils/time';
import { fetchOfflineResource, readOfflineResource } from './offlineResource';
import { OVERVIEW_RESOURCE } from './overviewResource';

const driver = buildUser();
const otherDriver = buildUser({ email: 'tom@example.com' });
const vehicle = buildVehicleSummary({ status: 'in_use' });
const activeShift = buildShift({ vehicle, status: 'active', startedAt: toIsoString(NOW) });

async function launchPhone({ shifts = [activeShift] } = {}) {
  const { api, device } = createTestPhone(driver, otherDriver);
  api.on('GET /driver/overview', buildOverview({ vehicles: [vehicle], shifts }));
  api.on('POST /pings', { vehicles: [{ id: vehicle.id, status: 'in_use' }] });
  const runtime = await launchRuntime(device);
  const account = await signInAs(runtime, driver);
  await fetchOfflineResource(account, OVERVIEW_RESOURCE);
  await flushPromises();
  return { api, device, runtime, account, backgroundLocation: device.backgroundLocation };
}

async function emitFixes(backgroundLocation, { count, intervalMs }) {
  for (let index = 0; index < count; index += 1) {
    await backgroundLocation.emitFix();
    jest.setSystemTime(Date.now() + intervalMs);
  }
}

const listSentPings = (api) => api.listRequests('POST /pings').flatMap(({ body }) => body.pings);

test('600 location callbacks in 10 minutes give 10 pings', async () => {
  const { api, backgroundLocation } = await launchPhone();

  await emitFixes(backgroundLocation, { count: 600, intervalMs: SECOND_MS });

  expect(listSentPings(api)).toHaveLength(10);
});

test('does not track before a shift starts', async () => {
  const { api, backgroundLocation } = await launchPhone({ shifts: [buildShift({ vehicle })] });

  await backgroundLocation.emitFix();

  expect(backgroundLocation.isRunning).toBe(false);
  expect(listSentPings(api)).toEqual([]);
});

test('skips a cached location from before the shift', async () => {
  const { api, backgroundLocation } = await launchPhone();

  await backgroundLocation.emitFix({ timestamp: NOW - MINUTE_MS });

  expect(listSentPings(api)).toEqual([]);
});

test('stamps a ping with the corrected clock', async () => {
  const { api, runtime, backgroundLocation } = await launchPhone();
  runtime.clock.recordServerTime({ sentAt: NOW, serverTime: NOW + HOUR_MS });

  await backgroundLocation.emitFix();

  expect(listSentPings(api)).toMatchObject([{ ts: toIsoString(NOW + HOUR_MS) }]);
});

test('resumes tracking after a restart', async () => {
  const { device, backgroundLocation } = await launchPhone();
  await backgroundLocation.stop();

  await launchRuntime(device);
  await flushPromises();

  expect(backgroundLocation.isRunning).toBe(true);
});

test('pings once a minute when each location launches the app', async () => {
  const { api, device, backgroundLocation } = await launchPhone();

  for (let launchCount = 0; launchCount < 4; launchCount += 1) {
    loadRuntime(device);
    await emitFixes(backgroundLocation, { count: 1, intervalMs: 30 * SECOND_MS });
  }

  expect(listSentPings(api)).toHaveLength(2);
});

test('sends offline pings in one batch after a restart', async () => {
  const { api, device, backgroundLocation } = await launchPhone();
  device.network.setConnected(false);
  await emitFixes(backgroundLocation, { count: 90, intervalMs: MINUTE_MS });
  await launchRuntime(device);

  device.network.setConnected(true);
  await flushPromises();

  expect(api.listRequests('POST /pings').map(({ body }) => body.pings.length)).toEqual([90]);
});

test('keeps the last 14 days of offline pings', async () => {
  const { api, device, backgroundLocation } = await launchPhone();
  device.network.setConnected(false);
  await emitFixes(backgroundLocation, { count: 20, intervalMs: DAY_MS });

  device.network.setConnected(true);
  await flushPromises();

  expect(listSentPings(api).at(-1).ts).toBe(toIsoString(NOW + 5 * DAY_MS));
});

test('splits an hour of pings that exceeds one request', async () => {
  const { api, account } = await launchPhone();
  const position = { vehicleId: vehicle.id, lat: -33.81, lng: 150.85 };
  for (let index = 0; index < 1_001; index += 1) {
    await account.pingQueue.add({ ...position, ts: toIsoString(NOW + index) });
  }

  await account.pingQueue.sendAll();

  const pingCounts = api.listRequests('POST /pings').map(({ body }) => body.pings.length);
  expect(pingCounts).toEqual([500, 500, 1]);
});

test('a ping request that hangs delays no record', async () => {
  const { api, account, backgroundLocation } = await launchPhone();
  api.on('POST /pings', () => new Promise(() => {}));
  backgroundLocation.emitFix();
  await flushPromises();

  await account.submit(buildWrite());
  await flushPromises();

  expect(account.outbox.getState().items).toMatchObject([{ status: 'sent' }]);
});

test('stores the vehicle status from the response', async () => {
  const { api, account, backgroundLocation } = await launchPhone();
  api.on('POST /pings', { vehicles: [{ id: vehicle.id, status: 'out_of_service' }] });

  await backgroundLocation.emitFix();

  const { vehicles } = readOfflineResource(account, OVERVIEW_RESOURCE);
  expect(vehicles).toMatchObject([{ status: 'out_of_service' }]);
});

test('stops when the driver closes the shift offline', async () => {
  const { device, account, backgroundLocation } = await launchPhone();
  device.network.setConnected(false);
  const payload = {
    id: createId(),
    shiftId: activeShift.id,
    closedAt: toIsoString(NOW),
    odometerKm: 1,
  };

  await account.submit(buildWrite({ table: 'shift_closes', payload }));
  await flushPromises();

  expect(backgroundLocation.isRunning).toBe(false);
});

test('stops after the next ping when a manager closes the shift', async () => {
  const { api, backgroundLocation } = await launchPhone();
  api.on('POST /pings', { vehicles: [] });
  api.on('GET /driver/overview', buildOverview({ vehicles: [vehicle], shifts: [] }));

  await backgroundLocation.emitFix();
  await flushPromises();

  expect(backgroundLocation.isRunning).toBe(false);
});

test('stops at sign-out', async () => {
  const { runtime, backgroundLocation } = await launchPhone();

  await runtime.signOut();
  await flushPromises();

  expect(backgroundLocation.isRunning).toBe(false);
});

test('sends the pings of a signed-out driver with that driver’s token', async () => {
  const { api, device, runtime, backgroundLocation } = await launchPhone();
  device.network.setConnected(false);
  await backgroundLocation.emitFix();
  await runtime.signOut();
  await flushPromises();
  api.isReachable = true;
  await signInAs(runtime, otherDriver);

  await runtime.syncNow();

  expect(api.listRequests('POST /pings')).toMatchObject([{ token: `access-${driver.id}` }]);
});
