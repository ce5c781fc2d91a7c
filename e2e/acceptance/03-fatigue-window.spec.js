const { expect, test } = require('../support/fixtures');
const { startShift } = require('../support/inspectionSteps');

const MINUTE_MS = 60_000;

test('an open drive warns at 4 h 45 min and is critical at 5 h 15 min', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);
  const listNotificationTitles = async () =>
    (await phone.listNotifications()).map(({ title }) => title);
  async function listManagerAlerts() {
    await server.runScans();
    const requestAsManager = await server.connectAs(users.manager);
    return (await requestAsManager('GET', '/alerts?kind=fatigue')).items;
  }

  await phone.tap('Turn on');
  await phone.tap('Continue');
  await startShift(phone);
  await phone.tap('Drive');
  await expect(phone.getText('Driving')).toBeVisible();
  await expect(phone.getText('All sent')).toBeVisible();
  await phone.goOffline();
  await phone.openTab('More');

  await advanceTime(280 * MINUTE_MS);
  expect(await listManagerAlerts()).toEqual([]);
  expect(await listNotificationTitles()).toEqual([]);
  await expect(phone.getText(/^Rest due in/)).toBeHidden();

  await advanceTime(5 * MINUTE_MS);
  await expect(phone.getText(/^Rest due in (30|2\d) min$/)).toBeVisible();
  await expect.poll(listNotificationTitles).toEqual(['Rest due in 30 min']);
  expect(await listManagerAlerts()).toMatchObject([
    { condition: 'rest_due', severity: 'warn', driverId: users.mia.id },
  ]);

  await advanceTime(30 * MINUTE_MS);
  await expect(phone.getText(/^Stop and rest now$/)).toBeVisible();
  await expect.poll(listNotificationTitles).toEqual(['Rest due in 30 min', 'Stop and rest now']);
  expect(await listManagerAlerts()).toContainEqual(
    expect.objectContaining({ condition: 'rest_due', severity: 'critical' }),
  );
});
