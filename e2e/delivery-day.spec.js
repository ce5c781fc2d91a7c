const { deliverCurrentStop, openRunSheet } = require('./support/deliverySteps');
const { expect, test } = require('./support/fixtures');
const { startShift } = require('./support/inspectionSteps');
const { createShift, openShift } = require('./support/scheduleSteps');

async function buildRunSheet(phone) {
  await phone.tap(/Build the run-sheet/);
  await phone.tap('Add stop');
  await phone.fill('Customer or site', 'Macarthur Foods');
  await phone.fill('Address', '61 Airds Rd, Minto');
  await phone.pick('Until', '09:30');
  await phone.fill('Consignment number (optional)', 'CN-7741');
  await phone.fill('Weight (optional)', '1,600');
  await phone.tap('Save and add another');
  await expect(phone.getText('Add stop 2')).toBeVisible();
  await expect(phone.getControl('Address', 'textbox')).toBeEmpty();
  await phone.fill('Customer or site', 'Highlands Rural');
  await phone.fill('Address', '3 Lackey Rd, Moss Vale');
  await phone.fill('Coordinates', '34.5441° S, 150.3722° E');
  await phone.tap('Save stop');
  await expect(phone.getControl(/3 Lackey Rd/)).toBeVisible();
}

test('a day runs from scheduling to the manager opening the POD', async ({ server, openPhone }) => {
  test.slow();
  const { users, vehicles } = await server.createFleet({ shifts: [] });
  const managerPhone = await openPhone(users.manager);
  await createShift(managerPhone, { driverName: 'Mia Nguyen', rego: vehicles.rigid.rego });
  await openShift(managerPhone, 'Mia Nguyen');
  await buildRunSheet(managerPhone);

  const driverPhone = await openPhone(users.mia);
  await startShift(driverPhone);
  await openRunSheet(driverPhone);
  await deliverCurrentStop(driverPhone, 'Jo Marsh');

  await managerPhone.tap(/Macarthur Foods.*Delivered/);
  await managerPhone.tap(/Proof of delivery/);
  await expect(managerPhone.getControl('Receiver’s signature', 'img')).toBeVisible();
  const documentPage = await managerPhone.openDocument(() => managerPhone.tap('Share PDF'));
  await expect(documentPage.locator('body')).toContainText(/Signed by Jo Marsh.*CN-7741/s);
});
