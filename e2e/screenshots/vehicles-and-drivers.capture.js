const { captureState, test } = require('./capture');

async function openFromMore(phone, name) {
  await phone.openTab('More');
  await phone.tap(name);
}

async function openVehicle(phone, rego) {
  await phone.getControl('Search rego, make or model', 'searchbox').fill(rego);
  await phone.tap(new RegExp(rego));
}

function scrollTo(phone, text) {
  return phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('vehicle records', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await openFromMore(phone, /Vehicles/);
  await captureState(phone, 'manager-vehicles', 'Service due');
  await openVehicle(phone, 'XB18RD');
  await captureState(phone, 'manager-vehicle', 'To next service');
  await scrollTo(phone, 'History');
  await captureState(phone, 'manager-vehicle-history', 'Pre-trip');
  await phone.tap('Services');
  await phone.tap(/A service/);
  await captureState(phone, 'manager-service-record', 'Was due');
  await phone.page.mouse.click(100, 20);
  await phone.tap('Add service record');
  await captureState(phone, 'manager-service-form', 'Work done');
  await scrollTo(phone, 'Provider');
  await captureState(phone, 'manager-service-form-next', 'Next service by');
  await phone.tap('Back');
  await phone.tap(/Update odometer/);
  await phone.fill('Odometer', '201000');
  await phone.tap('Save odometer');
  await captureState(phone, 'manager-odometer-correction', 'Reason for the correction');
});

test('a vehicle that is out of service', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await openFromMore(phone, /Vehicles/);
  await phone.tap('Out of service');
  await phone.tap(/^[A-Z0-9]{6}.*Out of service/);
  await captureState(phone, 'manager-vehicle-out-of-service', 'Open defects');
});

test('the vehicle form', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('admin');
  await openFromMore(phone, /Vehicles/);
  await phone.tap('Add');
  await captureState(phone, 'admin-vehicle-add', 'Add a vehicle');
  await phone.tap('Back');
  await openVehicle(phone, 'XQ72LM');
  await phone.tap('Edit vehicle');
  await scrollTo(phone, 'Size and mass');
  await captureState(phone, 'admin-vehicle-edit', 'Archive vehicle');
  await phone.tap(/Archive vehicle/);
  await captureState(phone, 'admin-vehicle-archive', 'Archive XQ72LM?');
});

test('drivers', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('admin');
  await openFromMore(phone, /Drivers/);
  await captureState(phone, 'manager-drivers', 'Licence: valid');
  await phone.getControl('Search name or licence', 'searchbox').fill('mia');
  await phone.tap(/Mia Nguyen/);
  await captureState(phone, 'manager-driver', 'Next shift');
  await scrollTo(phone, 'Recent shifts');
  await captureState(phone, 'manager-driver-activity', 'Recent shifts');
});

test('the pickers', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await openFromMore(phone, /Inspections/);
  await phone.tap(/^Vehicle/);
  await captureState(phone, 'manager-vehicle-picker', 'Scania P360');
  await phone.page.mouse.click(100, 8);
  await phone.tap(/^Driver/);
  await captureState(phone, 'manager-driver-picker', 'Choose a driver');
});
