const { captureScreen, captureState, test } = require('./capture');

test('live map', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await captureScreen(phone, 'manager-live-map', /^All \d/, () => phone.openTab('Live Map'));
  await phone.tap(/^\d+ trucks/);
  await captureState(phone, 'manager-live-map-cluster', /^All \d/);
  await phone.tap(/^Stale \d/);
  await captureState(phone, 'manager-live-map-stale', /^Stale$/);
  await phone.tap(/^All \d/);
  await phone.tap('Show list');
  await captureState(phone, 'manager-live-map-list', /^Seen /);
  await phone.getControl('Find a truck or driver', 'searchbox').fill('Tom');
  await phone.tap(/Tom Walker/);
  await captureState(phone, 'manager-live-map-sheet', 'Last ping');
});

test('no truck has reported a position', async ({ server, openPhone }) => {
  const { users } = await server.createFleet();
  const phone = await openPhone(users.manager);
  await phone.openTab('Live Map');
  await captureState(phone, 'manager-live-map-empty', 'No positions to show');
});
