const { expect, test } = require('./support/fixtures');
const { movePhone } = require('./support/navigationSteps');

test('a fetched route still guides offline after a restart', async ({ server, openPhone }) => {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia', stops: 1 }] });
  const phone = await openPhone(users.mia);
  await phone.openTab('Run-sheet');
  await phone.tap('Navigate');
  await phone.tap('Continue');
  await expect(phone.getText('3.8 m high · 9.8 m · 22.5 t')).toBeVisible();
  await expect(phone.getText('Turn left onto Sample Highway')).toBeVisible();

  await phone.goOffline();
  await phone.restart();
  await movePhone(phone, -33.8064, 150.9);
  await phone.openTab('Run-sheet');
  await phone.tap('Navigate');

  await expect(phone.getText(/^Offline. Last route, from/)).toBeVisible();
  await expect(phone.getText('Turn right onto Sample Road')).toBeVisible();
});
