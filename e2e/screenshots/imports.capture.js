const steps = require('../support/importSteps');
const { captureScreen, captureState, test } = require('./capture');

const STOPS = [
  'Date,Driver,Site,Address,Window start,Window end',
  '1/3/2027,Mia Nguyen,Bunnings Alexandria,"8-40 Euston Rd, Alexandria NSW",1pm,2:30pm',
  '1/3/2027,Mia Nguyen,Hill Farm,Past the second cattle grid,,',
].join('\n');

test('import of vehicles', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('admin');
  await steps.openVehicleImport(phone);
  await captureScreen(phone, 'admin-import', 'Columns you need');
  await steps.chooseFile(phone, 'Choose file', 'PK\x03\x04', 'Fleet list.xlsx');
  await captureState(phone, 'import-file-problem', 'Check this file');
  await steps.chooseFile(phone, 'Choose another file', steps.INVALID_VEHICLES);
  await captureState(phone, 'import-errors', /^Fix 1 row/);
  const previewResponse = phone.page.waitForResponse('**/imports/vehicles/preview');
  await steps.chooseFile(phone, 'Choose the fixed file', steps.FIXED_VEHICLES);
  await captureState(phone, 'import-preview', 'Import 3 vehicles');

  // The demo fleet is shared, so the import does not reach the server.
  const json = { ...(await (await previewResponse).json()), isImported: true };
  await phone.page.route('**/imports/vehicles', (route) => route.fulfill({ json }));
  await phone.tap('Import 3 vehicles');
  await captureState(phone, 'import-result', '3 vehicles imported');
});

test('import of stops', async ({ server, openDemoPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openDemoPhone();
  await phone.signIn(users.manager);
  await phone.openTab('Schedule');
  await phone.tap('Import stops');
  await steps.chooseFile(phone, 'Choose file', STOPS, 'Monday.csv');
  await captureState(phone, 'import-stops', '2 rows checked');
  await phone.tap('Import 2 stops');
  await captureState(phone, 'import-stops-unlocated', '2 stops not on the map');
  await phone.tap('Find addresses');
  await captureState(phone, 'import-stops-not-found', 'Addresses not found');
});
