const steps = require('../support/deliverySteps');
const { addPhoto } = require('../support/inspectionSteps');
const { captureScreen, captureState, expect, test } = require('./capture');

test('a driver works through stops offline', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('tom');
  await captureScreen(phone, 'driver-home-driving', 'Open stop');
  await steps.openRunSheet(phone);
  await phone.goOffline();
  await phone.tap(/^Hume Produce Markets/);
  await captureScreen(phone, 'driver-stop', 'Load sheet');
  await phone.tap('Arrived');
  await captureState(phone, 'driver-stop-arrived', 'Your diary still shows Drive');
  await phone.tap(/load sheet$/);
  await addPhoto(phone);
  await captureScreen(phone, 'driver-load-sheet', 'Consignment number');
  await phone.tap('Save load sheet');
  await phone.tap('Capture POD');
  await phone.tap('Complete delivery');
  await captureState(phone, 'driver-pod-errors', 'Enter the receiver’s name');
  await phone.choose('Can someone sign?', 'Receiver unavailable');
  await phone.tap('Nobody on site');
  await addPhoto(phone);
  await captureState(phone, 'driver-pod-unavailable', 'Why could nobody sign?');
  await phone.choose('Can someone sign?', 'Receiver signs');
  await steps.signPod(phone);
  await captureScreen(phone, 'driver-pod', 'Receiver’s signature');
  await phone.tap('Complete delivery');
  await captureState(phone, 'driver-stop-delivered', 'Signed by Priya Shah');
  await phone.tap('Back');
  await captureScreen(phone, 'driver-run-sheet', 'not sent yet');
  await phone.tap(/^Highlands Rural/);
  await phone.tap('Can’t deliver');
  await phone.tap('Site closed');
  await captureScreen(phone, 'driver-stop-failure', 'Why can’t you deliver?');
  await phone.tap('Mark as failed');
  await captureState(phone, 'driver-stop-failed', 'Not delivered');
  await phone.tap('Back');
  await expect(phone.getText('1 failed')).toBeVisible();
  await phone.openTab('Home');
  await phone.tap('End shift');
  await captureState(phone, 'driver-end-shift-open-stops', 'not finished');
});

test('a driver looks at the run-sheet before the shift', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('mia');
  await phone.openTab('Run-sheet');
  await captureState(phone, 'driver-run-sheet-planned', 'delivered');
  await phone.tap(/^Tomorrow/);
  await captureScreen(phone, 'driver-run-sheet-upcoming', /^Shift /);
});

test('the office removes a stop that has a draft', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia', stops: 1 }] });
  const request = await server.connectAs(users.manager);
  const phone = await openPhone(users.mia);
  await steps.openRunSheet(phone);
  await phone.tap(/^Coastal Grocers/);
  await phone.tap('Capture POD');
  await steps.signPod(phone);
  const [stop] = await steps.listStops(request);
  await request('DELETE', `/stops/${stop.id}`);
  await captureState(phone, 'driver-pod-stop-removed', 'took this stop off');
  await phone.tap('Back');
  await phone.tap('Back');
  await captureState(phone, 'driver-run-sheet-stop-removed', 'No run-sheet today');
});
