const { captureState, expect, test } = require('./capture');

const MINUTE_MS = 60_000;

async function allowNotifications(phone) {
  await phone.tap('Turn on');
  await phone.tap('Continue');
}

async function waitForNotificationToast(phone) {
  const toast = phone.getText(/^Notification:/);
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
}

test('a drive that reaches its limit, offline', async ({ openDemoPhone, advanceTime }) => {
  const phone = await openDemoPhone('tom');
  await phone.tap('Turn on');
  await captureState(phone, 'driver-notifications', 'Sound rest alerts?');
  await phone.tap('Not now');
  await allowNotifications(phone);
  await phone.page.getByRole('timer').scrollIntoViewIfNeeded();
  await phone.goOffline();
  await advanceTime(68 * MINUTE_MS);
  await waitForNotificationToast(phone);
  await captureState(phone, 'driver-fatigue-warning', /^Rest due in/);
  await advanceTime(22 * MINUTE_MS);
  await waitForNotificationToast(phone);
  await captureState(phone, 'driver-fatigue-critical', /^Rest was due/);
  await phone.tap('Rest');
  await phone.tap('Skip');
  await advanceTime(6 * MINUTE_MS);
  await captureState(phone, 'driver-home-resting', 'rest to go');
  await advanceTime(12 * MINUTE_MS);
  await captureState(phone, 'driver-home-rested', 'You can work now');
});
