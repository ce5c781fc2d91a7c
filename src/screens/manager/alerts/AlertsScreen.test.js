import { screen, waitFor } from '@testing-library/react-native';
import { buildPage, buildPerson } from '../../../../dev/testing/builders';
import { buildAlert } from '../../../../dev/testing/managerBuilders';
import { press } from '../../../../dev/testing/renderApp';
import { renderAlertSubject, renderManagerToday } from '../../../../dev/testing/renderManagerToday';
import { createId } from '../../../utils/ids';

async function renderAlerts(alerts) {
  const app = await renderManagerToday({
    'GET /alerts': () => buildPage(alerts),
    'PATCH /alerts/{id}': ({ body }) => Object.assign(alerts[0], body),
  });
  await press('Alerts', 'tab');
  return app;
}

test('says No alerts when there are none', async () => {
  await renderAlerts([]);

  expect(await screen.findByText('No alerts')).toBeOnTheScreen();
});

test.each([
  ['Severity', 'Warning', { severity: 'warn' }],
  ['Type', 'Fatigue', { kind: 'fatigue' }],
  ['Status', 'Resolved', { status: 'resolved' }],
])('filters by %s', async (filterLabel, optionLabel, expectedParams) => {
  const { api } = await renderAlerts([]);

  await press(filterLabel);
  await press(optionLabel, 'radio');

  await waitFor(() =>
    expect(api.listRequests('GET /alerts').at(-1).params).toEqual(expectedParams),
  );
});

test('acknowledges an alert', async () => {
  const { api } = await renderAlerts([buildAlert()]);

  await press('Acknowledge');

  expect(api.listRequests('PATCH /alerts/{id}')).toMatchObject([
    { body: { status: 'acknowledged' } },
  ]);
});

test('says that resolving does not return a vehicle to service', async () => {
  await renderAlerts([buildAlert()]);

  await press('Resolve');

  expect(await screen.findByText(/does not return the vehicle to service/)).toBeOnTheScreen();
});

test('resolves an alert once confirmed', async () => {
  const { api } = await renderAlerts([buildAlert()]);

  await press('Resolve');
  await press('Resolve alert');

  expect(api.listRequests('PATCH /alerts/{id}')).toMatchObject([{ body: { status: 'resolved' } }]);
});

test('explains a rejected record in words', async () => {
  const item = {
    id: createId(),
    itemId: createId(),
    driver: buildPerson(),
    table: 'shift_starts',
    payload: { odometerKm: 99_050 },
    status: 409,
    code: 'pre_trip_missing',
    detail: 'preTripIds has no pre-trip',
    rejectedAt: '2027-03-01T05:50:00+11:00',
    appliedAt: null,
  };

  await renderAlertSubject('rejected_item', item.id, { 'GET /rejected-items/{id}': item });

  expect(await screen.findByText(/no signed pre-trip for this shift/)).toBeOnTheScreen();
  expect(screen.queryByText(/odometerKm/)).toBeNull();
});
