const { captureState, test } = require('./capture');

test('tracking without permission', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('tom');
  await phone
    .getControl('Fix it')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureState(phone, 'driver-tracking-off', /^Tracking off/);
  await phone.tap('Fix it');
  await captureState(phone, 'driver-tracking-permission', 'Share your location on shift?');
});
