const { scrollToText } = require('../support/officeSteps');
const { captureScreen, captureState, test } = require('./capture');

test('camera events', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.openTab('Alerts');
  await phone.tap(/^Type/);
  await phone.tap('Cameras', 'radio');
  await captureState(phone, 'manager-camera-alert', '3 events close together');
  await captureScreen(phone, 'manager-camera-event', 'Around the same time', () =>
    phone.tap(/Harsh braking/),
  );
  await phone.tap(/In use/);
  await phone.tap('Cameras');
  await scrollToText(phone, 'History');
  await captureState(phone, 'manager-vehicle-camera-events', 'Lane departure');
});
