import { getDriverFatigue, getFleetFatigue, listBreaches } from '../services/fatigue';
import { MINUTE_MS } from '../utils/time';
import { useApiQuery } from './useApiQuery';
import { useFleetQuery } from './useFleetQuery';
import { usePagedQuery } from './usePagedQuery';

// Time remaining and the time of the last sync change without a server event.
const POLLING_OPTIONS = { refetchInterval: MINUTE_MS };

export function useFleetFatigue() {
  return useFleetQuery(['fatigue', 'drivers'], getFleetFatigue, POLLING_OPTIONS);
}

export function useDriverFatigue(driverId) {
  const fetchData = (client) => getDriverFatigue(client, driverId);
  return useApiQuery(['fatigue', 'driver', driverId], fetchData, POLLING_OPTIONS);
}

/**
 * Returns { query, items }: possible breaches, newest first.
 *
 * @param {{driverId?: string, from?: string, to?: string, includeRemoved?: boolean}} [filters]
 *   from and to are inclusive day keys in the driver's base time zone.
 */
export function useBreaches(filters) {
  return usePagedQuery({
    resource: 'fatigue',
    listName: 'breaches',
    listPage: listBreaches,
    params: filters,
  });
}
