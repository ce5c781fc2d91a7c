const { expect, test } = require('../support/fixtures');

test('saving an odometer within 1,000 km of the next service raises a service alert', async ({
  server,
  openPhone,
}) => {
  const { users, vehicles } = await server.createFleet();
  const { id, rego, type, make, model } = vehicles.rigid;
  const requestAsAdmin = await server.connectAs(users.admin);
  // The reading starts 1,001 km short, so that only the save can raise the alert.
  await requestAsAdmin('PUT', `/vehicles/${id}/odometer`, { odometerKm: 98_999, reason: 'Typo' });
  await requestAsAdmin('PUT', `/vehicles/${id}`, {
    rego,
    type,
    make,
    model,
    nextServiceKm: 100_000,
  });
  expect((await requestAsAdmin('GET', '/alerts')).items).toEqual([]);
  const phone = await openPhone(users.manager);

  await phone.openTab('More');
  await phone.tap(/Vehicles/);
  await phone.tap(/XB18RD/);
  await phone.tap(/Update odometer/);
  await phone.fill('Odometer', '99200');
  await phone.tap('Save odometer');
  await expect(phone.getText('99,200 km')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.openTab('Alerts');

  await expect(phone.getText('XB18RD service due')).toBeVisible();
  await expect(phone.getText('Due at 100,000 km, 800 km to go.')).toBeVisible();
});
