const { capture, test } = require('./capture');

test('camera events', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.openTab('Alerts');
  await phone.tap(/^Type/);
  await phone.tap('Cameras', 'radio');
  await capture(phone, 'manager-camera-alert', '3 events close together');
  await phone.tap(/Harsh braking/);
  await capture(phone, 'manager-camera-event', 'Around the same time');
  await phone.tap(/In use/);
  await phone.tap('Cameras');
  await phone.getText('History').evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await capture(phone, 'manager-vehicle-camera-events', 'Lane departure');
});
