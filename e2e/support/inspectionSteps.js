const { expect } = require('@playwright/test');

const TRAILER_ITEMS = ['Brakes', 'Lights', 'Tyres', 'Load restraint', 'Coupling'];
const TRUCK_ITEMS = [
  'Brakes',
  'Lights',
  'Tyres',
  'Load restraint',
  'Fluids',
  'Mirrors',
  'Coupling',
];

async function enterOdometer(phone, odometerKm) {
  await phone.fill('Odometer', String(odometerKm));
  await phone.tap('Start walk-around');
}

async function passItems(phone, labels) {
  for (const label of labels) await phone.choose(label, 'Pass');
}

/** Adds a camera photo, allowing the camera if this phone has not been asked yet. */
async function addPhoto(phone) {
  await phone.tap('Add photo');
  const explainerButton = phone.getControl('Continue');
  const removeButton = phone.getControl('Remove photo 1');
  await expect(explainerButton.or(removeButton)).toBeVisible();
  if (await explainerButton.isVisible()) await explainerButton.click();
  await expect(removeButton).toBeVisible();
}

async function fillDefect(phone, { severity, note }) {
  await phone.tap(new RegExp(`^${severity}`), 'radio');
  await phone.fill('What is wrong?', note);
  await addPhoto(phone);
}

/** Marks one item as a defect and passes the vehicle's other items. */
async function answerWithDefect(phone, { items = TRUCK_ITEMS, label, severity, note }) {
  await phone.choose(label, 'Defect');
  await fillDefect(phone, { severity, note });
  await phone.tap('Save defect');
  await passItems(
    phone,
    items.filter((item) => item !== label),
  );
}

async function signInspection(phone) {
  await phone.tap('Review and sign');
  await phone.drawSignature();
  await phone.tap('Sign and submit');
  await expect(phone.getControl('Back to Home')).toBeVisible();
}

/** From the odometer step of a truck with no trailer to its result screen. */
async function completeCleanInspection(phone, odometerKm) {
  await enterOdometer(phone, odometerKm);
  await passItems(phone, TRUCK_ITEMS);
  await signInspection(phone);
}

/** From Home, signs a clean pre-trip of the allocated rigid and starts the shift. */
async function startShift(phone, odometerKm = 99_050) {
  await phone.tap('Start pre-trip');
  await completeCleanInspection(phone, odometerKm);
  await phone.tap('Start shift');
  await expect(phone.getControl('End shift')).toBeVisible();
}

/** From Home, signs a pre-trip of the allocated rigid with a major brake defect. */
async function reportMajorBrakeDefect(phone) {
  await phone.tap('Start pre-trip');
  await enterOdometer(phone, 99_050);
  await answerWithDefect(phone, {
    label: 'Brakes',
    severity: 'Major',
    note: 'Air leak at the left steer wheel',
  });
  await signInspection(phone);
}

module.exports = {
  addPhoto,
  answerWithDefect,
  completeCleanInspection,
  enterOdometer,
  fillDefect,
  passItems,
  reportMajorBrakeDefect,
  signInspection,
  startShift,
  TRAILER_ITEMS,
  TRUCK_ITEMS,
};
