const { randomUUID } = require('node:crypto');
const { startShift } = require('../support/inspectionSteps');
const { captureScreen, captureState, test } = require('./capture');

test('today and a major defect', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await captureScreen(phone, 'manager-today', 'To act on', () => phone.restart());
  await captureScreen(phone, 'manager-defect', 'Waiting for repair', () =>
    phone.tap('Review: XK90PS out of service'),
  );
  await captureScreen(phone, 'manager-inspection', 'Open defect', () =>
    phone.tap('Open inspection'),
  );
  await phone.tap('Back');
  await phone.tap(/^No repair needed/);
  await captureScreen(phone, 'manager-no-repair-needed', 'Why is no repair needed?');
  await phone.tap('Back');
  await phone.tap(/^Tomorrow/);
  await captureState(phone, 'manager-shift-planned', 'No pre-trip yet');
  await phone.tap('Back');
  await phone.tap('Record repair');
  await phone.fill('Repaired by', 'Eastern Creek workshop');
  await phone.fill('Work done', 'Replaced the brake hose and tested for leaks');
  await phone.fill('Cost (optional)', '385.00');
  await captureScreen(phone, 'manager-record-repair', 'Work done');
  await phone.fill('Repaired by', '');
  await phone.tap('Sign off repair');
  await captureState(phone, 'manager-record-repair-errors', 'Say who did the repair');
  await phone.fill('Repaired by', 'Eastern Creek workshop');
  await phone.drawSignature();
  await phone.goOffline();
  await phone.tap('Sign off repair');
  await captureState(phone, 'manager-record-repair-failed', /signal/);
});

test('alerts', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await captureScreen(phone, 'manager-alerts', 'Acknowledge', () => phone.openTab('Alerts'));
  await phone.tap('Resolve');
  await captureState(phone, 'manager-resolve-alert', 'Resolve this alert?');
  await phone.tap('Cancel');
  await phone.tap('Type');
  await captureState(phone, 'manager-alert-filter', 'Records');
});

test('inspections', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await captureScreen(phone, 'manager-inspections', /Pre-trip · /, () => phone.tap('See all'));
  await phone.tap('Dates');
  await captureState(phone, 'manager-inspection-dates', 'Last 7 days');
});

test('defects', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.openTab('More');
  await captureScreen(phone, 'manager-more', 'Audit readiness');
  await captureScreen(phone, 'manager-defects', 'Needs repair', () => phone.tap('Defects'));
  await phone.tap(/^XV19RD/);
  await phone.getText('Sealed the lens').scrollIntoViewIfNeeded();
  await captureState(phone, 'manager-defect-history', 'Sealed the lens');
  await phone.tap(/^Defer the repair/);
  await captureScreen(phone, 'manager-defer-defect', 'Why can it wait?');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Raise a defect');
  await phone.tap(/^XB18RD/);
  await phone.tap('Tyres');
  await phone.tap(/^Major/, 'radio');
  await phone.fill('What is wrong?', 'Tyre fitter found a cut in the sidewall');
  await captureScreen(phone, 'manager-raise-defect', 'Which part?');
  await phone.goOffline();
  await phone.drawSignature();
  await phone.tap('Sign and report');
  await captureScreen(phone, 'manager-defect-raised', 'Defect raised');
});

test('a rejected record and an active shift', async ({ server, openDemoPhone }) => {
  const { users, vehicles } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const driverPhone = await openDemoPhone();
  await driverPhone.signIn(users.mia);
  await startShift(driverPhone);
  const requestAsMia = await server.connectAs(users.mia);
  const id = randomUUID();
  const payload = {
    id,
    vehicleId: vehicles.rigid.id,
    itemCode: 'lights',
    severity: 'minor',
    note: 'Left indicator not working',
    reportedAt: new Date(await server.getTime()).toISOString(),
  };
  await requestAsMia('POST', '/sync', { items: [{ id, table: 'defect_reports', payload }] });
  const report = { ...payload, id: randomUUID(), severity: 'major', note: 'No brake lights' };
  const requestAsManager = await server.connectAs(users.manager);
  await requestAsManager('POST', '/defects', report);
  const phone = await openDemoPhone();
  await phone.signIn(users.manager);
  await phone.openTab('Alerts');
  await captureScreen(phone, 'manager-rejected-record', 'What was sent', () =>
    phone.tap(/was not accepted/),
  );
  await phone.tap('Back');

  await captureScreen(phone, 'manager-shift', 'Actual', () =>
    phone.tap(/^(Stop using XB18RD|XB18RD used)/),
  );
  await phone.tap('Close shift');
  await captureState(phone, 'manager-close-shift', 'Close this shift?');
});

test('missing pre-trips, and a report that arrives during sign-off', async ({
  server,
  openDemoPhone,
}) => {
  const { users, vehicles } = await server.createFleet({
    shifts: [{ driver: 'mia' }, { driver: 'tom', vehicles: ['primeMover'] }],
  });
  const requestAsAdmin = await server.connectAs(users.admin);
  const reportedAt = new Date(await server.getTime()).toISOString();
  const reportDefect = (note) =>
    requestAsAdmin('POST', '/defects', {
      id: randomUUID(),
      vehicleId: vehicles.trailer.id,
      itemCode: 'brakes',
      severity: 'major',
      note,
      reportedAt,
    });
  await reportDefect('Air leak at the rear axle');
  const phone = await openDemoPhone();
  await phone.signIn(users.manager);
  await phone.tap('Review: YT41KP out of service');
  await phone.tap('Record repair');
  await reportDefect('The front axle is leaking too');
  await captureState(phone, 'manager-unseen-report', 'A new report has arrived');
  await phone.tap('Read the new report');
  await captureState(phone, 'manager-new-report', 'I have read it');
  await phone.tap('I have read it');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('View: 2 pre-trips missing');
  await captureState(phone, 'manager-missing-pre-trips', / · due /);
});

test('nothing to act on', async ({ server, openDemoPhone }) => {
  const { users } = await server.createFleet();
  const phone = await openDemoPhone();
  await phone.signIn(users.manager);
  await captureState(phone, 'manager-today-all-clear', 'All clear');
  await phone.openTab('Alerts');
  await captureState(phone, 'manager-no-alerts', 'No alerts');
  await phone.openTab('More');
  for (const [rowName, stateName, expectedText] of [
    ['Inspections', 'manager-no-inspections', 'are kept here'],
    ['Defects', 'manager-no-defects', 'are listed here'],
    ['Run-sheets', 'manager-no-run-sheets', 'Open the schedule'],
    ['Reports', 'manager-no-reports', 'No reports'],
  ]) {
    await phone.tap(rowName);
    await captureState(phone, stateName, expectedText);
    await phone.tap('Back');
  }
});
