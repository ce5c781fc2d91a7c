import { screen, waitFor } from '@testing-library/react-native';
import { buildPage, buildUser } from '../../../../dev/testing/builders';
import { fill, press, renderApp } from '../../../../dev/testing/renderApp';
import { renderVehicle } from '../../../../dev/testing/renderVehicleApp';
import { buildReport, buildReportSummary } from '../../../../dev/testing/reportBuilders';

const UPDATE_ROUTE = 'PATCH /reports/{id}';

async function renderReports(report = buildReport()) {
  const app = await renderApp({
    user: buildUser({ role: 'manager' }),
    routes: {
      'GET /reports': buildPage([buildReportSummary({ id: report.id })]),
      'GET /reports/{id}': report,
      [UPDATE_ROUTE]: report,
    },
  });
  await press(/More/, 'tab');
  await press(/^Reports/);
  return app;
}

async function reviewReport(note) {
  await press(/^Damage/);
  await press('Review report');
  await fill('Note (optional)', note);
  await press('Mark as reviewed');
}

test('requests only the chosen type', async () => {
  const { api } = await renderReports();
  await press('Type');

  await press('Incident', 'radio');

  await waitFor(() => expect(api.listRequests('GET /reports').at(-1).params.type).toBe('incident'));
});

test('marks an open report as reviewed with a note', async () => {
  const { api } = await renderReports();

  await reviewReport('Quote requested');

  await waitFor(() => expect(screen.queryByText('Mark as reviewed')).toBeNull());
  expect(api.listRequests(UPDATE_ROUTE)[0].body).toEqual({
    status: 'reviewed',
    note: 'Quote requested',
  });
});

test('keeps the note when another manager has updated the report', async () => {
  const { api } = await renderReports();
  api.refuse(UPDATE_ROUTE, 409, 'report_status_conflict');

  await reviewReport('Quote requested');

  expect(await screen.findByText(/Someone else has already updated/)).toBeVisible();
  expect(screen.getByDisplayValue('Quote requested')).toBeVisible();
});

test('offers no further step for a closed report', async () => {
  await renderReports(buildReport({ status: 'closed' }));

  await press(/^Damage/);

  await screen.findByText('Clipped the gate post');
  expect(screen.queryByRole('button', { name: /^(Review|Close) report/ })).toBeNull();
});

test('opens a report from the vehicle’s history', async () => {
  const record = buildReportSummary();
  const entry = { type: 'report', id: record.id, occurredAt: record.occurredAt, record };
  await renderVehicle({
    routes: {
      'GET /vehicles/{id}/timeline': buildPage([entry]),
      'GET /reports/{id}': buildReport(record),
    },
  });

  await press(/^Damage/);

  expect(await screen.findByText('Clipped the gate post')).toBeVisible();
});

test('raises a defect on the vehicle of a damage report', async () => {
  await renderReports();
  await press(/^Damage/);

  await press(/^Raise a defect/);

  expect(await screen.findByRole('heading', { name: 'Raise a defect' })).toBeOnTheScreen();
});
