const { expect, test } = require('./support/fixtures');

const TELEMATICS_ID = '356307042441013';

/** Returns an API key of a new Traccar integration whose one device is in vehicle. */
async function connectTraccar(requestAsAdmin, vehicle) {
  const details = await requestAsAdmin('GET', `/vehicles/${vehicle.id}`);
  await requestAsAdmin('PUT', `/vehicles/${vehicle.id}`, {
    ...details,
    telematicsId: TELEMATICS_ID,
  });
  const { id } = await requestAsAdmin('POST', '/integrations', {
    kind: 'traccar',
    name: 'Traccar',
    scopes: ['telematics', 'cameras'],
    isEnabled: true,
  });
  const { apiKey } = await requestAsAdmin('POST', `/integrations/${id}/key`);
  return apiKey;
}

test('a forwarded position reaches the Live Map, and its alarm reaches Alerts', async ({
  server,
  openPhone,
}) => {
  const { users, vehicles } = await server.createFleet();
  const { rego } = vehicles.rigid;
  const token = await connectTraccar(await server.connectAs(users.admin), vehicles.rigid);
  const phone = await openPhone(users.manager);
  await phone.openTab('Live Map');
  const time = new Date(await server.getTime()).toISOString();
  const position = {
    deviceTime: time,
    fixTime: time,
    valid: true,
    latitude: -33.81,
    longitude: 150.85,
    speed: 50,
    attributes: { alarm: 'hardBraking' },
  };

  await server.request('POST', '/v1/traccar/positions', {
    token,
    body: { position, device: { uniqueId: TELEMATICS_ID } },
  });

  await phone.tap(new RegExp(`^${rego}, `));
  await expect(phone.getText('93 km/h')).toBeVisible();
  await phone.restart();
  await phone.openTab('Alerts');
  await phone.tap(new RegExp(`${rego}: Harsh braking`));
  await expect(phone.getText('Camera event')).toBeVisible();
  await expect(phone.getText('93 km/h')).toBeVisible();
});
