const { captureDocument, captureScreen, captureState, test } = require('./capture');

async function scrollToText(phone, text) {
  await phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('the roadside view and its PDF', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('tom');
  await phone.openTab('More');
  await phone.tap(/Roadside view/);
  await captureScreen(phone, 'driver-roadside', 'Sydney, AEDT');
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
  await captureScreen(phone, 'driver-roadside-day', 'Daily sheet');
  await scrollToText(phone, 'Corrected · original kept');
  await captureState(phone, 'driver-roadside-correction', 'Corrected · original kept');
  await captureDocument(await phone.openDocument(() => phone.tap('Share PDF')), 'diary-sheet');
});
