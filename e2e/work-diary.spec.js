const { correctEndTime, getDiary, writeActivityChanges } = require('./support/diarySteps');
const { expect, test } = require('./support/fixtures');
const { completeCleanInspection, startShift } = require('./support/inspectionSteps');

const MINUTE_MS = 60_000;

async function createDriverWithMorning(server) {
  const { users } = await server.createFleet();
  await writeActivityChanges(server, users.mia, [
    ['work', 4],
    ['drive', 3],
    ['rest', 1],
  ]);
  return users.mia;
}

test('a new phone loads what the old phone recorded', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const mia = await createDriverWithMorning(server);
  const oldPhone = await openPhone(mia);
  await oldPhone.openTab('Diary');
  await expect(oldPhone.getText(/^Rest · since/)).toBeVisible();
  await advanceTime(20 * MINUTE_MS);
  await oldPhone.tap('Drive');
  await expect.poll(async () => (await getDiary(server, mia)).entries.length).toBe(4);

  const newPhone = await openPhone(mia);
  await newPhone.openTab('Diary');

  await expect(newPhone.getText('Drive · since 6:20 am')).toBeVisible();
  await expect(newPhone.getText('Work · 2:00 am – 3:00 am')).toBeVisible();
});

test('an offline pre-trip and shift start reach the diary after a restart', async ({
  server,
  openPhone,
}) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);
  await phone.tap('Start shift');
  await phone.goOffline();
  await phone.tap('Start pre-trip');
  await completeCleanInspection(phone, 99_050);
  await phone.tap('Start shift');
  await expect(phone.getControl('End shift')).toBeVisible();

  await phone.restart();
  await phone.goOnline();

  await expect
    .poll(async () => (await getDiary(server, users.mia)).entries)
    .toMatchObject(['work', 'rest', 'work'].map((activity) => ({ activity, startOdo: 99_050 })));
});

test('ending a shift records Rest with the end odometer', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);
  await startShift(phone);

  await phone.tap('End shift');
  await phone.tap('End without a post-trip');
  await phone.fill('End odometer', '99200');
  await phone.fill('Why is there no post-trip?', 'Truck went straight to the workshop');
  await phone.tap('End shift');

  await expect
    .poll(async () => (await getDiary(server, users.mia)).entries.at(-1))
    .toMatchObject({ activity: 'rest', end: null, startOdo: 99_200 });
});

test('a missed entry that spans several replaces their time', async ({ server, openPhone }) => {
  const mia = await createDriverWithMorning(server);
  const phone = await openPhone(mia);
  await phone.openTab('Diary');
  await phone.tap('Add missed entry');

  await phone.pick(/^Start time/, '01:00');
  await phone.pick(/^End time/, '03:30');
  await phone.tap('Phone was flat');
  await phone.tap('Add entry');
  await expect(phone.getText(/already holds 1 h of Work and \d+ min of Drive/)).toBeVisible();
  await phone.tap('Replace');

  await expect(phone.getText('Drive · 3:30 am – 5:00 am')).toBeVisible();
  await expect.poll(async () => (await getDiary(server, mia)).entries.length).toBe(6);
});

test('a correction that another phone overtook can be made again', async ({
  server,
  openPhone,
}) => {
  const mia = await createDriverWithMorning(server);
  const [firstPhone, secondPhone] = [await openPhone(mia), await openPhone(mia)];
  await firstPhone.openTab('Diary');
  await secondPhone.openTab('Diary');
  await expect(secondPhone.getText(/^Rest · since/)).toBeVisible();
  await secondPhone.goOffline();
  await correctEndTime(secondPhone, /Work · 2:00 am/, '03:30');
  await correctEndTime(firstPhone, /Work · 2:00 am/, '03:10');
  await expect.poll(async () => (await getDiary(server, mia)).entries.length).toBe(5);

  await secondPhone.goOnline();
  await secondPhone.tap('Review');
  await expect(secondPhone.getText('corrected on another phone first')).toBeVisible();
  await secondPhone.tap('Correct it');
  await expect(secondPhone.getText('Today 2:00 am – 3:10 am')).toBeVisible();
  await secondPhone.tap('Save correction');

  await expect(firstPhone.getText('Work · 2:00 am – 3:30 am')).toBeVisible();
});
