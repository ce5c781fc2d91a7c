const { getDiary } = require('./support/diarySteps');
const { expect, test } = require('./support/fixtures');
const steps = require('./support/inspectionSteps');

async function getShifts(server, driver) {
  const request = await server.connectAs(driver);
  return (await request('GET', '/driver/overview')).shifts;
}

test('a clean pre-trip of a rigid truck takes at most 12 taps', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);
  phone.tapCount = 0;

  await phone.tap('Start pre-trip');
  await steps.completeCleanInspection(phone, 99_050);

  await expect(phone.getText('Pre-trip signed')).toBeVisible();
  expect(phone.tapCount).toBeLessThanOrEqual(12);
});

test('a driver with no allocation starts an unrostered shift', async ({ server, openPhone }) => {
  const { users, vehicles } = await server.createFleet();
  const phone = await openPhone(users.mia);

  await phone.tap('Choose a vehicle');
  await phone.tap(/XB18RD/, 'checkbox');
  await phone.tap('Continue');
  await steps.completeCleanInspection(phone, 99_050);
  await phone.tap('Start shift');

  await expect
    .poll(() => getShifts(server, users.mia))
    .toMatchObject([{ status: 'active', plannedStart: null, vehicleId: vehicles.rigid.id }]);
});

test('a driver swaps to a combination after its pre-trip', async ({ server, openPhone }) => {
  const { users, vehicles } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);
  await steps.startShift(phone);

  await phone.tap('Swap vehicle');
  await phone.tap(/XQ72LM/, 'checkbox');
  await phone.tap(/YT41KP/, 'checkbox');
  await phone.tap('Continue');
  await phone.fill('End odometer', '99120');
  await phone.tap('Continue to pre-trip');
  await steps.enterOdometer(phone, 412_010);
  await steps.passItems(phone, steps.TRUCK_ITEMS);
  await phone.tap('Next: trailer YT41KP');
  await steps.passItems(phone, steps.TRAILER_ITEMS);
  await steps.signInspection(phone);
  await phone.tap('Finish swap');

  await expect
    .poll(() => getShifts(server, users.mia))
    .toMatchObject([
      {
        vehicleId: vehicles.primeMover.id,
        trailerIds: [vehicles.trailer.id],
        startOdometerKm: 412_010,
      },
    ]);
  const { entries } = await getDiary(server, users.mia);
  expect(entries.at(-1)).toMatchObject({ activity: 'work', rego: 'XQ72LM', startOdo: 412_010 });
});

test('a major defect reported mid-shift takes the truck out of service', async ({
  server,
  openPhone,
}) => {
  const { users, vehicles } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const requestAsManager = await server.connectAs(users.manager);
  const phone = await openPhone(users.mia);
  await steps.startShift(phone);

  await phone.openTab('Inspect');
  await phone.tap(/^Report a defect/);
  await phone.tap('Tyres');
  await steps.fillDefect(phone, { severity: 'Major', note: 'Sidewall split' });
  await phone.drawSignature();
  await phone.tap('Sign and report');

  await expect(phone.getText('Do not drive XB18RD')).toBeVisible();
  await expect
    .poll(() => requestAsManager('GET', `/vehicles/${vehicles.rigid.id}`))
    .toMatchObject({ status: 'out_of_service' });
});

test('a skipped post-trip is recorded with its reason', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);
  await steps.startShift(phone);

  await phone.tap('End shift');
  await phone.tap('End without a post-trip');
  await phone.fill('End odometer', '99200');
  await phone.fill('Why is there no post-trip?', 'Truck went straight to the workshop');
  await phone.tap('End shift');

  await expect
    .poll(() => getShifts(server, users.mia))
    .toMatchObject([
      { isPostTripSkipped: true, postTripSkipReason: 'Truck went straight to the workshop' },
    ]);
});

test('Home returns to its top when a swap begins', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia', stops: 1 }] });
  const phone = await openPhone(users.mia);
  await steps.startShift(phone);
  await phone.getControl('My roster').scrollIntoViewIfNeeded();

  await phone.tap('Swap vehicle');
  await phone.tap(/XQ72LM/, 'checkbox');
  await phone.tap('Continue');
  await phone.fill('End odometer', '99120');
  await phone.tap('Continue to pre-trip');
  await phone.tap('Back');

  await expect(phone.page.getByRole('timer')).toBeInViewport({ ratio: 1 });
});
