const { deliverCurrentStop, openRunSheet } = require('./support/deliverySteps');
const { correctEndTime, getDiary } = require('./support/diarySteps');
const { expect, test } = require('./support/fixtures');
const steps = require('./support/inspectionSteps');

const HOUR_MS = 3_600_000;
const NEW_WORK_DAY_PROMPT = 'A new work day needs a new pre-trip';

async function changeActivity(phone, label) {
  await phone.tap(label);
  await expect(phone.page.getByRole('button', { name: label, pressed: true })).toBeVisible();
}

async function stopDriving(phone, label, odometerKm) {
  await phone.tap(label);
  await phone.fill('Odometer', String(odometerKm));
  await phone.tap('Save reading');
  await expect(phone.getControl('Save reading')).toBeHidden();
}

async function endShiftWithPostTrip(phone, odometerKm) {
  await phone.tap('End shift');
  await phone.tap('Start post-trip');
  await steps.completeCleanInspection(phone, odometerKm);
  await phone.tap('End shift');
  await expect(phone.getText('Shift finished')).toBeVisible();
}

test('a day shift and a two-night trip with no signal reach the office in full', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const { users } = await server.createFleet({
    shifts: [{ stops: 1 }, { plannedStart: '2027-03-02T21:00:00+11:00' }],
  });
  const phone = await openPhone(users.mia);

  await test.step('Monday: a day shift with a delivery', async () => {
    await steps.startShift(phone, 99_050);
    await advanceTime(0.25 * HOUR_MS);
    await changeActivity(phone, 'Drive');
    await advanceTime(2 * HOUR_MS);
    await stopDriving(phone, 'Work', 99_200);
    await openRunSheet(phone);
    await deliverCurrentStop(phone);
    await phone.tap('Back to run-sheet');
    await phone.openTab('Home');
    await advanceTime(HOUR_MS);
    await endShiftWithPostTrip(phone, 99_200);
    await expect(phone.getText('All sent')).toBeVisible();
  });

  await test.step('Tuesday: a night shift passes midnight as one work day', async () => {
    await phone.goOffline();
    await advanceTime(35.75 * HOUR_MS);
    await steps.startShift(phone, 99_200);
    await advanceTime(0.25 * HOUR_MS);
    await changeActivity(phone, 'Drive');
    await advanceTime(4.5 * HOUR_MS);
    await stopDriving(phone, 'Rest', 99_600);
    await expect(phone.getText(NEW_WORK_DAY_PROMPT)).toBeHidden();
  });

  await test.step('Wednesday: a sleep in the cab starts a new work day', async () => {
    await advanceTime(15 * HOUR_MS);
    await phone.restart();
    await expect(phone.getText(NEW_WORK_DAY_PROMPT)).toBeVisible();
    await phone.tap('Start pre-trip');
    await steps.enterOdometer(phone, 99_600);
    await steps.answerWithDefect(phone, { label: 'Lights', severity: 'Minor', note: 'Lamp out' });
    await steps.signInspection(phone);
    await phone.tap('Back to Home');
    await expect(phone.getText(NEW_WORK_DAY_PROMPT)).toBeHidden();
    await advanceTime(5 * HOUR_MS);
    await changeActivity(phone, 'Drive');
    await advanceTime(4.5 * HOUR_MS);
    await stopDriving(phone, 'Work', 100_000);
  });

  await test.step('Thursday: a correction, a roadside check and the depot', async () => {
    await advanceTime(0.5 * HOUR_MS);
    await phone.openTab('Diary');
    await correctEndTime(phone, /Drive · /, '02:00');
    await phone.tap('Roadside');
    await phone.tap(/correction/);
    await expect(phone.getText('Corrected · original kept')).toBeVisible();
    await phone.tap('Back');
    await phone.tap('Back');
    await phone.openTab('Home');
    await endShiftWithPostTrip(phone, 100_000);
  });

  await phone.goOnline();

  await expect(phone.getText('All sent')).toBeVisible();
  const request = await server.connectAs(users.manager);
  expect((await request('GET', '/inspections')).items).toHaveLength(5);
  expect((await request('GET', '/defects')).items).toMatchObject([{ note: 'Lamp out' }]);
  const { entries } = await getDiary(server, users.mia);
  expect(entries.filter((entry) => entry.correctsId)).toHaveLength(2);
});
