import { screen } from '@testing-library/react-native';
import { renderAdminScreen } from '../../../../dev/testing/adminSettingsBuilders';
import { buildPayRate } from '../../../../dev/testing/payBuilders';
import { fill, press } from '../../../../dev/testing/renderApp';

async function renderRateForm() {
  const rate = buildPayRate();
  const app = await renderAdminScreen(/Pay rates/, {
    'GET /pay-rates': { items: [rate] },
    'PUT /pay-rates/{id}': rate,
    'DELETE /pay-rates/{id}': () => undefined,
  });
  await press(/\$40\.00\/h/);
  return app;
}

test('saves a rate with its fractions of a cent', async () => {
  const { api } = await renderRateForm();

  await fill('Distance rate', '$0.5125');
  await press('Save pay rate');

  expect(api.listRequests('PUT /pay-rates/{id}')[0].body).toEqual({
    driverId: null,
    effectiveFrom: '2020-01-01',
    hourly: '40',
    perKm: '0.5125',
    overtimeAfterHours: '8',
    overtimeMultiplier: '1.5',
  });
});

test('starts a new rate from the terms of the current one', async () => {
  await renderAdminScreen(/Pay rates/, { 'GET /pay-rates': { items: [buildPayRate()] } });
  await screen.findByText('Current');

  await press('Add pay rate');

  expect(await screen.findByLabelText('Hourly rate')).toHaveDisplayValue('40');
  expect(screen.getByLabelText('Distance rate')).toHaveDisplayValue('0.50');
});

test('refuses overtime that pays less than ordinary time', async () => {
  await renderRateForm();

  await fill('Overtime multiplier', '0.5');
  await press('Save pay rate');

  expect(await screen.findByText('Enter 1 to 10, such as 1.5')).toBeOnTheScreen();
});

test('explains a start date that another rate has', async () => {
  const { api } = await renderRateForm();
  api.refuse('PUT /pay-rates/{id}', 409, 'pay_rate_date_taken');

  await press('Save pay rate');

  expect(await screen.findByText(/^Another rate already starts/)).toBeOnTheScreen();
});

test('deletes a rate after a confirmation', async () => {
  const { api } = await renderRateForm();

  await press('Delete rate');
  await press('Delete');

  expect(api.listRequests('DELETE /pay-rates/{id}')).toHaveLength(1);
});
