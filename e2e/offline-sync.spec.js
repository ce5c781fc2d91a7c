const { expect, test } = require('./support/fixtures');
const steps = require('./support/inspectionSteps');

const HOUR_MS = 3_600_000;

async function listInspections(server, manager) {
  const request = await server.connectAs(manager);
  const { items } = await request('GET', '/inspections');
  return Promise.all(items.map(({ id }) => request('GET', `/inspections/${id}`)));
}

/** Lets the next request to path reach the server, then drops its response. */
function loseNextResponse(phone, url) {
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  return phone.context.route(url, dropResponse, { times: 1 });
}

test('an inspection signed offline arrives once after a restart and lost responses', async ({
  server,
  openPhone,
}) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);
  await expect(phone.getControl('Start pre-trip')).toBeVisible();
  await phone.goOffline();
  await steps.reportMajorBrakeDefect(phone);
  await phone.restart();
  await expect(phone.getText('Offline – last session used')).toBeVisible();
  await expect(phone.getText('XB18RD is out of service')).toBeVisible();
  await loseNextResponse(phone, `${server.url}/sync`);
  await loseNextResponse(phone, `${server.url}/uploads`);

  await phone.goOnline();

  await expect(phone.getText('All sent')).toBeVisible({ timeout: 60_000 });
  const inspections = await listInspections(server, users.manager);
  expect(inspections).toHaveLength(1);
  expect(inspections[0].items[0].photos).toMatchObject([{ isUploaded: true }]);
});

test('a half-written defect survives the app being killed', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);
  await phone.tap('Start pre-trip');
  await phone.goOffline();
  await steps.enterOdometer(phone, 99_050);
  await phone.choose('Brakes', 'Pass');
  await phone.choose('Lights', 'Defect');
  await steps.fillDefect(phone, { severity: 'Minor', note: 'Left indicator out' });

  await phone.restart();
  await phone.tap('Resume pre-trip');

  await expect(phone.getControl('What is wrong?', 'textbox')).toHaveValue('Left indicator out');
  await phone.tap('Save defect');
  await expect(phone.getText('2 of 7 checked')).toBeVisible();
  await expect(phone.getText('Left indicator out · 1 photo')).toBeVisible();
});

test('a whole shift worked offline is sent after its token has expired', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);
  await expect(phone.getControl('Start pre-trip')).toBeVisible();
  await phone.goOffline();
  await steps.startShift(phone, 99_050);
  await advanceTime(4 * HOUR_MS);
  await phone.restart();
  await phone.tap('End shift');
  await phone.tap('Start post-trip');
  await steps.completeCleanInspection(phone, 99_310);
  await phone.tap('End shift');
  await expect(phone.getText('Shift finished')).toBeVisible();

  await phone.goOnline();

  await expect(phone.getText('All sent')).toBeVisible();
  const requestAsMia = await server.connectAs(users.mia);
  const { shifts } = await requestAsMia('GET', '/driver/overview');
  expect(shifts).toMatchObject([
    { status: 'closed', endOdometerKm: 99_310, isPostTripSkipped: false },
  ]);
});

test('records left by one user are hidden from the next and sent in the first name', async ({
  server,
  openPhone,
}) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const phone = await openPhone(users.mia);
  await phone.context.route(`${server.url}/sync`, (route) => route.abort());
  await steps.reportMajorBrakeDefect(phone);
  await phone.tap('Back to Home');
  await phone.signOut();
  await phone.signIn(users.tom);
  await phone.openTab('Inspect');
  await expect(phone.getText('No inspections yet')).toBeVisible();

  await phone.context.unroute(`${server.url}/sync`);
  await phone.restart();

  await expect
    .poll(() => listInspections(server, users.manager))
    .toMatchObject([{ driver: { name: 'Mia Nguyen' } }]);
});
