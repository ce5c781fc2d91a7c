import { press } from './renderApp';
import { renderManagerToday } from './renderManagerToday';
import { buildSchedule } from './scheduleBuilders';

/** Renders the app for a manager, on the Schedule tab. */
export async function renderSchedule(schedule, routes) {
  const app = await renderManagerToday({ 'GET /schedule': buildSchedule(schedule), ...routes });
  await press('Schedule', 'tab');
  return app;
}
