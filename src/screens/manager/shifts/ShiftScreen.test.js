import { screen } from '@testing-library/react-native';
import { buildPerson } from '../../../../dev/testing/builders';
import { buildShiftDetail } from '../../../../dev/testing/managerBuilders';
import { fill, press } from '../../../../dev/testing/renderApp';
import { renderAlertSubject } from '../../../../dev/testing/renderManagerToday';
import { buildScheduledShift } from '../../../../dev/testing/scheduleBuilders';

const CANCEL_ROUTE = 'POST /schedule/shifts/{id}/cancel';
const CLOSE_ROUTE = 'POST /shifts/{id}/close';
const ACTIVE = { status: 'active', startedAt: '2027-03-01T05:45:00+11:00' };

function renderShift(overrides) {
  const shift = buildShiftDetail(overrides);
  return renderAlertSubject('shift', shift.id, { 'GET /shifts/{id}': shift, [CLOSE_ROUTE]: shift });
}

test('compares the plan with what happened', async () => {
  await renderShift(ACTIVE);

  expect(await screen.findByLabelText('Start: planned 6:00 am, actual 5:45 am')).toBeOnTheScreen();
});

test('shows why the post-trip was skipped', async () => {
  await renderShift({
    ...ACTIVE,
    status: 'closed',
    closedAt: '2027-03-01T05:55:00+11:00',
    isPostTripSkipped: true,
    postTripSkipReason: 'Towed away',
  });

  expect(await screen.findByText('Post-trip skipped: Towed away')).toBeOnTheScreen();
});

test('closes an active shift with a reason', async () => {
  const { api } = await renderShift(ACTIVE);
  await press('Close shift');
  await fill('Reason', 'Phone is flat');

  await press('Close shift now');

  expect(api.listRequests(CLOSE_ROUTE)).toMatchObject([{ body: { reason: 'Phone is flat' } }]);
});

test('needs a reason to close a shift', async () => {
  await renderShift(ACTIVE);
  await press('Close shift');

  await press('Close shift now');

  expect(await screen.findByText('Say why you are closing it')).toBeOnTheScreen();
});

test('cancels a planned shift after a confirmation', async () => {
  const { api } = await renderShift();
  api.on(CANCEL_ROUTE, buildScheduledShift({ status: 'cancelled' }));

  await press('Cancel shift');
  await press('Yes, cancel it');

  expect(api.listRequests(CANCEL_ROUTE)).toHaveLength(1);
});

test('shows the unpaid breaks of the plan', async () => {
  await renderShift({ unpaidBreakMinutes: 45 });

  expect(await screen.findByText(/45 min of unpaid breaks/)).toBeOnTheScreen();
});

test('does not wait for the pre-trip of a cancelled shift', async () => {
  await renderShift({ status: 'cancelled' });

  await screen.findByText('Cancelled');

  expect(screen.queryByText('No pre-trip yet')).toBeNull();
});

test('opens the free drivers from Swap driver', async () => {
  const { api } = await renderShift();
  const drivers = [{ driver: buildPerson({ name: 'Tom Walker' }), problem: null }];
  api.on('GET /schedule/shifts/{id}', buildScheduledShift());
  api.on('GET /schedule/availability', { drivers, vehicles: [] });

  await press('Swap driver');

  expect(await screen.findByRole('button', { name: /Tom Walker/ })).toBeOnTheScreen();
});
