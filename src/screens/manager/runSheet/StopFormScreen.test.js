import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../../dev/testing/builders';
import { buildSite } from '../../../../dev/testing/dispatchBuilders';
import { fill, press } from '../../../../dev/testing/renderApp';
import { renderManagerRunSheet } from '../../../../dev/testing/renderManagerRunSheet';
import { buildRunSheet } from '../../../../dev/testing/runSheetBuilders';
import { AppError } from '../../../utils/errors';

const ADD_ROUTE = 'POST /runsheets/{id}/stops';
const UPDATE_ROUTE = 'PUT /stops/{id}';
const MINTO = { lat: -34.0296, lng: 150.8361 };
const SITE = buildSite();

async function renderRunSheet() {
  const runSheet = buildRunSheet();
  const app = await renderManagerRunSheet(runSheet, {
    [ADD_ROUTE]: runSheet,
    [UPDATE_ROUTE]: runSheet,
    'GET /sites': buildPage([SITE]),
    'DELETE /sites/{id}': undefined,
  });
  app.device.geocoder.findPosition.mockResolvedValue(MINTO);
  return app;
}

async function fillNewStop() {
  await fill('Customer or site', 'Macarthur Foods');
  await fill('Address', '61 Airds Rd, Minto');
}

describe('a new stop', () => {
  let api;
  let device;

  beforeEach(async () => {
    ({ api, device } = await renderRunSheet());
    await press('Add stop');
  });

  test('takes its details from a saved site', async () => {
    await press(/Choose a saved site/);
    await press(/3 Lackey Rd/);

    await press('Save stop');

    const { id, ...details } = SITE;
    expect(api.listRequests(ADD_ROUTE)).toMatchObject([{ body: details }]);
  });

  test('is located by its address on saving', async () => {
    await fillNewStop();

    await press('Save stop');

    expect(api.listRequests(ADD_ROUTE)).toMatchObject([{ body: MINTO }]);
  });

  test('is saved with no position, after a question, when the match is overseas', async () => {
    device.geocoder.findPosition.mockResolvedValue({ lat: 46.07, lng: -66.05 });
    await fillNewStop();
    await press('Save stop');

    await press('Save anyway');

    expect(api.listRequests(ADD_ROUTE)).toMatchObject([{ body: { lat: null, lng: null } }]);
  });

  test('is located once the location permission is allowed', async () => {
    device.geocoder.findPosition.mockRejectedValueOnce(new AppError('geocoder_permission_missing'));
    await fillNewStop();
    await press('Find this address');

    await press('Allow');

    expect(await screen.findByDisplayValue('-34.0296, 150.8361')).toBeOnTheScreen();
  });

  test('is refused with swapped coordinates', async () => {
    await fillNewStop();
    await fill('Coordinates', '150.8361, -34.0296');

    await press('Save stop');

    expect(await screen.findByText(/These look swapped/)).toBeOnTheScreen();
  });

  test('keeps its input when the server refuses it', async () => {
    api.refuse(ADD_ROUTE, 409, 'shift_ended');
    await fillNewStop();

    await press('Save stop');

    expect(await screen.findByText(/This shift has ended/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Macarthur Foods')).toBeOnTheScreen();
  });

  test('has its own id after Save and add another', async () => {
    await fillNewStop();
    await press('Save and add another');
    await fillNewStop();

    await press('Save stop');

    expect(new Set(api.listRequests(ADD_ROUTE).map(({ body }) => body.id)).size).toBe(2);
  });
});

describe('a changed address', () => {
  let api;

  beforeEach(async () => {
    ({ api } = await renderRunSheet());
    await press(/14 Finlay Rd/);
    await press('Edit stop');
    await fill('Address', '61 Airds Rd, Minto');
  });

  test('is not saved with the old coordinates', async () => {
    await press('Save stop');

    expect(await screen.findByText(/Find the new address/)).toBeOnTheScreen();
    expect(api.listRequests(UPDATE_ROUTE)).toEqual([]);
  });

  test('is saved with the coordinates found for it', async () => {
    await press('Find this address');

    await press('Save stop');

    expect(api.listRequests(UPDATE_ROUTE)).toMatchObject([{ body: MINTO }]);
  });

  test('keeps the old coordinates on request', async () => {
    await press('Keep them');

    await press('Save stop');

    expect(api.listRequests(UPDATE_ROUTE)).toMatchObject([{ body: { lat: -34.7705 } }]);
  });
});

test('removes a saved site after a confirmation', async () => {
  const { api } = await renderRunSheet();
  await press('Add stop');
  await press(/Choose a saved site/);
  await press('Remove Highlands Rural');

  await press('Remove site');

  expect(api.listRequests('DELETE /sites/{id}')).toMatchObject([{ url: `/sites/${SITE.id}` }]);
});
