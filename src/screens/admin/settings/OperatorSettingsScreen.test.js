import { screen } from '@testing-library/react-native';
import { buildOperator, renderAdminScreen } from '../../../../dev/testing/adminSettingsBuilders';
import { fill, press } from '../../../../dev/testing/renderApp';

function renderSettings() {
  return renderAdminScreen(/Operator settings/, {
    'GET /operator': buildOperator(),
    'PUT /operator': ({ body }) => body,
  });
}

test('saves the office phone with the other settings', async () => {
  const { api } = await renderSettings();

  await fill('Office phone', '02 5550 0199');
  await press('Save settings');

  const [request] = api.listRequests('PUT /operator');
  expect(request.body).toEqual(buildOperator({ officePhone: '02 5550 0199' }));
});

test('shows the new name without a server event', async () => {
  const { api, user } = await renderSettings();
  api.on('GET /me', { ...user, operatorName: 'Western Freight' });

  await fill('Business name', 'Western Freight');
  await press('Save settings');

  expect(await screen.findByText('Western Freight')).toBeOnTheScreen();
});

test('refuses an office phone that cannot be dialled', async () => {
  await renderSettings();

  await fill('Office phone', 'ring Dan');
  await press('Save settings');

  expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
});

test('keeps the input when there is no signal', async () => {
  const { api } = await renderSettings();
  await fill('Business name', 'Western Freight');
  api.isReachable = false;

  await press('Save settings');

  expect(await screen.findByText(/^No signal/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Western Freight');
});

test('saves a depot at pasted coordinates', async () => {
  const { api } = await renderSettings();

  await fill('Address (optional)', 'Eastern Creek');
  await fill('Coordinates', '-33.8087, 150.8425');
  await press('Save settings');

  expect(api.listRequests('PUT /operator')).toMatchObject([
    { body: { depotAddress: 'Eastern Creek', depotLat: -33.8087, depotLng: 150.8425 } },
  ]);
});

test('refuses a depot address that has no position', async () => {
  await renderSettings();

  await fill('Address (optional)', 'Eastern Creek');
  await press('Save settings');

  expect(await screen.findByText(/or paste its coordinates/)).toBeOnTheScreen();
});
