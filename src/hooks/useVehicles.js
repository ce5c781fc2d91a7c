import { getVehicle, listVehicles } from '../services/vehicles';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

export function useVehicleList(filters) {
  return usePagedQuery({ resource: 'vehicles', listPage: listVehicles, params: filters });
}

export function useVehicle(vehicleId) {
  return useApiQuery(['vehicles', 'detail', vehicleId], (client) => getVehicle(client, vehicleId));
}
