const { expect, test } = require('../support/fixtures');
const { startShift } = require('../support/inspectionSteps');

const MINUTE_MS = 60_000;

test('a 10 min rest does not count, and the countdown keeps running', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);
  await startShift(phone);
  const deadline = await phone.getText(/^Rest by/).textContent();
  await expect(phone.getText('All sent')).toBeVisible();
  // A response that arrives while advanceTime moves the two clocks would be taken as clock skew.
  await phone.goOffline();

  await advanceTime(180 * MINUTE_MS);
  await phone.tap('Rest');
  await expect(phone.getText(/^Counts from/)).toBeVisible();
  await advanceTime(10 * MINUTE_MS);
  await phone.tap('Work');
  await phone.tap('End rest anyway');

  await expect(phone.getText(/^Rest by/)).toHaveText(deadline);
  // 125 minutes remain, less the real time that the test has taken.
  await expect(phone.getControl(/^2 h [2-5] min until rest$/, 'timer')).toBeVisible();
});
