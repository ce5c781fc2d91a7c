const { addPhoto } = require('../support/inspectionSteps');
const { captureScreen, captureState, test } = require('./capture');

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
  await captureScreen(phone, 'driver-report-form', 'call 000 first');
  await addPhoto(phone);
  await phone.fill('Where?', 'Hume Motorway, Mittagong');
  await phone.getControl(/GPS position/).scrollIntoViewIfNeeded();
  await captureState(phone, 'driver-report-form-details', 'Where?');
  await phone.tap('Send report');
  await captureScreen(phone, 'driver-report-result', 'Report saved');
  await phone.tap('Done');
  await captureState(phone, 'driver-reports', 'Not sent yet');
});
