const { randomUUID } = require('node:crypto');
const { readFile } = require('node:fs/promises');
const { expect, test } = require('../support/fixtures');

const START = '2027-03-01T06:00:00+11:00';
const END = '2027-03-01T16:00:00+11:00';
const SIGNATURE = {
  width: 300,
  height: 150,
  strokes: [
    [
      [10, 80],
      [140, 20],
    ],
  ],
};

/** Works Mia's nine-hour shift for ten hours and 200 km. */
async function workShift(server, { users, vehicles, shifts }) {
  const { id: vehicleId, odometerKm } = vehicles.rigid;
  const shiftId = shifts[0].id;
  const preTripId = randomUUID();
  const requestAtStart = await server.connectAs(users.mia);
  const { checklists } = await requestAtStart('GET', '/driver/overview');
  const checklist = checklists.find(({ vehicleType }) => vehicleType === 'rigid');
  const items = checklist.items.map(({ code }) => ({ code, result: 'pass' }));
  await requestAtStart('POST', '/inspections', {
    id: randomUUID(),
    kind: 'pre',
    startedAt: START,
    signedAt: START,
    odometerKm,
    fitToDrive: true,
    signature: SIGNATURE,
    inspections: [{ id: preTripId, vehicleId, checklistId: checklist.id, items }],
  });
  await requestAtStart('POST', '/shifts/start', {
    id: randomUUID(),
    shiftId,
    startedAt: START,
    vehicleId,
    preTripIds: [preTripId],
    odometerKm,
  });
  await requestAtStart('POST', '/diary', { id: randomUUID(), activity: 'drive', start: START });

  await server.setTime(END);
  const requestAtEnd = await server.connectAs(users.mia);
  await requestAtEnd('POST', '/diary', { id: randomUUID(), activity: 'rest', start: END });
  await requestAtEnd('POST', '/shifts/close', {
    id: randomUUID(),
    shiftId,
    closedAt: END,
    odometerKm: odometerKm + 200,
  });
}

test('10 h against 9 h rostered and 200 km pay $540.00 and are flagged', async ({
  server,
  openPhone,
}) => {
  const fleet = await server.createFleet({ shifts: [{ plannedStart: START }] });
  await workShift(server, fleet);
  const phone = await openPhone(fleet.users.admin);

  await phone.openTab('More');
  await phone.tap(/^\W*Admin/);
  await phone.tap(/Pay rates/);
  await phone.tap('Add pay rate');
  await phone.fill('Hourly rate', '40');
  await phone.fill('Overtime after', '8');
  await phone.fill('Overtime multiplier', '1.5');
  await phone.fill('Distance rate', '0.5');
  await phone.tap('Save pay rate');
  await expect(phone.getText('$40.00/h · $0.50/km')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap(/Pay reconciliation/);
  await phone.tap('Show this week');

  const line = phone.getControl(/Mia Nguyen/);
  await expect(line).toContainText('$320.00 ordinary + $120.00 overtime + $100.00 distance');
  await expect(line).toContainText('$540.00');
  await expect(line).toContainText('Flagged');

  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Export')]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /Mia Nguyen,.*,flagged,.*,540\.00,/,
  );

  await phone.tap('Approve');
  await phone.tap('Approve pay');
  await expect(line).toContainText('Approved');
});
