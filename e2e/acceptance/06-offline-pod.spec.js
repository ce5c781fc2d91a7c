const steps = require('../support/deliverySteps');
const { expect, test } = require('../support/fixtures');

const MINUTE_MS = 60_000;
// From 5 s, six doublings reach the 5 min limit.
const FAILURES_TO_MAX_BACKOFF = 7;

async function deliverOffline({ server, openPhone }) {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia', stops: 2 }] });
  const phone = await openPhone(users.mia);
  await steps.openRunSheet(phone);
  await phone.goOffline();
  await steps.deliverCurrentStop(phone);
  return { phone, manager: users.manager };
}

/** Opens the manager's view of the run-sheet, which does not show the delivery yet. */
async function openOffice({ openPhone, manager }) {
  const office = await openPhone(manager);
  await office.tap(/0 of 2/);
  await office.tap(/Mia Nguyen/);
  await expect(office.getControl(/^Coastal Grocers/)).toBeVisible();
  return office;
}

function expectDeliveryWithinOneMinute(office) {
  return expect(office.getControl(/^Coastal Grocers.*Delivered.*Signed/)).toBeVisible({
    timeout: MINUTE_MS,
  });
}

test('a POD signed offline shows as delivered, also after a restart', async ({
  server,
  openPhone,
}) => {
  const { phone } = await deliverOffline({ server, openPhone });

  await phone.restart();
  await steps.openRunSheet(phone);

  await expect(phone.getControl(/Coastal Grocers.*not sent yet.*Delivered/)).toBeVisible();
});

test('a POD signed offline reaches the manager within 1 min of reconnecting', async ({
  server,
  openPhone,
}) => {
  const { phone, manager } = await deliverOffline({ server, openPhone });
  const office = await openOffice({ openPhone, manager });

  await phone.goOnline();

  await expectDeliveryWithinOneMinute(office);
});

test('reconnecting does not wait for a backoff of 5 min', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const { phone, manager } = await deliverOffline({ server, openPhone });
  for (let index = 0; index < FAILURES_TO_MAX_BACKOFF; index += 1) {
    const failedSync = phone.page.waitForEvent('requestfailed', (request) =>
      request.url().endsWith('/sync'),
    );
    await advanceTime(5 * MINUTE_MS);
    await failedSync;
  }
  const office = await openOffice({ openPhone, manager });

  await phone.goOnline();

  await expectDeliveryWithinOneMinute(office);
});
