const { enterOdometer } = require('../support/inspectionSteps');
const { captureState, test } = require('./capture');

const DRIVER_DATA_URL = /\/(diary|driver\/overview|inspections|runsheets)(\?|$)/;
const TAB_SCREENS = [
  { tabName: 'Home', name: 'driver-home', title: 'Haulbook' },
  { tabName: 'Run-sheet', name: 'driver-run-sheet', title: 'Run-sheet' },
  { tabName: 'Diary', name: 'driver-diary', title: 'Work diary' },
  { tabName: 'Inspect', name: 'driver-inspections', title: 'Inspections' },
];

async function captureTabs(phone, stateName) {
  for (const { tabName, name, title } of TAB_SCREENS) {
    await phone.openTab(tabName);
    await captureState(phone, `${name}-${stateName}`, title);
  }
}

test('a first launch before any data has arrived', async ({ server, openPhone }) => {
  const { users } = await server.createFleet();
  const phone = await openPhone();
  await phone.page.route(DRIVER_DATA_URL, () => {});
  await phone.signIn(users.mia);
  await captureTabs(phone, 'loading');

  await phone.page.route(DRIVER_DATA_URL, (route) => route.abort());
  await phone.restart();
  await captureTabs(phone, 'error');
});

test('a new driver with nothing rostered', async ({ server, openPhone }) => {
  const { users } = await server.createFleet();
  const phone = await openPhone(users.mia);
  await captureTabs(phone, 'empty');
  await phone.openTab('More');
  await phone.tap(/My roster/);
  await captureState(phone, 'driver-roster-empty', 'Nothing rostered');
  await phone.tap('Back');
  await phone.tap(/Unsent records/);
  await captureState(phone, 'driver-unsent-records-empty', 'The office has every record');
});

test('a refused camera', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);
  await phone.page.evaluate(() => globalThis.localStorage.setItem('permission/camera', 'blocked'));
  await phone.tap('Start pre-trip');
  await enterOdometer(phone, 99_050);
  await phone.choose('Brakes', 'Defect');
  await phone.tap('Add photo');
  await captureState(phone, 'driver-camera-blocked', 'Open settings');
});

test('a record that the office did not accept', async ({ server, openPhone }) => {
  const { users } = await server.createFleet();
  const phone = await openPhone(users.mia);
  await phone.openTab('Diary');
  await phone.goOffline();
  // The server refuses an entry that starts after its own time.
  await phone.context.clock.fastForward('01:00:00');
  await phone.tap('Work');
  await phone.goOnline();
  await phone.tap('Review');
  await captureState(phone, 'driver-unsent-records-refused', 'Not accepted');
});
