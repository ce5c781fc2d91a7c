const { openUsers, readMailValue } = require('../support/accountSteps');
const { capture, test } = require('./capture');

const MAIL_DELAY_MS = 3 * 60_000;

test('forgot password', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.fill('E-mail', 'mia@example.com');
  await phone.tap('Forgot password?');
  await capture(phone, 'forgot-password', 'Reset your password');
  await phone.tap('I have a code');
  await capture(phone, 'reset-password', 'Check your e-mail');
});

test('profile', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('mia');
  await phone.openTab('More');
  await phone.tap(/Mia Nguyen/);
  await capture(phone, 'profile', 'Operator');
  await phone.getControl(/Change password/).scrollIntoViewIfNeeded();
  await capture(phone, 'profile-settings', 'Permissions');
  await phone.tap(/Change password/);
  await capture(phone, 'change-password', 'Current password');
});

test('users', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('admin');
  await openUsers(phone);
  await capture(phone, 'admin-users', 'Aisha Rahman');
  await phone.page.getByRole('searchbox').fill('Mia');
  await phone.tap(/Mia Nguyen/);
  await capture(phone, 'admin-user', 'Added');
  await phone.tap(/Deactivate$/);
  await capture(phone, 'admin-user-deactivate', 'Keep active');
  await phone.tap('Keep active');
  await phone.tap(/Change role/);
  await capture(phone, 'admin-user-role', 'Save role');
  await phone.tap(/Manager/, 'radio');
  await capture(phone, 'admin-user-role-warning', /First check that/);
});

test('an invitation', async ({ server, openDemoPhone, advanceTime }) => {
  const email = 'alexandra@example.com';
  const { users } = await server.createFleet({ deactivated: ['tom'] });
  const phone = await openDemoPhone();
  await phone.signIn(users.admin);
  await openUsers(phone);
  await phone.tap('Add user');
  await phone.fill('Full name', 'Alexandra Papadopoulos-Whitford');
  await phone.fill('E-mail', email);
  await capture(phone, 'admin-user-form', 'Add driver');
  await phone.tap('Add and send password');
  await capture(phone, 'admin-user-invited', 'Sending their one-time password');
  await advanceTime(MAIL_DELAY_MS);
  await phone.tap('Back');
  await capture(phone, 'admin-users-mail-delayed', 'E-mail delayed');

  const driverPhone = await openDemoPhone();
  const password = await readMailValue(server, email, 'One-time password');
  await driverPhone.submitSignIn({ email, password });
  await capture(driverPhone, 'first-password', 'Choose your password');
});
