const { expect, test } = require('../support/fixtures');
const { completeCleanInspection } = require('../support/inspectionSteps');

test('Start shift is blocked until a pre-trip is signed', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);

  await phone.tap('Start shift');
  await expect(phone.getText('Do your pre-trip inspection first')).toBeVisible();
  await phone.tap('Start pre-trip');
  await completeCleanInspection(phone, 99_050);
  await phone.tap('Start shift');

  await expect(phone.getControl('End shift')).toBeVisible();
  await expect(phone.getText('All sent')).toBeVisible();
  const requestAsMia = await server.connectAs(users.mia);
  const { shifts } = await requestAsMia('GET', '/driver/overview');
  expect(shifts).toMatchObject([{ status: 'active', startOdometerKm: 99_050 }]);
});
