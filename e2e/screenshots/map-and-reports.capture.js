const { addPhoto } = require('../support/inspectionSteps');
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

test('reports on the road', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('tom');
  await phone.openTab('More');
  await phone.tap(/reports/i);
  await phone.tap(/^Damage.*Closed/);
  await captureState(phone, 'driver-report', 'The customer paid');
  await phone.tap('Back');
  // Offline, so that the demo fleet does not change.
  await phone.goOffline();
  await phone.tap('New report');
  await captureState(phone, 'driver-report-type', 'Something else?');
  await phone.tap(/^Incident/, 'radio');
  await phone.fill('What happened?', 'A car cut in on the on-ramp. No contact and nobody hurt.');
  await captureState(phone, 'driver-report-form', 'call 000 first');
  await addPhoto(phone);
  await phone.fill('Where?', 'Hume Motorway, Mittagong');
  await phone.getControl(/GPS position/).scrollIntoViewIfNeeded();
  await captureState(phone, 'driver-report-form-details', 'Where?');
  await phone.tap('Send report');
  await captureState(phone, 'driver-report-result', 'Report saved');
  await phone.tap('Done');
  await captureState(phone, 'driver-reports', 'Not sent yet');
});
