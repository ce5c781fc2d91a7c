const { openAccountDeletion, submitAccountDeletion } = require('./support/deletionSteps');
const { expect, test } = require('./support/fixtures');
const steps = require('./support/inspectionSteps');

test('deletion waits for an unsent inspection, keeps it and clears the phone', async ({
  server,
  openPhone,
}) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);
  await expect(phone.getControl('Start pre-trip')).toBeVisible();
  await phone.goOffline();
  await steps.reportMajorBrakeDefect(phone);
  await phone.restart();
  await openAccountDeletion(phone, 'Mia Nguyen');
  await submitAccountDeletion(phone, users.mia.password);
  await expect(phone.getText(/so nothing was deleted/)).toBeVisible();
  await phone.goOnline();

  await submitAccountDeletion(phone, users.mia.password);

  await expect(phone.getText(/Your account has been deleted/)).toBeVisible();
  await server.runScans();
  const request = await server.connectAs(users.admin);
  const [user] = (await request('GET', '/users?status=deleted')).items;
  expect(user).toMatchObject({ name: 'Mia Nguyen', email: null });
  expect((await request('GET', '/inspections')).items).toHaveLength(1);
  const storage = await phone.page.evaluate(() => JSON.stringify(globalThis.localStorage));
  expect(storage).not.toContain(user.id);
});
