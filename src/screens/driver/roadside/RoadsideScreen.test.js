import { screen } from '@testing-library/react-native';
import { buildInspectionSummary, buildVehicleSummary, NOW } from '../../../../dev/testing/builders';
import { buildDiary, buildDiaryEntry } from '../../../../dev/testing/diaryBuilders';
import { press } from '../../../../dev/testing/renderApp';
import { renderDriverApp } from '../../../../dev/testing/renderDriverApp';
import { HOUR_MS } from '../../../utils/time';

async function openRoadside(overrides) {
  const entries = [
    buildDiaryEntry({ activity: 'drive', start: NOW - 3 * HOUR_MS, startOdo: 268_914 }),
    buildDiaryEntry({ activity: 'rest', start: NOW - HOUR_MS }),
  ];
  const app = await renderDriverApp({
    routes: { 'GET /diary': buildDiary({ entries }) },
    ...overrides,
  });
  await press('More', 'tab');
  await press(/Roadside view/);
  return app;
}

test('shows the licence and the base time zone', async () => {
  await openRoadside();

  expect(await screen.findByText('21458876')).toBeVisible();
  expect(screen.getByText('Sydney, AEDT')).toBeVisible();
});

test('lists the pre-trip of the current vehicle', async () => {
  const vehicle = buildVehicleSummary();

  await openRoadside({ vehicle, inspections: [buildInspectionSummary({ vehicle })] });

  expect(await screen.findByText('Pre-trip')).toBeVisible();
});

test('opens a day with its entries', async () => {
  await openRoadside();

  await press(/^Mon 1 Mar · In progress · Total work 2 h/);

  expect(await screen.findByText('2 h · 268,914 km')).toBeVisible();
});

test('offers no action on an entry', async () => {
  await openRoadside();

  await press(/^Mon 1 Mar/);

  expect(await screen.findByText('Drive · 3:00 am – 5:00 am')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Drive · / })).toBeNull();
});

test('shares the chosen days', async () => {
  const { device } = await openRoadside();

  await press('Share PDF');
  await press('7 days');
  await press('Share 7 days');

  expect(device.documents.sharePdf.mock.calls).toMatchObject([
    [{ fileName: 'Work-diary-Mia-Nguyen-2027-02-23-2027-03-01.pdf' }],
  ]);
});

test('says so when the PDF cannot be made', async () => {
  const { device } = await openRoadside();
  device.documents.sharePdf.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT' }));

  await press('Share PDF');
  await press('Share 28 days');

  expect(await screen.findByText('Could not make the PDF')).toBeVisible();
});
