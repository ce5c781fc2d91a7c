const { openRunSheet } = require('./support/deliverySteps');
const { expect, test } = require('./support/fixtures');
const { startShift } = require('./support/inspectionSteps');

async function issueOperationsKey(phone) {
  await phone.openTab('More');
  await phone.tap(/^\W*Admin/);
  await phone.tap(/Integrations/);
  await phone.tap('Add Haulbook API');
  await phone.fill('Name', 'Order desk');
  await phone.tap('Stops and deliveries', 'switch');
  await phone.tap('Save integration');
  await phone.tap('Issue API key');
  const apiKey = await phone.getText(/^hbk_/).textContent();
  await phone.tap('I have copied it');
  return apiKey;
}

test('an API key adds stops to a run-sheet until it is revoked', async ({ server, openPhone }) => {
  test.slow();
  const { users, shifts } = await server.createFleet({
    shifts: [{ driver: 'mia', vehicles: ['rigid'], stops: 1 }],
  });
  const adminPhone = await openPhone(users.admin);
  const token = await issueOperationsKey(adminPhone);
  const stop = {
    shiftId: shifts[0].id,
    siteName: 'Bowral Nursery',
    address: '8 Kirkham Rd, Bowral',
  };
  const sendStop = (reference) =>
    server.request('PUT', '/v1/stops', { token, body: { ...stop, reference } });

  await sendStop('ORD-1');

  const driverPhone = await openPhone(users.mia);
  await startShift(driverPhone);
  await openRunSheet(driverPhone);
  await expect(driverPhone.getText('Bowral Nursery')).toBeVisible();

  await adminPhone.tap('Revoke');
  await adminPhone.tap('Revoke key');
  await expect(adminPhone.getText('Needs a key')).toBeVisible();

  await expect(sendStop('ORD-2')).rejects.toThrow('returned 401');
});
