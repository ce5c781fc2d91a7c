const { expect } = require('@playwright/test');

/** From the run-sheet, arrives at the current stop and opens its POD form. */
async function openPodForm(phone) {
  await phone.tap('Arrived');
  await expect(phone.getText(/^Stop \d+ of \d+$/)).toBeVisible();
  await phone.tap('Capture POD');
}

async function signPod(phone, receiverName = 'Priya Shah') {
  await phone.fill('Receiver’s name', receiverName);
  await phone.drawSignature();
}

/** From the run-sheet, delivers the current stop with a signature, and stays on that stop. */
async function deliverCurrentStop(phone, receiverName = 'Priya Shah') {
  await openPodForm(phone);
  await signPod(phone, receiverName);
  await phone.tap('Complete delivery');
  await expect(phone.getText(`Signed by ${receiverName}`)).toBeVisible();
}

/** Opens the run-sheet tab and waits until its stops are on the phone. */
async function openRunSheet(phone) {
  await phone.openTab('Run-sheet');
  await expect(phone.getText(/^\d+ of \d+ delivered/)).toBeVisible();
}

/** Returns the stops of today's only run-sheet; `request` is from server.connectAs. */
async function listStops(request) {
  const { items } = await request('GET', '/runsheets');
  return items[0].stops;
}

module.exports = { deliverCurrentStop, listStops, openPodForm, openRunSheet, signPod };
