const { expect, test } = require('./support/fixtures');
const steps = require('./support/inspectionSteps');

test('a started shift puts the truck on the manager’s live list', async ({ server, openPhone }) => {
  const { users, vehicles } = await server.createFleet({ shifts: [{ driver: 'mia' }] });
  const requestAsManager = await server.connectAs(users.manager);
  const phone = await openPhone(users.mia);
  await steps.startShift(phone);
  await expect(phone.getText('Tracking off – manager will see stale position')).toBeVisible();

  await phone.tap('Fix it');
  await phone.tap('Continue');

  await expect
    .poll(async () => {
      const { items } = await requestAsManager('GET', '/vehicles/live');
      return items.find(({ vehicle }) => vehicle.id === vehicles.rigid.id);
    })
    .toMatchObject({ driver: { id: users.mia.id }, position: { source: 'phone', speedKmh: 0 } });
});
