const steps = require('../support/inspectionSteps');
const { captureState, test } = require('./capture');

const LONG_NOTE = 'Air leaks from the left steer brake chamber whenever the pedal is held. '
  .repeat(55)
  .trim();

test('a defect note of nearly 4,000 characters', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const driverPhone = await openPhone(users.mia);
  await driverPhone.tap('Start pre-trip');
  await steps.enterOdometer(driverPhone, 99_050);
  await steps.answerWithDefect(driverPhone, {
    label: 'Brakes',
    severity: 'Major',
    note: LONG_NOTE,
  });
  await captureState(driverPhone, 'driver-walk-around-long-note', 'Review and sign');
  await driverPhone.tap('Review and sign');
  await driverPhone.drawSignature();
  await captureState(driverPhone, 'driver-review-and-sign-long-note', 'Your signature');
  await driverPhone.tap('Sign and submit');
  await captureState(driverPhone, 'driver-major-defect-long-note', 'Do not drive');
  await driverPhone.tap('Back to Home');
  await captureState(driverPhone, 'driver-home-long-note', 'is out of service');

  const managerPhone = await openPhone(users.manager);
  await captureState(managerPhone, 'manager-today-long-note', /out of service/i);
  await managerPhone.openTab('Alerts');
  await captureState(managerPhone, 'manager-alerts-long-note', /Air leaks/);
  await managerPhone.openTab('More');
  await managerPhone.tap(/^\W*Defects/);
  await captureState(managerPhone, 'manager-defects-long-note', /Air leaks/);
  await managerPhone.tap(/Air leaks/);
  await captureState(managerPhone, 'manager-defect-long-note', 'Record repair');
});
