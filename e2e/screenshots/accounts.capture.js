const { readMailValue } = require('../support/accountSteps');
const { captureScreen, captureState, getDemoLogin, test } = require('./capture');

test('sign-in', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await captureScreen(phone, 'account-sign-in', 'Forgot password?');
  await phone.tap('Sign in');
  await captureState(phone, 'account-sign-in-errors', 'Enter your password');
  await phone.submitSignIn({ ...getDemoLogin('mia'), password: 'not-the-password' });
  await captureState(phone, 'account-sign-in-refused', 'Wrong credentials');
});

test('forgot password', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.fill('E-mail', 'mia@example.com');
  await phone.tap('Forgot password?');
  await captureScreen(phone, 'account-forgot-password', 'Reset your password');
  await phone.tap('I have a code');
  await captureScreen(phone, 'account-reset-password', 'Check your e-mail');
});

test('the first password', async ({ server, openPhone }) => {
  const { operatorId, users } = await server.createFleet();
  const email = `aisha.${operatorId.slice(0, 4)}@example.com`;
  const request = await server.connectAs(users.admin);
  await request('POST', '/users', { role: 'driver', name: 'Aisha Rahman', email });
  const phone = await openPhone();
  const password = await readMailValue(server, email, 'One-time password');
  await phone.submitSignIn({ email, password });
  await captureScreen(phone, 'account-first-password', 'Choose your password');
});

test('profile', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('mia');
  await phone.openTab('More');
  await phone.tap(/Mia Nguyen/);
  await captureScreen(phone, 'account-profile', 'Operator');
  await phone.tap(/Change password/);
  await captureScreen(phone, 'account-change-password', 'Current password');
  await phone.tap('Save password');
  await captureState(phone, 'account-change-password-errors', 'Current password');
});
