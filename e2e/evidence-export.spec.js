const { randomUUID } = require('node:crypto');
const { pathToFileURL } = require('node:url');
const { extractSharedExport, openAuditReadiness } = require('./support/evidenceSteps');
const { expect, test } = require('./support/fixtures');

test('a manager shares an export whose pages show a driver’s report', async ({
  server,
  openPhone,
  page,
}, testInfo) => {
  const description = 'Clipped the <b>gate</b> & post';
  const { users, vehicles } = await server.createFleet();
  const requestAsDriver = await server.connectAs(users.mia);
  await requestAsDriver('POST', '/reports', {
    id: randomUUID(),
    type: 'damage',
    vehicleId: vehicles.rigid.id,
    occurredAt: '2027-03-01T05:00:00+11:00',
    description,
  });
  const phone = await openPhone(users.manager);

  await openAuditReadiness(phone);
  await phone.tap('Export evidence');
  await phone.tap('New export');
  await phone.tap('Build export');
  await expect(phone.getText(/Waiting to start/)).toBeVisible();
  await server.runScans();
  await extractSharedExport(phone, testInfo.outputPath('evidence'));

  await page.goto(pathToFileURL(testInfo.outputPath('evidence/index.html')).href);
  await page.getByRole('link', { name: /1 record/ }).click();
  await expect(page.getByText(description)).toBeVisible();
});
