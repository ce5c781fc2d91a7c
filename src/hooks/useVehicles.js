import {
  addServiceRecord,
  archiveVehicle,
  correctServiceRecord,
  getVehicle,
  getVehicleOverview,
  listVehicles,
  listVehicleTimeline,
  registerVehicle,
  removeServiceRecord,
  restoreVehicle,
  saveOdometer,
  updateVehicle,
} from '../services/vehicles';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

const CHANGED_RESOURCES = ['vehicles', 'alerts', 'today'];

export function useVehicleList(filters) {
  return usePagedQuery({ resource: 'vehicles', listPage: listVehicles, params: filters });
}

export function useVehicle(vehicleId) {
  return useApiQuery(['vehicles', 'detail', vehicleId], (client) => getVehicle(client, vehicleId));
}

export function useVehicleOverview(vehicleId) {
  return useApiQuery(['vehicles', 'overview', vehicleId], (client) =>
    getVehicleOverview(client, vehicleId),
  );
}

export function useVehicleTimeline({ vehicleId, type }) {
  return usePagedQuery({
    resource: 'vehicles',
    listName: 'timeline',
    listPage: listVehicleTimeline,
    params: { vehicleId, type },
  });
}

export function useVehicleActions() {
  return {
    addServiceRecord: useApiMutation(addServiceRecord, CHANGED_RESOURCES),
    archiveVehicle: useApiMutation(archiveVehicle, CHANGED_RESOURCES),
    correctServiceRecord: useApiMutation(correctServiceRecord, CHANGED_RESOURCES),
    registerVehicle: useApiMutation(registerVehicle, CHANGED_RESOURCES),
    removeServiceRecord: useApiMutation(removeServiceRecord, CHANGED_RESOURCES),
    restoreVehicle: useApiMutation(restoreVehicle, CHANGED_RESOURCES),
    saveOdometer: useApiMutation(saveOdometer, CHANGED_RESOURCES),
    updateVehicle: useApiMutation(updateVehicle, CHANGED_RESOURCES),
  };
}
