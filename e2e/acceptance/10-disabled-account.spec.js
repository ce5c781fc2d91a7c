const { deactivateUser } = require('../support/accountSteps');
const { expect, test } = require('../support/fixtures');

test('a deactivated user is told that the account is disabled', async ({ server, openPhone }) => {
  const { users } = await server.createFleet();
  await deactivateUser(await openPhone(users.admin), users.mia.name);
  const phone = await openPhone();

  await phone.submitSignIn(users.mia);

  await expect(phone.getText('Account disabled – contact your operator')).toBeVisible();
});
