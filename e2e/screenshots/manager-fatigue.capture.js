const { openFromMore, scrollToText } = require('../support/officeSteps');
const { captureScreen, captureState, test } = require('./capture');

test('the fleet’s fatigue', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.openTab('More');
  await captureScreen(phone, 'manager-fatigue', 'rest soon', () => phone.tap(/Fatigue/));
  await phone.tap('Possible breaches');
  await captureState(phone, 'manager-breaches', /over the/);
  await phone.tap(/Ben Tuala/);
  await captureState(phone, 'manager-driver-diary-breach', 'Entries');
  await scrollToText(phone, /signed/i);
  await captureState(phone, 'manager-driver-diary-signature', /signed/i);
});

test('a driver’s diary', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await openFromMore(phone, /Fatigue/);
  await captureScreen(phone, 'manager-driver-diary', 'Entries', () => phone.tap(/Tom Walker/));
  await phone.pick(/Choose a day$/, '2026-10-04');
  await captureState(phone, 'manager-driver-diary-empty', 'No entries on this day');
});
