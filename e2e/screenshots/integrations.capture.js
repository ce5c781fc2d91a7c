const { openAdmin } = require('../support/officeSteps');
const { captureScreen, captureState, test } = require('./capture');

const INTEGRATION = {
  isEnabled: true,
  url: null,
  hasSecret: false,
  keySuffix: null,
  lastSuccessAt: null,
  lastErrorAt: null,
  lastErrorCode: null,
  lastErrorDetail: null,
  pendingEventCount: 0,
};
// The demo fleet is shared, so these states and the issued key come from intercepted responses.
const INTEGRATIONS = [
  {
    ...INTEGRATION,
    id: 'fleetbase',
    kind: 'fleetbase',
    name: 'Fleetbase',
    scopes: ['operations', 'maintenance'],
    url: 'https://fleetbase.example.com/',
    hasSecret: true,
    lastSuccessAt: '2027-03-01T10:42:00+11:00',
    lastErrorAt: '2027-03-01T11:18:00+11:00',
    lastErrorCode: 'remote_timeout',
    pendingEventCount: 3,
  },
  {
    ...INTEGRATION,
    id: 'traccar',
    kind: 'traccar',
    name: 'Truck trackers',
    scopes: ['telematics', 'cameras'],
    keySuffix: '7Qx2',
    lastSuccessAt: '2027-03-01T11:18:00+11:00',
  },
  { ...INTEGRATION, id: 'api', kind: 'api', name: 'Workshop system', scopes: ['maintenance'] },
];
const ISSUED_KEY = { apiKey: 'hbk_exampleOnly0aK4mWz8RtYp2LcV6nHs1DgJ5uEb9Mf3' };
const REPAIR_PROPOSAL = {
  sourceName: 'Fleetbase',
  repairer: 'Eastern Creek Diesel',
  work: 'Replaced the brake hose and tested for leaks',
  cost: '385.00',
  proposedAt: '2027-03-01T10:42:00+11:00',
};

test('integrations', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('admin');
  await phone.page.route('**/integrations', (route) =>
    route.fulfill({ json: { items: INTEGRATIONS } }),
  );
  await phone.page.route('**/integrations/*/key', (route) => route.fulfill({ json: ISSUED_KEY }));
  await openAdmin(phone);
  await captureScreen(phone, 'admin-integrations', 'Truck trackers', () =>
    phone.tap(/Integrations/),
  );

  await phone.tap(/3 events waiting/);
  await captureState(phone, 'admin-integration-error', 'Last error');
  await phone.tap('Edit');
  await captureScreen(phone, 'admin-integration-form', 'Fleetbase address');
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap(/Truck trackers/);
  await captureScreen(phone, 'admin-integration', 'Key ending in');
  await phone.tap('Check for calls');
  await captureState(phone, 'admin-integration-last-call', 'Haulbook never calls');
  await phone.tap('OK');
  await phone.tap('Replace');
  await phone.tap('Replace key');
  await captureState(phone, 'admin-integration-key', 'New API key');
  await phone.tap('I have copied it');
  await phone.tap('Back');

  await phone.tap('Add Haulbook API');
  await phone.tap('Save integration');
  await captureState(phone, 'admin-integration-form-errors', 'What it can do');
});

test('a proposed repair', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.page.route('**/defects/*', async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), repairProposal: REPAIR_PROPOSAL };
    await route.fulfill({ response, json });
  });
  await phone.tap('Review: XK90PS out of service');
  await captureState(phone, 'manager-defect-proposal', 'says it is fixed');
  await phone.tap('Record repair');
  await captureState(phone, 'manager-record-proposed-repair', 'Filled in from');
});
