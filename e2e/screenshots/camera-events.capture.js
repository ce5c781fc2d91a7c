const { captureState, test } = require('./capture');

test('camera events', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.openTab('Alerts');
  await phone.tap(/^Type/);
  await phone.tap('Cameras', 'radio');
  await captureState(phone, 'manager-camera-alert', '3 events close together');
  await phone.tap(/Harsh braking/);
  await captureState(phone, 'manager-camera-event', 'Around the same time');
  await phone.tap(/In use/);
  await phone.tap('Cameras');
  await phone.getText('History').evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await captureState(phone, 'manager-vehicle-camera-events', 'Lane departure');
});
