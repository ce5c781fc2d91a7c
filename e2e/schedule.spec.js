const { randomUUID } = require('node:crypto');
const { expect, test } = require('./support/fixtures');
const { chooseOption, createShift, openShift } = require('./support/scheduleSteps');

test('a new shift reaches the driver’s open phone', async ({ server, openPhone }) => {
  const { users } = await server.createFleet();
  const driverPhone = await openPhone(users.mia);
  const managerPhone = await openPhone(users.manager);

  await createShift(managerPhone, {
    driverName: 'Mia Nguyen',
    rego: 'XQ72LM',
    trailerRegos: ['YT41KP'],
    startTime: '07:00',
  });

  await expect(managerPhone.getText('7 am – 3 pm')).toBeVisible();
  await expect(driverPhone.getText('YT41KP')).toBeVisible();
});

test('a reassigned shift moves between the drivers’ open phones', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const miaPhone = await openPhone(users.mia);
  const tomPhone = await openPhone(users.tom);
  const managerPhone = await openPhone(users.manager);
  await expect(miaPhone.getText('XB18RD')).toBeVisible();

  await managerPhone.openTab('Schedule');
  await openShift(managerPhone, 'Mia Nguyen');
  await managerPhone.tap('Edit shift');
  await managerPhone.tap('Change driver: Mia Nguyen');
  await chooseOption(managerPhone, 'Tom Walker');
  await managerPhone.tap('Save shift');

  await expect(tomPhone.getText('XB18RD')).toBeVisible();
  await expect(miaPhone.getText('XB18RD')).toBeHidden();
});

test('a truck with a major defect is swapped from the defect', async ({ server, openPhone }) => {
  const { users, vehicles } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const requestAsManager = await server.connectAs(users.manager);
  await requestAsManager('POST', '/defects', {
    id: randomUUID(),
    vehicleId: vehicles.rigid.id,
    itemCode: 'brakes',
    severity: 'major',
    note: 'Air leak',
    reportedAt: new Date(await server.getTime()).toISOString(),
  });
  const driverPhone = await openPhone(users.mia);
  const managerPhone = await openPhone(users.manager);

  await managerPhone.tap('Review: XB18RD out of service');
  await managerPhone.tap(/^Swap truck: Mia Nguyen/);
  await chooseOption(managerPhone, 'XQ72LM');

  await expect(driverPhone.getText('XQ72LM')).toBeVisible();
  await expect(managerPhone.getText('Shifts affected')).toBeHidden();
});
