const { openAdmin } = require('../support/officeSteps');
const { captureScreen, captureState, test } = require('./capture');

test('checklists, settings and the audit log', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('admin');
  await openAdmin(phone);
  await captureScreen(phone, 'admin-home', 'People and fleet');

  await captureScreen(phone, 'admin-operator-settings', 'Business name', () =>
    phone.tap(/Operator settings/),
  );
  await phone.fill('Office phone', '02 5550 0199');
  await phone.goOffline();
  await phone.tap('Save settings');
  await captureState(phone, 'admin-operator-settings-not-saved', /^No signal. Check/);
  await phone.goOnline();
  await phone.tap('Back');
  await phone.tap('Discard');

  await captureScreen(phone, 'admin-audit-log', /2027, /, () => phone.tap(/Audit log/));
  await phone.tap('Defects');
  await captureState(phone, 'admin-audit-log-defects', /recorded the repair/);
  await phone.tap('Back');

  await captureScreen(phone, 'admin-checklists', 'Prime mover', () => phone.tap(/Checklists/));
  await phone.tap(/Rigid truck/);
  await phone.tap('Add item');
  await phone.tap('Name', 'textbox');
  await phone.fill('Name', 'Fire extinguisher');
  await phone.fill('Guidance', 'Charged and in date');
  await phone.fill('Common faults', 'Missing\nOut of date\nGauge in the red');
  await captureState(phone, 'admin-checklist-item', 'New item');
  await phone.tap('Save item');
  await captureScreen(phone, 'admin-checklist-editor', 'Publish version');
  await phone.tap('Reorder');
  await captureState(phone, 'admin-checklist-reorder', 'Done');
});
