import { screen } from '@testing-library/react-native';
import { renderAdminScreen } from '../../../../dev/testing/adminSettingsBuilders';
import { buildIntegration } from '../../../../dev/testing/integrationBuilders';
import { fill, press } from '../../../../dev/testing/renderApp';

const API_KEY = 'hbk_example_key_7Qx2';
const CREATE_ROUTE = 'POST /integrations';
const UPDATE_ROUTE = 'PUT /integrations/{id}';
const KEY_ROUTE = 'POST /integrations/{id}/key';
const WEBHOOK = { url: 'https://depot.example.com/events', hasSecret: true };

function renderIntegrations(integration = buildIntegration()) {
  return renderAdminScreen(/Integrations/, {
    'GET /integrations': { items: [integration] },
    [CREATE_ROUTE]: integration,
    [UPDATE_ROUTE]: integration,
    [KEY_ROUTE]: { apiKey: API_KEY },
  });
}

async function renderIntegration(overrides) {
  const app = await renderIntegrations(buildIntegration(overrides));
  await press(/Depot system/);
  return app;
}

test('adds an integration with only the chosen scopes', async () => {
  const { api } = await renderIntegrations();
  await press('Add Haulbook API');
  await fill('Name', 'Workshop');
  await press('Maintenance', 'switch');

  await press('Save integration');

  expect(api.listRequests(CREATE_ROUTE)).toMatchObject([
    { body: { kind: 'api', name: 'Workshop', scopes: ['maintenance'], url: null } },
  ]);
});

test('needs an address for Fleetbase', async () => {
  await renderIntegrations();
  await press('Add Fleetbase');

  await press('Save integration');

  expect(await screen.findByText('Enter the address')).toBeOnTheScreen();
});

test('keeps the saved secret when its field is left blank', async () => {
  const { api } = await renderIntegration(WEBHOOK);
  await press('Edit');

  await press('Save integration');

  expect(api.listRequests(UPDATE_ROUTE)).toMatchObject([
    { body: { url: WEBHOOK.url, secret: null } },
  ]);
});

test('turns an integration off', async () => {
  const { api } = await renderIntegration();

  await press('Exchange data', 'switch');

  expect(api.listRequests(UPDATE_ROUTE)).toMatchObject([{ body: { isEnabled: false } }]);
});

test('shows a key only until its sheet is closed', async () => {
  await renderIntegration();
  await press('Issue API key');
  expect(await screen.findByText(API_KEY)).toBeOnTheScreen();

  await press('I have copied it');

  expect(screen.queryByText(API_KEY)).not.toBeOnTheScreen();
});

test('copies a new key', async () => {
  const { device } = await renderIntegration();
  await press('Issue API key');

  await press('Copy API key');

  expect(device.clipboard.copyText).toHaveBeenCalledWith(API_KEY);
});

test('copies an address without the break points that it is shown with', async () => {
  const { device } = await renderIntegration({ keySuffix: '7Qx2' });

  await press('Copy Server address');

  expect(device.clipboard.copyText).toHaveBeenCalledWith('http://api.test');
});

test('keeps a key when its replacement is cancelled', async () => {
  const { api } = await renderIntegration({ keySuffix: '7Qx2' });
  await press('Replace');

  await press('Cancel');

  expect(api.listRequests(KEY_ROUTE)).toEqual([]);
});

test('explains a failed connection test', async () => {
  const { api } = await renderIntegration(WEBHOOK);
  api.on('POST /integrations/{id}/check', {
    errorCode: 'remote_timeout',
    errorDetail: 'No answer',
  });

  await press('Test connection');

  expect(await screen.findByText(/took too long to answer/)).toBeOnTheScreen();
});

test('reports the last call of an integration that only calls in', async () => {
  await renderIntegration({ kind: 'traccar', scopes: ['telematics'], keySuffix: '7Qx2' });

  await press('Check for calls');

  expect(await screen.findByText('No call accepted yet')).toBeOnTheScreen();
});

test('shows the detail of an error whose code is unknown', async () => {
  await renderIntegration({
    lastErrorAt: '2027-03-01T05:00:00+11:00',
    lastErrorCode: 'order_unmatched',
    lastErrorDetail: 'Order 12 has no driver',
  });

  expect(await screen.findByText(/Order 12 has no driver/)).toBeOnTheScreen();
});
