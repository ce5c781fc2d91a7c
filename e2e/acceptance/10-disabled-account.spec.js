const { expect, test } = require('../support/fixtures');

test('a deactivated user is told that the account is disabled', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ deactivated: ['mia'] });
  const phone = await openPhone();

  await phone.submitSignIn(users.mia);

  await expect(phone.getText('Account disabled – contact your operator')).toBeVisible();
});
