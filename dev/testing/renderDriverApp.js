import { screen, within } from '@testing-library/react-native';
import { buildOverview, buildPage, buildShift, buildVehicleSummary } from './builders';
import { buildDiary } from './diaryBuilders';
import { createUserEvents, renderApp } from './renderApp';

/** Renders a driver's Home. By default a shift is planned now in one rigid truck, with no pre-trip. */
export function renderDriverApp({
  vehicle = buildVehicleSummary(),
  routes,
  user,
  diary = buildDiary({ user }),
  runSheets = [],
  ...overrides
} = {}) {
  const overview = buildOverview({
    vehicles: [vehicle],
    shifts: [buildShift({ vehicle })],
    ...overrides,
  });
  return renderApp({
    user,
    routes: {
      'GET /diary': diary,
      'GET /driver/overview': overview,
      'GET /inspections': buildPage(),
      'GET /runsheets': { items: runSheets },
      ...routes,
    },
  });
}

/** Presses an option of a SegmentedChoice. */
export async function choose(groupLabel, optionName) {
  const group = await screen.findByLabelText(groupLabel);
  await createUserEvents().press(within(group).getByRole('radio', { name: optionName }));
}

/** Returns the payloads that the app has sent to POST /sync for one table. */
export function listSyncedPayloads(api, table) {
  return api
    .listRequests('POST /sync')
    .flatMap((request) => request.body.items)
    .filter((item) => item.table === table)
    .map((item) => item.payload);
}
