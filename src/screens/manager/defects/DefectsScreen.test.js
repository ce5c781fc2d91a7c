import { screen, waitFor } from '@testing-library/react-native';
import { buildChecklist, buildPage, buildVehicleSummary } from '../../../../dev/testing/builders';
import { answerSync } from '../../../../dev/testing/fakeApi';
import { buildDefectSummary, buildShiftDetail } from '../../../../dev/testing/managerBuilders';
import { drawSignature, fill, press } from '../../../../dev/testing/renderApp';
import { renderAlertSubject } from '../../../../dev/testing/renderManagerToday';

const vehicle = buildVehicleSummary({ status: 'out_of_service' });

async function renderVehicleDefects() {
  const startedAt = '2027-03-01T05:55:00+11:00';
  const use = {
    id: vehicle.id,
    vehicle,
    startedAt,
    endedAt: null,
    startOdometerKm: 99_000,
    endOdometerKm: null,
  };
  const shift = buildShiftDetail({
    status: 'active',
    startedAt,
    plannedVehicles: [vehicle],
    uses: [use],
  });
  const app = await renderAlertSubject('shift', shift.id, {
    'GET /shifts/{id}': shift,
    'GET /defects': buildPage([buildDefectSummary({ vehicle })]),
    'GET /vehicles/{id}/defect-report-options': { vehicle, checklist: buildChecklist() },
    'POST /sync': answerSync(),
  });
  await press('Defects');
  return app;
}

test('filters one vehicle’s defects by status', async () => {
  const { api } = await renderVehicleDefects();

  await press('Status');
  await press('Driver to confirm', 'radio');

  await waitFor(() =>
    expect(api.listRequests('GET /defects').at(-1).params).toEqual({
      vehicleId: vehicle.id,
      status: ['repaired', 'no_repair_needed'],
    }),
  );
});

test('lets a manager raise a defect without a photo', async () => {
  const { api } = await renderVehicleDefects();
  await press('Raise a defect');
  await press('Lights');
  await press(/^Major/, 'radio');
  await fill('What is wrong?', 'No brake lights');
  await drawSignature();

  await press('Sign and report');

  expect(await screen.findByText('Until a repair is signed off.')).toBeOnTheScreen();
  expect(api.listRequests('POST /sync').at(-1).body.items).toMatchObject([
    { payload: { vehicleId: vehicle.id, itemCode: 'lights', severity: 'major', photos: [] } },
  ]);
});
