const { closeSheet, openFromMore, scrollToText } = require('../support/officeSteps');
const { captureScreen, captureState, test } = require('./capture');

async function searchVehicles(phone, rego) {
  const searchResponse = phone.page.waitForResponse((response) => response.url().includes(rego));
  await phone.getControl('Search rego, make or model', 'searchbox').fill(rego);
  await searchResponse;
}

test('vehicle records', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.openTab('More');
  await captureScreen(phone, 'manager-vehicles', 'Service due', () => phone.tap(/Vehicles/));
  await searchVehicles(phone, 'XB18RD');
  await captureScreen(phone, 'manager-vehicle', 'To next service', () => phone.tap(/XB18RD/));
  await scrollToText(phone, 'History');
  await captureState(phone, 'manager-vehicle-history', 'Pre-trip');
  await phone.tap('Services');
  await phone.tap(/A service/);
  await captureState(phone, 'manager-service-record', 'Was due');
  await phone.tap('Remove');
  await captureState(phone, 'manager-service-removal', 'Remove this service record?');
  await phone.tap('Cancel');
  await phone.tap('Edit');
  await captureState(phone, 'manager-service-correction', 'Edit service record');
  await phone.tap('Back');
  await phone.tap('Add service record');
  await captureScreen(phone, 'manager-service-form', 'Work done');
  await phone.tap('Save service record');
  await captureState(phone, 'manager-service-form-errors', 'Work done');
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
  await captureScreen(phone, 'admin-vehicle-form', 'Add a vehicle');
  await phone.tap('Save vehicle');
  await captureState(phone, 'admin-vehicle-form-errors', 'Add a vehicle');
  await phone.tap('Back');
  await searchVehicles(phone, 'XQ72LM');
  await phone.tap(/XQ72LM/);
  await phone.tap('Edit vehicle');
  await scrollToText(phone, 'Size and mass');
  await captureState(phone, 'admin-vehicle-edit', 'Archive vehicle');
  await phone.tap(/Archive vehicle/);
  await captureState(phone, 'admin-vehicle-archive', 'Archive XQ72LM?');
});

test('drivers', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('admin');
  await phone.openTab('More');
  await captureScreen(phone, 'manager-drivers', 'Licence: valid', () => phone.tap(/Drivers/));
  await captureScreen(phone, 'manager-driver', 'Next shift', () => phone.tap(/Ben Tuala/));
});

test('the pickers', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await openFromMore(phone, /Inspections/);
  await phone.tap(/^Vehicle/);
  await captureState(phone, 'manager-vehicle-picker', 'Scania P360');
  await closeSheet(phone);
  await phone.tap(/^Driver/);
  await captureState(phone, 'manager-driver-picker', 'Choose a driver');
});
