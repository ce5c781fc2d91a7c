import { getDriver, getDriverShifts, listDrivers } from '../services/drivers';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

export function useDriverList(filters) {
  return usePagedQuery({ resource: 'drivers', listPage: listDrivers, params: filters });
}

export function useDriver(driverId) {
  return useApiQuery(['drivers', 'detail', driverId], (client) => getDriver(client, driverId));
}

export function useDriverShifts(driverId) {
  return useApiQuery(['shifts', 'driver', driverId], (client) => getDriverShifts(client, driverId));
}
