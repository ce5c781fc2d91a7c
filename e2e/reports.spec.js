const { expect, test } = require('./support/fixtures');
const { addPhoto } = require('./support/inspectionSteps');

async function openReports(phone) {
  await phone.openTab('More');
  await phone.tap(/reports/i);
}

test('a report written offline is reviewed and closed by a manager', async ({
  server,
  openPhone,
}) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const driver = await openPhone(users.mia);
  await expect(driver.getControl('Start pre-trip')).toBeVisible();
  await driver.goOffline();
  await openReports(driver);
  await driver.tap('New report');
  await driver.tap(/^Infringement/, 'radio');
  await driver.fill('What happened?', 'Unloaded from the street');
  await driver.fill('Notice number', '7204418836');
  await driver.fill('Amount', '320');
  await addPhoto(driver);
  await driver.restart();
  await openReports(driver);
  await driver.tap('Finish your draft');
  await driver.tap('Send report');
  await driver.tap('Done');
  await driver.tap(/Not sent yet/);
  await driver.goOnline();

  const manager = await openPhone(users.manager);
  await openReports(manager);
  await manager.tap(/^Infringement/);
  await expect(manager.getText('$320.00')).toBeVisible();
  await expect(manager.getControl('Open photo 1')).toBeVisible();
  await manager.tap('Review report');
  await manager.tap('Mark as reviewed');
  await manager.tap('Close report');
  await manager.fill('Note (optional)', 'Paid by the office');
  await manager.tap('Mark as closed');

  await expect(driver.getText('Paid by the office')).toBeVisible();
  await manager.tap(/^XB18RD/);
  await expect(manager.getControl(/^Infringement.*Closed/)).toBeVisible();
});
