const { captureState, test } = require('./capture');

test('live map', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.openTab('Live Map');
  await captureState(phone, 'manager-live-map', /^All \d/);
  await phone.tap(/^\d+ trucks/);
  await captureState(phone, 'manager-live-map-cluster', /^All \d/);
  await phone.restart();
  await phone.openTab('Live Map');
  await phone.tap('Show list');
  await captureState(phone, 'manager-live-map-list', /^Seen /);
  await phone.getControl('Find a truck or driver', 'searchbox').fill('Tom');
  await phone.tap(/Tom Walker/);
  await captureState(phone, 'manager-live-map-sheet', 'Last ping');
});

test('reports in the office', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.openTab('More');
  await phone.tap(/^Reports/);
  await captureState(phone, 'manager-reports', 'Infringement');
  await phone.tap(/^Damage.*Open/);
  await captureState(phone, 'manager-report', 'Clipped the gate post');
  await phone.tap('Review report');
  await captureState(phone, 'manager-review-report', 'Mark as reviewed');
});
