const { expect } = require('@playwright/test');

/** Chooses a driver by name, or a vehicle by rego, in the open sheet. */
function chooseOption(phone, text) {
  return phone.page.getByRole('dialog').getByRole('button', { name: text }).click();
}

/** Fills the open shift form. Times are HH:mm, and default to 6 am to 3 pm. */
async function fillShiftForm(phone, { driverName, rego, trailerRegos = [], startTime, endTime }) {
  if (startTime) await phone.pick('Start time', startTime);
  if (endTime) await phone.pick('Finish time', endTime);
  await phone.tap('Choose a driver');
  await chooseOption(phone, driverName);
  await phone.tap('Choose a truck');
  await chooseOption(phone, rego);
  for (const trailerRego of trailerRegos) {
    await phone.tap('Add a trailer');
    await chooseOption(phone, trailerRego);
  }
}

/** Adds a shift on the day that Schedule shows, and ends there. */
async function createShift(phone, shift) {
  await phone.openTab('Schedule');
  await phone.tap('New shift');
  await fillShiftForm(phone, shift);
  await phone.tap('Save shift');
  await expect(phone.getControl('New shift')).toBeVisible();
}

/** Opens a driver's first shift from Schedule. */
async function openShift(phone, driverName) {
  await phone.tap(new RegExp(`^${driverName}, \\d`));
  await expect(phone.getText('Actual')).toBeVisible();
}

module.exports = { chooseOption, createShift, fillShiftForm, openShift };
