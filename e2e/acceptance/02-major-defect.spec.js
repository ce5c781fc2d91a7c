const { expect, test } = require('../support/fixtures');
const { reportMajorBrakeDefect } = require('../support/inspectionSteps');

test('a major defect takes the vehicle out of service and alerts the manager', async ({
  server,
  openPhone,
}) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const managerPhone = await openPhone(users.manager);
  await expect(managerPhone.getText('1 pre-trip missing')).toBeVisible();
  const driverPhone = await openPhone(users.mia);

  await reportMajorBrakeDefect(driverPhone);

  await expect(managerPhone.getText('XB18RD out of service')).toBeVisible();
  await managerPhone.tap('Alerts, 1', 'tab');
  await expect(managerPhone.getControl(/XB18RD out of service.*Critical/)).toBeVisible();

  await driverPhone.tap('Back to Home');
  await expect(driverPhone.getText('XB18RD is out of service')).toBeVisible();
  await driverPhone.tap('Start shift');
  await expect(driverPhone.getText('Out of service: XB18RD')).toBeVisible();
  const requestAsMia = await server.connectAs(users.mia);
  expect((await requestAsMia('GET', '/driver/overview')).shifts).toMatchObject([
    { status: 'planned' },
  ]);

  await managerPhone.tap(/XB18RD out of service.*Critical/);
  await managerPhone.tap('Open inspection');
  await expect(managerPhone.getText('Pre-trip inspection')).toBeVisible();
  const photo = managerPhone.getControl('Open photo 1').locator('img');
  await expect(photo).toHaveAttribute('src', /^data:image/);
  await expect(managerPhone.getControl('Signature', 'img')).toBeVisible();
});
