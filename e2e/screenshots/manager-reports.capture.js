const { captureScreen, captureState, test } = require('./capture');

test('reports in the office', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.openTab('More');
  await captureScreen(phone, 'manager-reports', /^Infringement/, () => phone.tap(/^Reports/));
  await captureScreen(phone, 'manager-report', 'Progress', () => phone.tap(/^Damage.*Open/));
  await phone.tap('Review report');
  await captureState(phone, 'manager-review-report', 'Mark as reviewed');
});
