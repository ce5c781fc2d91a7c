const { randomUUID } = require('node:crypto');
const { expect, test } = require('./support/fixtures');

const getTime = (timeOfDay) => `2027-03-01T${timeOfDay}:00+11:00`;

/** Records driving from 2:00 am to 4:00 am, then rest, and corrects the end to 3:30 am. */
async function recordCorrectedDrive(server, driver) {
  const request = await server.connectAs(driver);
  const drive = { id: randomUUID(), activity: 'drive', start: getTime('02:00'), startOdo: 99_010 };
  const rest = { id: randomUUID(), activity: 'rest', start: getTime('04:00') };
  for (const entry of [drive, rest]) {
    await request('POST', '/diary', { ...entry, recordedAt: entry.start });
  }
  const payload = {
    id: randomUUID(),
    reason: 'Forgot to tap Rest',
    recordedAt: getTime('05:00'),
    entries: [{ ...drive, id: randomUUID(), correctsId: drive.id, end: getTime('03:30') }],
  };
  const items = [{ id: payload.id, table: 'diary_corrections', payload }];
  const { results } = await request('POST', '/sync', { items });
  expect(results).toMatchObject([{ code: null }]);
}

async function openRoadside(phone) {
  await phone.openTab('More');
  await phone.tap(/Roadside view/);
  await expect(phone.getText('Sydney, AEDT')).toBeVisible();
}

async function openRoadsideAfterOfflineRestart({ server, openPhone }) {
  const { users } = await server.createFleet();
  await recordCorrectedDrive(server, users.mia);
  const phone = await openPhone(users.mia);
  await openRoadside(phone);
  await phone.goOffline();
  await phone.restart();
  await openRoadside(phone);
  return phone;
}

test('the roadside view opens a day offline after a restart', async ({ server, openPhone }) => {
  const phone = await openRoadsideAfterOfflineRestart({ server, openPhone });

  await phone.tap(/^Mon 1 Mar/);

  await expect(phone.getText('Drive · 2:00 am – 3:30 am')).toBeVisible();
});

test('28 daily sheets are shared offline after a restart', async ({ server, openPhone }) => {
  const phone = await openRoadsideAfterOfflineRestart({ server, openPhone });

  await phone.tap('Share PDF');
  const documentPage = await phone.openDocument(() => phone.tap('Share 28 days'));

  await expect(documentPage.getByText('Work diary daily sheet')).toHaveCount(28);
  await expect(documentPage.getByText('Forgot to tap Rest')).toBeVisible();
});

test('a manager sees a correction with its original and reason', async ({ server, openPhone }) => {
  const { users } = await server.createFleet();
  await recordCorrectedDrive(server, users.mia);
  const phone = await openPhone(users.manager);

  await phone.openTab('More');
  await phone.tap('Fatigue');
  await phone.tap(/Mia Nguyen/);

  await expect(phone.getText('Drive · 2:00 am – 3:30 am')).toBeVisible();
  await expect(phone.getText('Drive 2:00 am – 4:00 am')).toBeVisible();
  await expect(phone.getText('Forgot to tap Rest')).toBeVisible();
});
