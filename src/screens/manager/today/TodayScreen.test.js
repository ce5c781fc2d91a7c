import { screen, waitFor } from '@testing-library/react-native';
import { buildPerson, buildVehicleSummary } from '../../../../dev/testing/builders';
import { buildAlert, buildToday } from '../../../../dev/testing/managerBuilders';
import { fill, press } from '../../../../dev/testing/renderApp';
import { renderManagerToday } from '../../../../dev/testing/renderManagerToday';
import { createId } from '../../../utils/ids';

function buildMissingPreTrip(name) {
  return {
    shiftId: createId(),
    driver: buildPerson({ name, phone: '0491 570 156' }),
    vehicle: buildVehicleSummary(),
    dueAt: '2027-03-01T05:30:00+11:00',
  };
}

test('opens the manager tabs when a manager signs in', async () => {
  const { user } = await renderManagerToday({}, { isSignedIn: false });

  await fill('E-mail', user.email);
  await fill('Password', 'any-password');
  await press('Sign in');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Inspect' })).toBeNull();
});

test('says All clear when there is nothing to act on', async () => {
  await renderManagerToday();

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('shows a new major defect without a refresh', async () => {
  const { api, emitChange } = await renderManagerToday();
  await screen.findByText('All clear');
  const entry = {
    vehicle: buildVehicleSummary(),
    since: '2027-03-01T05:19:00+11:00',
    defectId: createId(),
    itemCode: 'brakes',
    itemLabel: 'Brakes',
    note: 'Air leak',
    inspectionId: null,
    majorDefectCount: 1,
    affectedShifts: [],
  };
  api.on('GET /today', buildToday({ outOfServiceVehicles: [entry] }));

  await emitChange(['today']);

  expect(await screen.findByText('XB18RD out of service')).toBeOnTheScreen();
  expect(screen.queryByText('All clear')).toBeNull();
});

test('announces a new critical alert on another tab', async () => {
  const { api, device, emitChange } = await renderManagerToday();
  await screen.findByText('All clear');
  await press('More', 'tab');
  api.on('GET /alerts/counts', { open: 1, critical: 1 });

  await emitChange(['alerts']);

  expect(await screen.findByRole('tab', { name: 'Alerts, 1' })).toBeOnTheScreen();
  await waitFor(() => expect(device.toast.show).toHaveBeenCalledWith('New critical alert'));
});

test('calls the driver of an urgent alert', async () => {
  const driver = buildPerson({ name: 'Tom Walker', phone: '0491 570 157' });
  const alert = { ...buildAlert({ kind: 'fatigue', driverId: driver.id }), driver };
  const { device } = await renderManagerToday({
    'GET /today': buildToday({ urgentAlerts: [alert] }),
  });

  await press('Call Tom Walker');

  expect(device.telephone.call).toHaveBeenCalledWith('0491 570 157');
});

test('lists each driver whose pre-trip is missing', async () => {
  const missingPreTrips = ['Mia Nguyen', 'Tom Walker'].map(buildMissingPreTrip);
  await renderManagerToday({ 'GET /today': buildToday({ missingPreTrips }) });

  await press('View: 2 pre-trips missing');

  expect(await screen.findAllByRole('button', { name: /^Call / })).toHaveLength(2);
});
