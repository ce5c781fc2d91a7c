const { expect } = require('@playwright/test');

async function openUsers(phone) {
  await phone.openTab('More');
  await phone.tap(/Admin$/);
  await phone.tap(/Users/);
}

/** From an admin's tabs, to the result of deactivating the user with this name. */
async function deactivateUser(phone, name) {
  await openUsers(phone);
  await phone.tap(new RegExp(name));
  await phone.tap(/Deactivate$/);
  await phone.tap('Deactivate now');
  await expect(phone.getControl('Reactivate')).toBeVisible();
}

/** Returns the text after "<label>: " in the newest e-mail to recipient. */
async function readMailValue(server, recipient, label) {
  const { body } = (await server.deliverMail(recipient)).at(-1);
  return body.match(new RegExp(`${label}: (\\S+)`))[1];
}

/** Signs in with the e-mailed one-time password and replaces it with password. */
async function acceptInvitation(phone, server, { email, password }) {
  const oneTimePassword = await readMailValue(server, email, 'One-time password');
  await phone.submitSignIn({ email, password: oneTimePassword });
  await phone.fill('New password', password);
  await phone.tap('Save and continue');
  await expect(phone.getControl('More', 'tab')).toBeVisible();
}

module.exports = { acceptInvitation, deactivateUser, openUsers, readMailValue };
