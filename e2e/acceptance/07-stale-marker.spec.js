const { expect, test } = require('../support/fixtures');
const { startShift } = require('../support/inspectionSteps');

const MINUTE_MS = 60_000;

test('a marker turns stale by the timer when its last ping is 11 minutes old', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const { users, vehicles } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const driverPhone = await openPhone(users.mia);
  await startShift(driverPhone);
  await expect(driverPhone.getText('All sent')).toBeVisible();
  await driverPhone.context.close();
  const phone = await openPhone(users.manager);
  await phone.openTab('Live Map');
  const requestAsDriver = await server.connectAs(users.mia);
  const ts = new Date(await server.getTime()).toISOString();
  await requestAsDriver('POST', '/pings', {
    pings: [{ vehicleId: vehicles.rigid.id, ts, lat: -33.8024, lng: 150.8513, accuracyM: 10 }],
  });
  await expect(phone.getControl('XB18RD, On duty')).toBeVisible();
  // From here no response arrives, so only the timer can change the marker.
  await phone.page.route(`${server.url}/vehicles/live`, () => {});

  await advanceTime(11 * MINUTE_MS);

  await expect(phone.getControl('XB18RD, Stale · 11 min')).toBeVisible();
});
