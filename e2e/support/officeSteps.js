const { acceptInvitation } = require('./accountSteps');

/** Creates an empty operator with the shipped command, and signs its admin in on phone. */
async function startOperator(server, phone, admin) {
  await server.runCommand([
    'create-operator',
    '--name=Hume Haulage',
    '--admin-name=Ann Lee',
    `--admin-email=${admin.email}`,
  ]);
  await acceptInvitation(phone, server, admin);
}

async function openFromMore(phone, rowName) {
  await phone.openTab('More');
  await phone.tap(rowName);
}

function openAdmin(phone) {
  return openFromMore(phone, /^\W*Admin/);
}

async function openFromAdmin(phone, rowName) {
  await openAdmin(phone);
  await phone.tap(rowName);
}

/** Taps a corner of the backdrop, because on a small phone the sheet covers its centre. */
function closeSheet(phone) {
  return phone.getControl('Close').click({ position: { x: 10, y: 10 } });
}

function scrollToText(phone, text) {
  return phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

module.exports = {
  closeSheet,
  openAdmin,
  openFromAdmin,
  openFromMore,
  scrollToText,
  startOperator,
};
