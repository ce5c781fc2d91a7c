const { randomUUID } = require('node:crypto');
const { openRunSheet } = require('./support/deliverySteps');
const { expect, test } = require('./support/fixtures');
const { startShift } = require('./support/inspectionSteps');
const { chooseOption, openShift } = require('./support/scheduleSteps');

const WEEK_PATH = '/schedule?from=2027-03-01&to=2027-03-07';

test('a dispatcher rosters a week and recovers from what goes wrong in it', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const { users, vehicles } = await server.createFleet({ shifts: [{ driver: 'mia', stops: 2 }] });
  const requestAsManager = await server.connectAs(users.manager);
  const listShifts = async () => (await requestAsManager('GET', WEEK_PATH)).shifts;
  const phone = await openPhone(users.manager);

  await test.step('Tuesday to Friday take one tap each after the first', async () => {
    await phone.openTab('Schedule');
    await phone.tap('Tuesday 2 March 2027');
    await phone.tap('Mia Nguyen, free, add a shift');
    await phone.tap('Choose a truck');
    await chooseOption(phone, 'XB18RD');
    for (const nextDay of ['Wed 3 Mar', 'Thu 4 Mar', 'Fri 5 Mar']) {
      await phone.tap('Save and repeat next day');
      await expect(phone.getText(nextDay)).toBeVisible();
    }
    await phone.tap('Save shift');
    await expect(phone.getControl('New shift')).toBeVisible();
    const newShifts = (await listShifts()).slice(1);
    expect(newShifts.map(({ unpaidBreakMinutes }) => unpaidBreakMinutes)).toEqual([30, 30, 30, 30]);
  });

  await test.step('Mia is sick on Tuesday, so Tom takes her shift', async () => {
    await openShift(phone, 'Mia Nguyen');
    await phone.tap('Swap driver');
    await chooseOption(phone, 'Tom Walker');
    await phone.tap('Save shift');
    await expect(phone.getControl('Call Tom Walker')).toBeVisible();
    await phone.tap('Back');
  });

  await test.step('a delivery fails on Monday and is rebooked on Tom’s shift', async () => {
    const driverPhone = await openPhone(users.mia);
    await startShift(driverPhone);
    await openRunSheet(driverPhone);
    await driverPhone.tap(/^Coastal Grocers/);
    await driverPhone.tap('Can’t deliver');
    await driverPhone.tap('Site closed');
    await driverPhone.tap('Mark as failed');

    await phone.openTab('Today');
    await phone.tap('View: 1 delivery failed');
    await phone.tap(/Coastal Grocers.*Site closed/);
    await phone.tap('Rebook');
    await phone.tap('Tomorrow');
    await chooseOption(phone, 'Tom Walker');
    await phone.tap('Save stop');
    await expect.poll(async () => (await listShifts())[1].runSheet.stopCount).toBe(1);
    await expect(phone.getControl('Add stop')).toBeVisible();
    await phone.tap('Back');
  });

  await test.step('the truck goes off the road, and only the next shift is swapped', async () => {
    await requestAsManager('POST', '/defects', {
      id: randomUUID(),
      vehicleId: vehicles.rigid.id,
      itemCode: 'brakes',
      severity: 'major',
      note: 'Air leak',
      reportedAt: new Date(await server.getTime()).toISOString(),
    });
    await phone.tap('Review: XB18RD out of service');
    await phone.tap(/^Swap truck: Tom Walker/);
    await chooseOption(phone, 'XQ72LM');
    await expect(phone.getText('3 planned shifts need another truck')).toBeVisible();
  });

  await test.step('the repair clears the rest of the week', async () => {
    await phone.tap('Record repair');
    await phone.fill('Repaired by', 'Eastern Creek workshop');
    await phone.fill('Work done', 'Replaced the air line');
    await phone.drawSignature();
    await phone.tap('Sign off repair');
    await expect(phone.getText('XB18RD is back in service')).toBeVisible();
    expect((await listShifts()).flatMap(({ problems }) => problems)).toEqual([]);
  });
});
