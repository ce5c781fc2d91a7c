async function openAccountDeletion(phone, name) {
  await phone.openTab('More');
  await phone.tap(new RegExp(name));
  await phone.tap(/Delete my account/);
}

async function submitAccountDeletion(phone, password) {
  await phone.fill('Your password', password);
  await phone.tap('Delete account');
  await phone.tap('Delete for good');
}

module.exports = { openAccountDeletion, submitAccountDeletion };
