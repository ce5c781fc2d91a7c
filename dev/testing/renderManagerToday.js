import { buildPage, buildUser } from './builders';
import { buildAlert, buildToday } from './managerBuilders';
import { press, renderApp } from './renderApp';

/** Renders the app for a manager, on a Today with nothing to act on unless routes say otherwise. */
export function renderManagerToday(routes, options) {
  return renderApp({
    user: buildUser({ role: 'manager', name: 'Dan Murphy' }),
    routes: {
      'GET /today': buildToday(),
      'GET /alerts': buildPage(),
      'GET /alerts/counts': { open: 0, critical: 0 },
      ...routes,
    },
    ...options,
  });
}

/** Renders the app and opens a record's screen through an alert about it. */
export async function renderAlertSubject(subjectType, subjectId, routes) {
  const alert = buildAlert({ subjectType, subjectId, title: 'Open the subject' });
  const app = await renderManagerToday({ 'GET /alerts': buildPage([alert]), ...routes });
  await press('Alerts', 'tab');
  await press(/Open the subject/);
  return app;
}
