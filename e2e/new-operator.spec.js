const { acceptInvitation } = require('./support/accountSteps');
const { expect, test } = require('./support/fixtures');
const { completeCleanInspection } = require('./support/inspectionSteps');
const { startOperator } = require('./support/officeSteps');

const ADMIN = { email: 'ann@hume.example.com', password: 'a password for the office' };
const DRIVER = { email: 'sam@hume.example.com', password: 'a password for the cab' };

async function addTruck(phone) {
  await phone.tap('Add a vehicle');
  await phone.fill('Rego', 'XH20AU');
  await phone.fill('Make', 'Isuzu');
  await phone.fill('Model', 'FVR');
  await phone.fill('Odometer', '52000');
  await phone.tap('Save vehicle');
}

async function addDriver(phone) {
  await phone.tap('Add a driver');
  await phone.fill('Full name', 'Sam Ricci');
  await phone.fill('E-mail', DRIVER.email);
  await phone.tap('Add and send password');
  await expect(phone.getControl('Resend password')).toBeVisible();
  await phone.tap('Back');
}

test('a new operator gets to its first signed inspection', async ({ server, openPhone }) => {
  const adminPhone = await openPhone();
  await startOperator(server, adminPhone, ADMIN);
  await expect(adminPhone.getText('No vehicles yet – add one in Admin')).toBeVisible();
  await addTruck(adminPhone);
  await addDriver(adminPhone);

  const driverPhone = await openPhone();
  await acceptInvitation(driverPhone, server, DRIVER);
  await driverPhone.tap('Choose a vehicle');
  await driverPhone.tap(/XH20AU/, 'checkbox');
  await driverPhone.tap('Continue');
  await completeCleanInspection(driverPhone, 52_010);

  await expect(adminPhone.getControl(/XH20AU.*Sam Ricci|Sam Ricci.*XH20AU/)).toBeVisible();
});
