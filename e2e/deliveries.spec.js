const steps = require('./support/deliverySteps');
const { expect, test } = require('./support/fixtures');
const { addPhoto } = require('./support/inspectionSteps');

async function openDriverAndOffice({ server, openPhone }) {
  const { users } = await server.createFleet({ shifts: [{ driver: 'mia', stops: 2 }] });
  const request = await server.connectAs(users.manager);
  const phone = await openPhone(users.mia);
  await steps.openRunSheet(phone);
  return { phone, request, stops: await steps.listStops(request) };
}

test('a POD signed offline is kept when its stop was removed meanwhile', async ({
  server,
  openPhone,
}) => {
  const { phone, request, stops } = await openDriverAndOffice({ server, openPhone });
  await phone.goOffline();
  await request('DELETE', `/stops/${stops[0].id}`);
  await steps.deliverCurrentStop(phone);

  await phone.goOnline();

  await expect(phone.getText('The office has it.')).toBeVisible();
  const { pods } = (await steps.listStops(request)).find(({ id }) => id === stops[0].id);
  expect(await request('GET', `/pods/${pods[0].id}`)).toMatchObject({
    receiverName: 'Priya Shah',
    flags: ['stop_removed'],
  });
});

test('an updated load sheet keeps its uploaded photo', async ({ server, openPhone }) => {
  const { phone, request } = await openDriverAndOffice({ server, openPhone });
  const getLoadSheet = async () => (await steps.listStops(request))[0].loadSheet;
  await phone.tap(/^Coastal Grocers/);
  await phone.tap('Fill in load sheet');
  await addPhoto(phone);
  await phone.tap('Save load sheet');
  await expect.poll(getLoadSheet).toMatchObject({ photos: [{ isUploaded: true }] });

  await phone.tap('Update load sheet');
  await phone.fill('Weight', '1,250');
  await phone.tap('Save load sheet');

  await expect.poll(getLoadSheet).toMatchObject({ weightKg: 1250, photos: [{ isUploaded: true }] });
});
