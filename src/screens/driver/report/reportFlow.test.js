import { screen } from '@testing-library/react-native';
import { buildPage, buildVehicleSummary, NOW } from '../../../../dev/testing/builders';
import { fill, press } from '../../../../dev/testing/renderApp';
import { listSyncedPayloads, renderDriverApp } from '../../../../dev/testing/renderDriverApp';
import { toIsoString } from '../../../utils/time';

const vehicle = buildVehicleSummary();

async function openReports() {
  await press(/More/, 'tab');
  await press(/reports/i);
}

async function renderReportForm() {
  const app = await renderDriverApp({ vehicle, routes: { 'GET /reports': buildPage() } });
  await openReports();
  await press('New report');
  return app;
}

async function describeEvent(typeName) {
  await press(typeName, 'radio');
  await fill('What happened?', 'Dock was full');
}

async function sendReport(api) {
  await press('Send report');
  await screen.findByText('Report sent');
  return listSyncedPayloads(api, 'reports')[0];
}

test('sends the assigned vehicle, the time and the position by default', async () => {
  const { api, device } = await renderReportForm();
  device.location.getRecentPosition.mockResolvedValue({ lat: -33.8, lng: 150.85 });
  await describeEvent(/^Damage/);

  expect(await sendReport(api)).toMatchObject({
    vehicleId: vehicle.id,
    occurredAt: toIsoString(NOW),
    lat: -33.8,
    lng: 150.85,
  });
});

test('sends the notice number and amount of an infringement', async () => {
  const { api } = await renderReportForm();
  await describeEvent(/^Infringement/);
  await fill('Notice number', '7204418836');
  await fill('Amount', '$1,320.5');

  expect(await sendReport(api)).toMatchObject({ noticeNo: '7204418836', amount: '1320.50' });
});

test('offers to call 000 for an incident', async () => {
  const { device } = await renderReportForm();
  await press(/^Incident/, 'radio');

  await press('Call 000');

  expect(device.telephone.call).toHaveBeenCalledWith('000');
});

test('restores the draft after a restart', async () => {
  const { restart } = await renderReportForm();
  await describeEvent(/^Damage/);

  await restart();
  await openReports();
  await press('Finish your draft');

  expect(await screen.findByDisplayValue('Dock was full')).toBeVisible();
});

test('opens an unsent report from the history', async () => {
  const { setConnected } = await renderReportForm();
  await setConnected(false);
  await describeEvent(/^Damage/);
  await press('Send report');
  await press('Done');

  await press(/Not sent yet/);

  expect(await screen.findByText('Dock was full')).toBeVisible();
});
