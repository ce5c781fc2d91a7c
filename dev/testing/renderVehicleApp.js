import { buildPage, buildUser } from './builders';
import { buildVehicle, buildVehicleOverview } from './fleetBuilders';
import { press, renderApp } from './renderApp';

/** Renders the app on the Vehicles list. */
export async function renderVehicleList({ role = 'manager', vehicles = [], routes } = {}) {
  const app = await renderApp({
    user: buildUser({ role }),
    routes: { 'GET /vehicles': buildPage(vehicles), ...routes },
  });
  await press(/More/, 'tab');
  await press(/Vehicles/);
  return app;
}

/** Renders the app on one vehicle's records. */
export async function renderVehicle({ role, vehicle = buildVehicle(), overview, routes } = {}) {
  const app = await renderVehicleList({
    role,
    vehicles: [vehicle],
    routes: {
      'GET /vehicles/{id}': vehicle,
      'GET /vehicles/{id}/overview': buildVehicleOverview({ vehicle, ...overview }),
      'GET /vehicles/{id}/timeline': buildPage(),
      ...routes,
    },
  });
  await press(new RegExp(vehicle.rego));
  return app;
}
