import { press } from './renderApp';
import { renderManagerToday } from './renderManagerToday';
import { buildDayRunSheetRoutes } from './runSheetBuilders';

/** Renders the app for a manager, and opens runSheet through Today's Deliveries section. */
export async function renderManagerRunSheet(runSheet, routes) {
  const app = await renderManagerToday({
    ...buildDayRunSheetRoutes([runSheet]),
    'GET /runsheets/{id}': runSheet,
    ...routes,
  });
  await press(/1 run-sheet/);
  await press(new RegExp(runSheet.driver.name));
  return app;
}
