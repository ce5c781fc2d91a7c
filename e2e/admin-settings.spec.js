const { expect, test } = require('./support/fixtures');
const steps = require('./support/inspectionSteps');

async function openAdminRow(phone, rowName) {
  await phone.openTab('More');
  await phone.tap(/^\W*Admin/);
  await phone.tap(rowName);
}

test('a driver’s next pre-trip asks an item that an admin adds', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const driverPhone = await openPhone(users.mia);
  const adminPhone = await openPhone(users.admin);

  await openAdminRow(adminPhone, /Checklists/);
  await adminPhone.tap(/Rigid truck/);
  await adminPhone.tap('Add item');
  await adminPhone.fill('Name', 'Fire extinguisher');
  await adminPhone.fill('Guidance', 'Charged and in date');
  await adminPhone.tap('Save item');
  await adminPhone.tap('Publish version 2');
  await expect(adminPhone.getText(/8 items · Version 2/)).toBeVisible();

  await driverPhone.tap('Start pre-trip');
  await steps.enterOdometer(driverPhone, 99_050);
  await steps.passItems(driverPhone, [...steps.TRUCK_ITEMS, 'Fire extinguisher']);
  await steps.signInspection(driverPhone);

  const requestAsAdmin = await server.connectAs(users.admin);
  await expect(async () => {
    const {
      items: [summary],
    } = await requestAsAdmin('GET', '/inspections');
    const { items } = await requestAsAdmin('GET', `/inspections/${summary.id}`);
    expect(items.at(-1)).toMatchObject({ label: 'Fire extinguisher', result: 'pass' });
  }).toPass();
});

test('a new business name reaches a signed-in phone', async ({ server, openPhone }) => {
  const { users } = await server.createFleet();
  const driverPhone = await openPhone(users.mia);
  await driverPhone.openTab('More');
  const adminPhone = await openPhone(users.admin);

  await openAdminRow(adminPhone, /Operator settings/);
  await adminPhone.fill('Business name', 'Western Freight');
  await adminPhone.tap('Save settings');

  await expect(driverPhone.getText(/Western Freight/)).toBeVisible();
});
