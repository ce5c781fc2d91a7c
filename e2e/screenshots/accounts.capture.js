const { captureState, test } = require('./capture');

test('forgot password', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.fill('E-mail', 'mia@example.com');
  await phone.tap('Forgot password?');
  await captureState(phone, 'forgot-password', 'Reset your password');
  await phone.tap('I have a code');
  await captureState(phone, 'reset-password', 'Check your e-mail');
});

test('profile', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('mia');
  await phone.openTab('More');
  await phone.tap(/Mia Nguyen/);
  await captureState(phone, 'profile', 'Operator');
  await phone.getControl(/Change password/).scrollIntoViewIfNeeded();
  await captureState(phone, 'profile-settings', 'Permissions');
  await phone.tap(/Change password/);
  await captureState(phone, 'change-password', 'Current password');
});
