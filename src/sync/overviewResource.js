import { applyItemsToOverview } from '../domain/overview';
import { getDriverOverview } from '../services/driver';

/** @type {import('./offlineResource').OfflineResource} */
export const OVERVIEW_RESOURCE = {
  name: 'driverOverview',
  fetchData: getDriverOverview,
  applyItems: applyItemsToOverview,
};

/** Stores the statuses from a sync response, which gets through when a whole overview may not. */
export async function storeVehicleStatuses(offlineCopies, statuses) {
  const copy = offlineCopies.getState()[OVERVIEW_RESOURCE.name];
  if (!copy) return;
  const statusesById = new Map(statuses.map(({ id, status }) => [id, status]));
  const getStatus = (vehicle) => statusesById.get(vehicle.id) ?? vehicle.status;
  if (copy.serverData.vehicles.every((vehicle) => vehicle.status === getStatus(vehicle))) return;

  const vehicles = copy.serverData.vehicles.map((vehicle) => ({
    ...vehicle,
    status: getStatus(vehicle),
  }));
  const serverData = { ...copy.serverData, vehicles };
  await offlineCopies.set(OVERVIEW_RESOURCE.name, { ...copy, serverData });
}
