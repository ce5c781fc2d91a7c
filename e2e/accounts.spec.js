const { deactivateUser, openUsers, readMailValue } = require('./support/accountSteps');
const { expect, test } = require('./support/fixtures');

test('deactivation ends a live sign-in', async ({ server, openPhone }) => {
  const { users } = await server.createFleet();
  const driverPhone = await openPhone(users.mia);

  await deactivateUser(await openPhone(users.admin), users.mia.name);

  await expect(driverPhone.getControl('Sign in')).toBeVisible();
  await expect(driverPhone.getText('Account disabled – contact your operator')).toBeVisible();
});

test('a role change switches a live sign-in to the new tabs', async ({ server, openPhone }) => {
  const { users } = await server.createFleet();
  const driverPhone = await openPhone(users.mia);
  const adminPhone = await openPhone(users.admin);
  await openUsers(adminPhone);
  await adminPhone.tap(new RegExp(users.mia.name));

  await adminPhone.tap(/Change role/);
  await adminPhone.tap(/Manager/, 'radio');
  await adminPhone.tap('Save role');

  await expect(driverPhone.getControl(/^Today/, 'tab')).toBeVisible();
});

test('a forgotten password is replaced with an e-mailed code', async ({ server, openPhone }) => {
  const { email } = (await server.createFleet()).users.mia;
  const password = 'three blue trailers';
  const phone = await openPhone();
  await phone.fill('E-mail', email);
  await phone.tap('Forgot password?');
  await phone.tap('Send code');
  await expect(phone.getText('Check your e-mail')).toBeVisible();

  await phone.fill('Code', await readMailValue(server, email, 'Code'));
  await phone.fill('New password', password);
  await phone.tap('Save and sign in');
  await phone.signOut();

  await phone.signIn({ email, password });
  await expect(phone.getControl('Home', 'tab')).toBeVisible();
});
