const { captureState, captureDocument, test } = require('./capture');

async function scrollToText(phone, text) {
  await phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openFatigue(phone) {
  await phone.openTab('More');
  await phone.tap('Fatigue');
}

test('the roadside view and its PDF', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('tom');
  await phone.openTab('More');
  await phone.tap(/Roadside view/);
  await captureState(phone, 'driver-roadside', 'Sydney, AEDT');
  await phone.tap('Share PDF');
  await captureState(phone, 'driver-roadside-share', 'Share diary sheets');
  await captureDocument(
    await phone.openDocument(() => phone.tap('Share 28 days')),
    'diary-summary',
  );
  await phone.page.mouse.move(160, 400);
  await phone.page.mouse.wheel(0, 400);
  await captureState(phone, 'driver-roadside-days', /corrections/);
  await phone.tap(/corrections$/);
  await captureState(phone, 'driver-roadside-day', 'Daily sheet');
  await scrollToText(phone, 'Corrected · original kept');
  await captureState(phone, 'driver-roadside-correction', 'Corrected · original kept');
  await captureDocument(await phone.openDocument(() => phone.tap('Share PDF')), 'diary-sheet');
});

test('a driver’s diary today, for a manager', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await openFatigue(phone);
  await phone.tap(/Tom Walker/);
  await captureState(phone, 'manager-driver-diary', 'Entries');
  await phone.pick(/Choose a day$/, '2026-10-04');
  await captureState(phone, 'manager-driver-diary-empty', 'No entries on this day');
});

test('a day with a possible breach', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await openFatigue(phone);
  await phone.tap('Possible breaches');
  await phone.tap(/Ben Tuala/);
  await captureState(phone, 'manager-driver-diary-breach', 'Entries');
  await scrollToText(phone, /signed/i);
  await captureState(phone, 'manager-driver-diary-signature', /signed/i);
});
