const { openUsers } = require('../support/accountSteps');
const { openAccountDeletion } = require('../support/deletionSteps');
const { capture, test } = require('./capture');

test('account deletion', async ({ server, openDemoPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openDemoPhone();
  await phone.signIn(users.mia);
  await openAccountDeletion(phone, 'Mia Nguyen');
  await capture(phone, 'delete-account', 'Erased now');
  await phone.fill('Your password', users.mia.password);
  await phone.tap('Delete account');
  await capture(phone, 'delete-account-confirm', 'Delete for good');
  await phone.goOffline();
  await phone.tap('Delete for good');
  await capture(phone, 'delete-account-offline', /You need a signal/);
  await phone.goOnline();
  await phone.tap('Delete account');
  await phone.tap('Delete for good');
  await capture(phone, 'account-deleted', /Your account has been deleted/);

  await phone.signIn(users.admin);
  await openUsers(phone);
  await phone.tap(/Mia Nguyen/);
  await capture(phone, 'admin-user-deleted', 'Contact details erased');
});
