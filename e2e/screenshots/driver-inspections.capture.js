const steps = require('../support/inspectionSteps');
const { captureDocument, captureScreen, captureState, test } = require('./capture');

const MINUTE_MS = 60_000;

async function enterPlausibleOdometer(phone, label = 'Odometer') {
  const hint = await phone.getText(/^Last reading/).textContent();
  const lastKm = Number(hint.match(/([\d,]+) km/)[1].replaceAll(',', ''));
  await phone.fill(label, String(lastKm + 12));
}

async function confirmRepairs(phone) {
  for (const option of await phone.page.getByRole('radio', { name: 'Fixed', exact: true }).all()) {
    await option.click();
  }
}

test('a pre-trip with a major defect, offline', async ({ openDemoPhone, advanceTime }) => {
  const phone = await openDemoPhone('mia');
  await captureState(phone, 'driver-home', 'Pre-trip comes first');
  await phone.goOffline();
  await phone.tap('Start shift');
  await captureState(phone, 'driver-pre-trip-gate', 'Do your pre-trip inspection first');
  await phone.tap('Start pre-trip');
  await enterPlausibleOdometer(phone);
  await captureScreen(phone, 'driver-inspection-setup', 'Start walk-around');
  await phone.tap('Start walk-around');
  await phone.choose('Brakes', 'Defect');
  await phone.tap('Save defect');
  await captureState(phone, 'driver-defect-sheet-errors', 'Brakes defect');
  await phone.tap(/^Major/, 'radio');
  await phone.tap('Air leak');
  await phone.fill('What is wrong?', 'Air leak, left steer wheel');
  await steps.addPhoto(phone);
  await captureState(phone, 'driver-defect-sheet', 'Brakes defect');
  await phone.tap('Save defect');
  await confirmRepairs(phone);
  await phone.choose('Lights', 'Pass');
  await captureScreen(phone, 'driver-walk-around', 'items to go');
  await steps.passItems(phone, steps.TRUCK_ITEMS.slice(2));
  await phone.tap(/^Next: trailer/);
  await captureState(phone, 'driver-walk-around-trailer', 'YT41KP');
  await phone.tap('Not fixed', 'radio');
  await captureState(phone, 'driver-repair-dispute', 'What is still wrong?');
  await phone.tap('Cancel');
  await confirmRepairs(phone);
  await steps.passItems(phone, steps.TRAILER_ITEMS);
  await advanceTime(9 * MINUTE_MS);
  await phone.tap('Review and sign');
  await phone.drawSignature();
  await captureScreen(phone, 'driver-review-and-sign', 'Your signature');
  await phone.tap('Sign and submit');
  await captureScreen(phone, 'driver-major-defect', 'Do not drive');
  await phone.tap('Back to Home');
  await captureState(phone, 'driver-home-out-of-service', 'is out of service');
  await phone.tap(/to send/);
  await captureScreen(phone, 'driver-unsent-records', 'Pre-trip inspection');
  await phone.tap('Back');
  await phone.openTab('Inspect');
  await phone.tap(/XQ72LM.*not sent yet/);
  await captureState(phone, 'driver-inspection', 'Brakes defect');
  await captureDocument(await phone.openDocument(() => phone.tap('Share PDF')), 'inspection-pdf');
  await phone.tap('Open photo 1');
  await captureScreen(phone, 'driver-photo-viewer', 'Photo 1 of 1');
});

test('a clean pre-trip', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('priya');
  await phone.tap('Start pre-trip');
  await phone.goOffline();
  await enterPlausibleOdometer(phone);
  await phone.tap('Start walk-around');
  await captureState(phone, 'driver-known-defects', 'items to go');
  await confirmRepairs(phone);
  await steps.passItems(phone, steps.TRUCK_ITEMS);
  await steps.signInspection(phone);
  await captureState(phone, 'driver-inspection-signed', 'Pre-trip signed');
  await phone.tap('Back to Home');
  await captureState(phone, 'driver-home-ready', 'Ready to go');
});

test('during a shift', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('tom');
  await phone.tap('Swap vehicle');
  await captureScreen(phone, 'driver-choose-vehicles', 'Swap vehicles');
  await phone.tap('Back');
  await phone.tap('End shift');
  await captureScreen(phone, 'driver-end-shift', 'One last walk-around');
  await phone.tap('End without a post-trip');
  await phone.tap('End shift');
  await captureState(phone, 'driver-end-shift-skip-errors', 'Say why there is no post-trip');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.openTab('Inspect');
  await captureScreen(phone, 'driver-inspections', 'Clear');
  await phone.openTab('More');
  await captureScreen(phone, 'driver-more', 'Sign out');
  await phone.tap(/^My roster/);
  await captureScreen(phone, 'driver-roster', 'Tomorrow');
});

test('a defect between inspections, offline', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('tom');
  await phone.tap(/Report a defect/);
  await phone.goOffline();
  await phone.tap('Tyres');
  await captureScreen(phone, 'driver-report-defect', 'Which part?');
  await steps.fillDefect(phone, { severity: 'Minor', note: 'Uneven wear on the left steer tyre' });
  await phone.drawSignature();
  await phone.tap('Sign and report');
  await captureScreen(phone, 'driver-defect-reported', 'Defect reported');
});

test('a breakdown mid-shift and a swap, offline', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('tom');
  await phone.tap('Report a defect');
  await phone.goOffline();
  await phone.tap('Brakes');
  await steps.fillDefect(phone, { severity: 'Major', note: 'Air pressure keeps dropping' });
  await phone.drawSignature();
  await phone.tap('Sign and report');
  await phone.tap('Back to Home');
  await phone.restart();
  await captureState(phone, 'driver-home-breakdown', 'Offline – last session used');
  await phone.tap('Swap vehicle');
  await phone.tap(/XA66ZL/, 'checkbox');
  await phone.tap('Continue');
  await enterPlausibleOdometer(phone, 'End odometer');
  await captureState(phone, 'driver-swap-odometer', 'Continue to pre-trip');
  await phone.tap('Continue to pre-trip');
  await phone.tap('Back');
  await captureState(phone, 'driver-home-swap', 'Sign it, then finish the swap');
});
