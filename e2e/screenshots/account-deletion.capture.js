const { openUsers } = require('../support/accountSteps');
const { openAccountDeletion } = require('../support/deletionSteps');
const { captureScreen, captureState, test } = require('./capture');

test('account deletion', async ({ server, openDemoPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openDemoPhone();
  await phone.signIn(users.mia);
  await openAccountDeletion(phone, 'Mia Nguyen');
  await captureScreen(phone, 'account-delete', 'Erased now');
  await phone.fill('Your password', users.mia.password);
  await phone.tap('Delete account');
  await captureState(phone, 'account-delete-confirm', 'Delete for good');
  await phone.goOffline();
  await phone.tap('Delete for good');
  await captureState(phone, 'account-delete-offline', /You need a signal/);
  await phone.goOnline();
  await phone.tap('Delete account');
  await phone.tap('Delete for good');
  await captureState(phone, 'account-deleted', /Your account has been deleted/);

  await phone.signIn(users.admin);
  await openUsers(phone);
  await phone.tap(/Mia Nguyen/);
  await captureState(phone, 'admin-user-deleted', 'Contact details erased');
});
