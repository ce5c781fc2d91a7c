const { randomUUID } = require('node:crypto');
const { openAdmin, openFromMore, startOperator } = require('../support/officeSteps');
const { captureState, test } = require('./capture');

const EMPTY_SCREENS = [
  ['manager-vehicles', /Vehicles/, /^No vehicles yet/],
  ['manager-drivers', /Drivers/, 'No drivers yet'],
  ['manager-fatigue', /Fatigue/, 'No drivers yet'],
  ['manager-pay', /Pay reconciliation/, 'No pay rate yet.'],
  ['manager-readiness', /Audit readiness/, 'No figures yet'],
];
const EMPTY_ADMIN_SCREENS = [
  ['admin-pay-rates', /Pay rates/, 'No pay rate yet'],
  ['admin-integrations', /Integrations/, 'Nothing connected yet'],
];

test('an operator with no records', async ({ server, openDemoPhone }) => {
  const phone = await openDemoPhone();
  const email = `ann.${randomUUID()}@example.com`;
  await startOperator(server, phone, { email, password: 'a password for the office' });
  await captureState(phone, 'admin-setup-guide', 'No vehicles yet');

  for (const [name, rowName, expectedText] of EMPTY_SCREENS) {
    await openFromMore(phone, rowName);
    await captureState(phone, `${name}-empty`, expectedText);
    await phone.tap('Back');
  }
  await openAdmin(phone);
  for (const [name, rowName, expectedText] of EMPTY_ADMIN_SCREENS) {
    await phone.tap(rowName);
    await captureState(phone, `${name}-empty`, expectedText);
    await phone.tap('Back');
  }
});
