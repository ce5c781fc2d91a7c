const { writeActivityChanges } = require('../support/diarySteps');
const { captureScreen, captureState, test } = require('./capture');

const MINUTE_MS = 60_000;

test('the diary and its changes, offline', async ({ openDemoPhone, advanceTime }) => {
  const phone = await openDemoPhone('tom');
  await phone.openTab('Diary');
  await captureScreen(phone, 'driver-diary', /^Drive · since/);
  await phone.goOffline();

  await phone.tap('Rest');
  await captureState(phone, 'driver-diary-odometer', 'Rest started');
  await phone.tap('Skip');
  await advanceTime(12 * MINUTE_MS);
  await phone.tap('Drive');
  await captureState(phone, 'driver-diary-short-rest', 'Keep resting');
  await phone.tap('Keep resting');

  await phone.tap(/Rest · since/);
  await captureState(phone, 'driver-diary-entry', 'Correct this entry');
  await phone.tap(/Add a note/);
  await captureState(phone, 'driver-diary-note', 'Save note');
  await phone.tap('Refuelling');
  await phone.tap('Save note');

  await phone.tap(/Drive · /);
  await phone.tap(/Correct this entry/);
  await phone.pick(/^End time/, '11:10');
  await phone.tap('Forgot to tap');
  await phone.page.mouse.wheel(0, -400);
  await captureScreen(phone, 'driver-diary-correction', 'Save correction');
  await phone.tap('Save correction');
  await phone.getText('Original').scrollIntoViewIfNeeded();
  await captureState(phone, 'driver-diary-corrected', 'Original');

  await phone.tap(/Rest · since/);
  await phone.tap(/Remove this entry/);
  await captureState(phone, 'driver-diary-removal', 'Remove entry');
  await phone.tap('Tapped by mistake');
  await phone.tap('Remove entry');

  await phone.tap('Previous day');
  await captureState(phone, 'driver-diary-past-day', 'Confirm this day');
  await phone.tap('Confirm this day');
  await phone.drawSignature();
  await captureScreen(phone, 'driver-diary-confirm', 'Sign and confirm');
  await phone.tap('Sign and confirm');

  await phone.tap('Add missed entry');
  await phone.pick(/^Start time/, '06:00');
  await phone.pick(/^End time/, '10:00');
  await phone.tap('Phone was flat');
  await phone.tap('Add entry');
  await captureState(phone, 'driver-diary-replace', 'Replace what is recorded?');
  await phone.tap('Change the times');
  await phone.pick(/^End time/, '05:00');
  await phone.tap('Add entry');
  await captureState(phone, 'driver-diary-conflict', 'The end must be after the start');
});

test('the night that daylight saving ends', async ({ server, openPhone }) => {
  await server.setTime('2027-04-04T06:00:00+10:00');
  const { users } = await server.createFleet();
  await writeActivityChanges(server, users.mia, [
    ['drive', 6],
    ['rest', 2],
  ]);
  const phone = await openPhone(users.mia);
  await phone.openTab('Diary');
  await captureState(phone, 'driver-diary-clock-change', 'Daylight saving ends');
  await phone.tap(/Drive · /);
  await phone.tap(/Correct this entry/);
  await phone.pick(/^End time/, '02:30');
  await phone.choose('Which 2:30 am?', 'Second (AEST)');
  await captureState(phone, 'driver-diary-repeated-time', 'this time happens twice');
});
