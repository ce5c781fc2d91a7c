const { movePhone } = require('../support/navigationSteps');
const { captureScreen, captureState, test } = require('./capture');

function refuseNextRoute(phone, server, status, json) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  const refuseRequest = (route) => route.fulfill({ status, json, headers });
  return phone.context.route(`${server.url}/route?*`, refuseRequest, { times: 1 });
}

test('a drive to the current stop', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('tom');
  await phone.tap('Navigate');
  await captureState(phone, 'driver-navigation-permission', 'Navigation needs your location');
  await phone.tap('Continue');
  await captureState(phone, 'driver-navigation-start', 'Turn left onto Old Wallgrove Road');
  await phone.tap('Steps');
  await captureState(phone, 'driver-navigation-steps', 'Merge onto Hume Motorway');
  await phone.getControl('Close').click({ position: { x: 10, y: 10 } });
  await movePhone(phone, -34.774, 149.7046);
  await captureScreen(phone, 'driver-navigation', 'Turn left onto Finlay Road');
  await phone.goOffline();
  await movePhone(phone, -34.7732, 149.7066);
  await captureState(phone, 'driver-navigation-off-route', 'Off route');
  await movePhone(phone, -34.7691, 149.7031);
  await captureState(phone, 'driver-navigation-arrived', 'You have arrived');
});

test('no route', async ({ openDemoPhone, server }) => {
  const phone = await openDemoPhone('tom');
  await phone.tap('Navigate');
  const detail = 'XB18RD has no heightM';
  await refuseNextRoute(phone, server, 422, { code: 'route_dimensions_missing', detail });
  await phone.tap('Continue');
  await captureState(phone, 'driver-navigation-dimensions', 'Truck size needed');
  await refuseNextRoute(phone, server, 422, { code: 'route_not_found', detail: 'No path' });
  await phone.tap('Try again');
  await captureState(phone, 'driver-navigation-no-route', 'No route for this truck');
  await movePhone(phone, 0, 0, { accuracyM: 3_000 });
  await phone.tap('Back');
  await phone.tap('Navigate');
  await captureState(phone, 'driver-navigation-no-gps', 'Waiting for GPS');
});
