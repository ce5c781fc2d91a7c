const { expect, test } = require('./support/fixtures');
const steps = require('./support/inspectionSteps');

const HOUR_MS = 3_600_000;

async function inspectPrimeMover(phone, odometerKm) {
  await phone.tap('Start pre-trip');
  await steps.enterOdometer(phone, odometerKm);
  await steps.passItems(phone, steps.TRUCK_ITEMS);
  await phone.tap(/^Next: trailer/);
}

test('a major trailer defect goes from an offline report to the next driver’s confirmation', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  test.slow();
  const combination = ['primeMover', 'trailer'];
  const { users, vehicles } = await server.createFleet({
    shifts: [
      { driver: 'mia', vehicles: combination },
      { driver: 'tom', vehicles: combination, plannedStart: '2027-03-01T15:00:00+11:00' },
    ],
  });
  const managerPhone = await openPhone(users.manager);

  await test.step('Mia reports it with no signal', async () => {
    const phone = await openPhone(users.mia);
    await expect(phone.getControl('Start pre-trip')).toBeVisible();
    await phone.goOffline();
    await inspectPrimeMover(phone, 412_010);
    await steps.answerWithDefect(phone, {
      items: steps.TRAILER_ITEMS,
      label: 'Brakes',
      severity: 'Major',
      note: 'Air line split at the rear axle',
    });
    await steps.signInspection(phone);
    await expect(phone.getText('The office has not been told yet')).toBeVisible();
    await phone.goOnline();
  });

  await test.step('only the trailer goes out of service', async () => {
    await expect(managerPhone.getText('Brakes · 2 shifts affected')).toBeVisible();
    const requestAsManager = await server.connectAs(users.manager);
    const { items } = await requestAsManager('GET', '/vehicles?status=out_of_service');
    expect(items).toMatchObject([{ id: vehicles.trailer.id }]);
  });

  await test.step('the manager signs the repair', async () => {
    await advanceTime(9 * HOUR_MS);
    await managerPhone.tap('Review: YT41KP out of service');
    await managerPhone.tap('Record repair');
    await managerPhone.fill('Repaired by', 'Eastern Creek workshop');
    await managerPhone.fill('Work done', 'Replaced the air line');
    await managerPhone.fill('Cost (optional)', '240.50');
    await managerPhone.drawSignature();
    await managerPhone.tap('Sign off repair');
    await expect(managerPhone.getText('YT41KP is back in service')).toBeVisible();
  });

  await test.step('Tom confirms it and starts his shift', async () => {
    const phone = await openPhone(users.tom);
    await inspectPrimeMover(phone, 412_010);
    await expect(phone.getText('Repaired: Replaced the air line')).toBeVisible();
    await phone.choose('Brakes repair', 'Fixed');
    await steps.passItems(phone, steps.TRAILER_ITEMS);
    await steps.signInspection(phone);
    await phone.tap('Start shift');
    await expect(phone.getControl('End shift')).toBeVisible();
  });

  for (const { name } of [users.mia, users.manager, users.tom]) {
    await expect(managerPhone.getControl(`Signature of ${name}`, 'img')).toBeVisible();
  }
});
