const { openUsers } = require('../support/accountSteps');
const { openAdmin } = require('../support/officeSteps');
const { captureScreen, captureState, expect, test } = require('./capture');

const MAIL_DELAY_MS = 3 * 60_000;

test('users', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('admin');
  await openAdmin(phone);
  await captureScreen(phone, 'admin-users', 'Aisha Rahman', () => phone.tap(/Users/));
  await phone.page.getByRole('searchbox').fill('Nobody');
  await captureState(phone, 'admin-users-no-match', 'No one matches');
  await phone.page.getByRole('searchbox').fill('Mia');
  await expect(phone.getControl(/Mia Nguyen/)).toBeVisible();
  await captureScreen(phone, 'admin-user', 'Added', () => phone.tap(/Mia Nguyen/));
  await phone.tap(/Deactivate$/);
  await captureState(phone, 'admin-user-deactivate', 'Keep active');
  await phone.tap('Keep active');
  await phone.tap(/Change role/);
  await captureState(phone, 'admin-user-role', 'Save role');
  await phone.tap(/Manager/, 'radio');
  await captureState(phone, 'admin-user-role-warning', /lose the driver screens/);
});

test('an invitation', async ({ server, openDemoPhone, advanceTime }) => {
  const email = 'alexandra@example.com';
  const { users } = await server.createFleet({ deactivated: ['tom'] });
  const phone = await openDemoPhone();
  await phone.signIn(users.admin);
  await openUsers(phone);
  await phone.tap('Add user');
  await phone.tap('Add and send password');
  await captureState(phone, 'admin-user-form-errors', /^Enter /);
  await phone.fill('Full name', 'Alexandra Papadopoulos-Whitford');
  await phone.fill('E-mail', email);
  await captureScreen(phone, 'admin-user-form', 'Add driver');
  await phone.tap('Add and send password');
  await captureState(phone, 'admin-user-invited', 'Sending their one-time password');
  await advanceTime(MAIL_DELAY_MS);
  await phone.tap('Back');
  await captureState(phone, 'admin-users-mail-delayed', 'E-mail delayed');
});
