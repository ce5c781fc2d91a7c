const { chooseOption, fillShiftForm, openShift } = require('../support/scheduleSteps');
const { captureScreen, captureState, test } = require('./capture');

test('the day’s schedule', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await captureScreen(phone, 'manager-schedule', /\d of \d stops/, () => phone.openTab('Schedule'));
  await phone.tap('Tuesday 2 March 2027');
  await phone.tap('Vehicles');
  await captureState(phone, 'manager-schedule-vehicles', 'Needs a truck');
  await phone.tap(/^Swap truck/);
  await captureState(phone, 'manager-swap-truck', 'Swap XK90PS');
});

test('copying a week', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.openTab('Schedule');
  await phone.tap('Next week');
  await phone.tap('Next week');
  await phone.tap('Copy last week');
  await captureState(phone, 'manager-copy-week', /will be added/);
});

test('a shift with a refusal and a fatigue warning', async ({ openDemoPhone, server }) => {
  const { users } = await server.createFleet({
    shifts: [{ driver: 'tom', plannedStart: '2027-03-01T14:00:00+11:00' }],
  });
  const phone = await openDemoPhone();
  await phone.signIn(users.manager);
  await phone.openTab('Schedule');
  await phone.tap('New shift');
  await captureScreen(phone, 'manager-shift-form', 'Choose a truck');
  await phone.tap('Save shift');
  await captureState(phone, 'manager-shift-form-errors', 'Choose a driver');
  await phone.tap('Choose a truck');
  await captureState(phone, 'manager-choose-truck', /XB18RD is with/);
  await chooseOption(phone, 'XB18RD');
  await phone.tap('Choose a driver');
  await chooseOption(phone, 'Mia Nguyen');
  await captureState(phone, 'manager-shift-refusal', /XB18RD is with/);
  await phone.tap('Back');
  await phone.tap('Discard');

  await phone.tap('Tuesday 2 March 2027');
  await phone.tap('New shift');
  await fillShiftForm(phone, {
    driverName: 'Tom Walker',
    rego: 'XQ72LM',
    trailerRegos: ['YT41KP'],
    startTime: '05:00',
  });
  await captureState(phone, 'manager-shift-warning', /gets 6 h rest/);
  await phone.tap('Save anyway');
  await captureState(phone, 'manager-schedule-warning', '5 am – 3 pm');
  await openShift(phone, 'Tom Walker');
  await captureState(phone, 'manager-shift-fatigue', /gets 6 h rest/);
  await phone.tap('Cancel shift');
  await captureState(phone, 'manager-cancel-shift', 'Cancel this shift?');
});
