const { openShift } = require('../support/scheduleSteps');
const { captureDocument, captureScreen, captureState, test } = require('./capture');

const DELIVERIES_CARD = /\d+ run-sheets/;

async function openRunSheet(phone, driverName) {
  await phone.tap(DELIVERIES_CARD);
  await phone.tap(new RegExp(`${driverName}.* delivered`));
}

function scrollToText(phone, text) {
  return phone.getText(text).evaluate((element) => element.scrollIntoView());
}

test('the day’s run-sheets', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await scrollToText(phone, 'Deliveries');
  await captureState(phone, 'manager-today-deliveries', DELIVERIES_CARD);
  await phone.tap(DELIVERIES_CARD);
  await captureScreen(phone, 'manager-run-sheets', /failed at/);
  await phone.tap(/Aisha Rahman.* delivered/);
  await phone.tap(/Refused by the receiver/);
  await captureState(phone, 'manager-stop-failed', /Could not deliver/);
  await phone.tap('Rebook');
  await captureState(phone, 'manager-rebook-stop', /\d stops$/);
});

test('a run-sheet and a proof of delivery', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.tap(DELIVERIES_CARD);
  await captureScreen(phone, 'manager-run-sheet', /^Stops$/, () =>
    phone.tap(/Tom Walker.* delivered/),
  );
  await scrollToText(phone, /km planned/);
  await captureState(phone, 'manager-run-sheet-totals', /total load/);
  await phone.tap(/^.?Coastal Grocers/);
  await captureState(phone, 'manager-stop-delivered', /Load sheet/);
  await captureScreen(phone, 'manager-proof-of-delivery', 'Photos', () =>
    phone.tap(/Proof of delivery/),
  );
  const documentPage = await phone.openDocument(() => phone.tap('Share PDF'));
  await captureDocument(documentPage, 'manager-proof-of-delivery-pdf');
});

test('reordering stops', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await openRunSheet(phone, 'Tom Walker');
  await phone.tap('Reorder');
  await captureState(phone, 'manager-reorder-stops', 'Save order');
});

test('the planned distance', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await openRunSheet(phone, 'Tom Walker');
  await phone.tap(/km planned/);
  await captureState(phone, 'manager-planned-distance', 'Use the truck route');
});

test('the stop form', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await openRunSheet(phone, 'Tom Walker');
  await phone.tap(/14 Finlay Rd/);
  await captureState(phone, 'manager-stop', 'Edit stop');
  await phone.tap('Edit stop');
  await phone.fill('Address', '2 Sydney Rd, Goulburn');
  await captureState(phone, 'manager-stop-form-moved', /coordinates are still for/);
  await scrollToText(phone, 'Delivery window');
  await captureState(phone, 'manager-stop-form-window', 'Delivery window');
  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.tap('Add stop');
  await captureScreen(phone, 'manager-stop-form', 'Find this address');
  await phone.tap('Save stop');
  await captureState(phone, 'manager-stop-form-errors', 'Enter the address');
  await phone.tap(/Choose a saved site/);
  await captureState(phone, 'manager-saved-sites', 'Botany Freight Store');
});

test('the summary on a shift', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.openTab('Schedule');
  await openShift(phone, 'Aisha Rahman');
  await scrollToText(phone, /^Run-sheet$/);
  await captureState(phone, 'manager-run-sheet-summary', /failed at/);
});

test('an empty run-sheet', async ({ openDemoPhone, server }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openDemoPhone();
  await phone.signIn(users.manager);
  await phone.openTab('Schedule');
  await openShift(phone, 'Mia Nguyen');
  await phone.tap(/Build the run-sheet/);
  await captureState(phone, 'manager-run-sheet-empty', 'No stops yet');
});
