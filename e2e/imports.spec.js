const { expect, test } = require('./support/fixtures');
const steps = require('./support/importSteps');

test('a messy vehicles file is fixed, and goes in only once', async ({ server, openPhone }) => {
  const { users } = await server.createFleet();
  const phone = await openPhone(users.admin);
  await steps.openVehicleImport(phone);

  await steps.chooseFile(phone, 'Choose file', steps.INVALID_VEHICLES);
  await expect(phone.getText('Row 7 · YT90KL')).toBeVisible();
  await expect(phone.getText(/Rego expiry: “12\/25\/2027” is not a date/)).toBeVisible();

  await steps.chooseFile(phone, 'Choose the fixed file', steps.FIXED_VEHICLES);
  await phone.tap('Import 3 vehicles');
  await expect(phone.getText('3 vehicles imported')).toBeVisible();
  await phone.tap('Done');

  await phone.tap(/Import vehicles/);
  await steps.chooseFile(phone, 'Choose file', steps.FIXED_VEHICLES);
  await expect(phone.getText('Everything in this file is already in Haulbook.')).toBeVisible();

  const requestAsAdmin = await server.connectAs(users.admin);
  const { items } = await requestAsAdmin('GET', '/vehicles?search=AB12CD');
  expect(items).toMatchObject([{ odometerKm: 84_200, regoExpiry: '2027-11-05' }]);
});
