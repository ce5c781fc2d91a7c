const deliverySteps = require('../support/deliverySteps');
const steps = require('../support/inspectionSteps');
const { captureState, test } = require('./capture');

const STORAGE_MESSAGE = 'This phone could not save that';

/** Makes every later write to the preview's storage fail, as a full phone does. */
function failStorageWrites(phone) {
  return phone.page.evaluate(() => {
    globalThis.Storage.prototype.setItem = () => {
      throw new Error('QuotaExceededError');
    };
  });
}

test('a pre-trip on a full phone', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);
  await phone.tap('Start pre-trip');
  await steps.enterOdometer(phone, 99_050);
  await failStorageWrites(phone);
  await steps.passItems(phone, steps.TRUCK_ITEMS);
  await captureState(phone, 'driver-walk-around-not-saved', /^Not saved/);
  await phone.tap('Review and sign');
  await phone.drawSignature();
  await phone.tap('Sign and submit');
  await captureState(phone, 'driver-review-and-sign-not-saved', STORAGE_MESSAGE);
});

test('a diary change on a full phone', async ({ server, openPhone }) => {
  const { users } = await server.createFleet();
  const phone = await openPhone(users.mia);
  await phone.openTab('Diary');
  await phone.getControl('Work').waitFor();
  await failStorageWrites(phone);
  await phone.tap('Work');
  await captureState(phone, 'driver-diary-not-saved', STORAGE_MESSAGE);
});

test('a POD on a full phone', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia', stops: 1 }] });
  const phone = await openPhone(users.mia);
  await deliverySteps.openRunSheet(phone);
  await phone.tap(/^Coastal Grocers/);
  await phone.tap('Capture POD');
  await deliverySteps.signPod(phone);
  await failStorageWrites(phone);
  await phone.tap('Complete delivery');
  await captureState(phone, 'driver-pod-not-saved', STORAGE_MESSAGE);
});
