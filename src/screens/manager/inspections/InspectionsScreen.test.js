import { screen, waitFor } from '@testing-library/react-native';
import { buildInspectionSummary, buildPage } from '../../../../dev/testing/builders';
import { buildToday } from '../../../../dev/testing/managerBuilders';
import { fill, press } from '../../../../dev/testing/renderApp';
import { renderManagerToday } from '../../../../dev/testing/renderManagerToday';

async function renderInspections() {
  const app = await renderManagerToday({ 'GET /inspections': buildPage() });
  await press('See all');
  return app;
}

function expectLastParams(api, expectedParams) {
  return waitFor(() =>
    expect(api.listRequests('GET /inspections').at(-1).params).toEqual(expectedParams),
  );
}

test('searches by rego or driver', async () => {
  const { api } = await renderInspections();

  await fill('Search rego or driver', ' XB18 ');

  await expectLastParams(api, { search: 'XB18' });
});

test('combines the result, date and type filters', async () => {
  const { api } = await renderInspections();

  await press('Major');
  await press('Dates');
  await press('Last 7 days');
  await press('Type');
  await press('Post-trip', 'radio');

  await expectLastParams(api, {
    result: 'major',
    from: '2027-02-23',
    to: '2027-03-01',
    kind: 'post',
  });
});

test('clears filters that match nothing', async () => {
  await renderInspections();
  await press('Minor');

  await press('Clear filters');

  expect(await screen.findByText(/Signed pre-trips and post-trips/)).toBeOnTheScreen();
});

test('opens on the flagged inspections from Today', async () => {
  const flaggedInspections = [['very_quick'], ['clock_wrong']].map((flags) =>
    buildInspectionSummary({ flags }),
  );
  const { api } = await renderManagerToday({
    'GET /today': buildToday({ flaggedInspections }),
    'GET /inspections': buildPage(flaggedInspections),
  });

  await press('View: 2 inspections flagged');

  await expectLastParams(api, { isFlagged: true });
});
