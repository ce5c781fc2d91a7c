const { capture, test } = require('./capture');

test('tracking without permission', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('tom');
  await phone
    .getControl('Fix it')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture(phone, 'driver-tracking-off', /^Tracking off/);
  await phone.tap('Fix it');
  await capture(phone, 'driver-tracking-permission', 'Share your location on shift?');
});
