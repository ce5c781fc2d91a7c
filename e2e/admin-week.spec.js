const { acceptInvitation } = require('./support/accountSteps');
const { writeActivityChanges } = require('./support/diarySteps');
const { expect, test } = require('./support/fixtures');
const { chooseFile } = require('./support/importSteps');
const { openFromAdmin, openFromMore, startOperator } = require('./support/officeSteps');
const { createShift } = require('./support/scheduleSteps');

const ADMIN = { email: 'ann@week.example.com', password: 'a password for the office' };
const DRIVER = { email: 'sam@week.example.com', password: 'a password for the cab' };
const HOUR_MS = 3_600_000;
const VEHICLES =
  'Rego,Type,Make,Model,Odometer,Next service (km)\nXH20AU,Rigid,Isuzu,FVR,52000,52500';
const USERS = `Name,E-mail\nSam Ricci,${DRIVER.email}`;
const STOPS = [
  'Date,Rego,Site,Address',
  '1/3/2027,XH20AU,Bunnings,"8 Euston Rd, Alexandria NSW"',
  '1/3/2027,XH20AU,Hill Farm,Past the second cattle grid',
].join('\n');

async function importFile(phone, text, importLabel) {
  await chooseFile(phone, 'Choose file', text);
  await phone.tap(importLabel);
}

async function goBack(phone, screenCount) {
  for (let index = 0; index < screenCount; index += 1) await phone.tap('Back');
}

async function importFleet(phone) {
  await phone.tap('Import a spreadsheet');
  await importFile(phone, VEHICLES, 'Import 1 vehicle');
  await phone.tap('Done');
  await expect(phone.getControl('Add a driver')).toBeVisible();
  await phone.tap('Import a spreadsheet');
  await importFile(phone, USERS, 'Import 1 user');
  await phone.tap('Done');
}

async function importAndLocateStops(phone) {
  await createShift(phone, { driverName: 'Sam Ricci', rego: 'XH20AU' });
  await phone.tap('Import stops');
  await importFile(phone, STOPS, 'Import 2 stops');
  await phone.tap('Find addresses');
  await phone.tap(/Hill Farm/);
  await phone.fill('Coordinates', '-34.48, 150.42');
  await phone.tap('Save stop');
  await expect(phone.getText('Now on the map')).toBeVisible();
  await phone.tap('Done');
}

async function recordAndCorrectService(phone) {
  await openFromMore(phone, /Vehicles/);
  await phone.tap(/XH20AU.*Service due/s);
  await phone.tap('Add service record');
  await phone.fill('Odometer', '52100');
  await phone.fill('Work done', 'Oil and filters');
  await phone.fill('Cost', '840');
  await phone.fill('Next service at', '720000');
  await phone.tap('Save service record');
  await phone.tap(/Oil and filters/);
  await phone.tap('Edit');
  await phone.fill('Next service at', '72100');
  await phone.tap('Save service record');
  await expect(phone.getText(/^20,000\skm$/)).toBeVisible();
  await goBack(phone, 2);
}

async function approveFirstPay(phone) {
  await openFromMore(phone, /Pay reconciliation/);
  await phone.tap('Add rate');
  await phone.fill('Hourly rate', '40');
  await phone.fill('Overtime after', '8');
  await phone.fill('Overtime multiplier', '1.5');
  await phone.fill('Distance rate', '0');
  await phone.tap('Save pay rate');
  await phone.tap('Approve');
  await phone.tap('Approve pay');
  await expect(phone.getControl(/Sam Ricci.*Approved/s)).toBeVisible();
  await phone.tap('Back');
}

test('an admin’s first week, from spreadsheets to the first pay', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const phone = await openPhone();
  await startOperator(server, phone, ADMIN);
  await importFleet(phone);
  await importAndLocateStops(phone);
  await recordAndCorrectService(phone);

  const driverPhone = await openPhone();
  await acceptInvitation(driverPhone, server, DRIVER);
  await advanceTime(5 * HOUR_MS);
  await writeActivityChanges(server, DRIVER, [
    ['work', 5],
    ['rest', 0],
  ]);
  await advanceTime(7 * 24 * HOUR_MS);
  await approveFirstPay(phone);

  await openFromAdmin(phone, /Audit log/);
  await expect(phone.getText('Amount: $200.00')).toBeVisible();
  await expect(phone.getText('Next service at: 720,000 km → 72,100 km')).toBeVisible();
});
