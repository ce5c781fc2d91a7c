import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAccount } from '../context/AccountContext';
import { getRoute } from '../services/routing';
import { AppError, isRetryableStatus } from '../utils/errors';
import { SECOND_MS } from '../utils/time';
import { useClock } from './useClock';
import { useConnection } from './useConnection';
import { useDriverOverview } from './useDriverOverview';
import { useLocalValue } from './useLocalValue';

export const RETRY_INTERVAL_MS = 20 * SECOND_MS;
// Android's AsyncStorage holds 6 MB in all, and unsent records need it more than a route does.
export const MAX_SAVED_ROUTE_LENGTH = 400_000;
// After these, an earlier route may be one that the combination no longer fits.
const INVALIDATING_CODES = [
  'route_dimensions_missing',
  'route_dimensions_unsupported',
  'route_not_found',
];

/** Returns what a route is for. Two trips with the same `key` can share a route. */
export function useTrip({ stop, runSheet }) {
  // Unlike the run-sheet, the overview includes a vehicle swap that is not sent yet.
  const shift = useDriverOverview().data?.shifts.find(({ id }) => id === runSheet.shiftId);
  const vehicleIds = shift
    ? [shift.vehicleId, ...shift.trailerIds]
    : runSheet.vehicles.map(({ id }) => id);
  const key = [stop.id, stop.lat, stop.lng, ...vehicleIds].join();
  return { key, stop, shiftId: runSheet.shiftId, vehicleIds };
}

function isTemporary(error) {
  // route_no_road_nearby can end as the truck moves.
  return isRetryableStatus(error.status) || error.code === 'route_no_road_nearby';
}

async function fetchTripRoute(client, { stop, shiftId, vehicleIds }, origin) {
  const route = await getRoute(client, { origin, destination: stop, shiftId });
  const routedIds = route.combination.vehicleIds.join();
  if (routedIds !== vehicleIds.join()) {
    throw new AppError('route_vehicles_changed', `Expected ${vehicleIds}, got ${routedIds}`);
  }
  return route;
}

/**
 * Fetches a route from the first position, and falls back to the last route of the same trip.
 * Key the calling component by trip.key.
 */
export function useTruckRoute(trip, position) {
  const { client } = useAccount();
  const clock = useClock();
  const { isLinkUp } = useConnection();
  const [savedRoute, setSavedRoute] = useLocalValue('last-route');
  const [fetchedRoute, setFetchedRoute] = useState(null);
  const [error, setError] = useState(null);
  const isFetchingRef = useRef(false);

  function replaceRoute(route) {
    setFetchedRoute(route);
    setSavedRoute(JSON.stringify(route).length <= MAX_SAVED_ROUTE_LENGTH ? route : null);
  }

  async function recalculate() {
    if (!position || isFetchingRef.current) return;
    isFetchingRef.current = true;
    try {
      const route = await fetchTripRoute(client, trip, position);
      replaceRoute({ ...route, tripKey: trip.key, fetchedAt: clock.now() });
      setError(null);
    } catch (fetchError) {
      if (INVALIDATING_CODES.includes(fetchError.code)) replaceRoute(null);
      setError(fetchError);
    } finally {
      isFetchingRef.current = false;
    }
  }

  const canUseSavedRoute = savedRoute?.tripKey === trip.key && (error || !isLinkUp);
  const route = fetchedRoute ?? (canUseSavedRoute ? savedRoute : null);
  const needsFetch = error ? isTemporary(error) : !fetchedRoute;
  useRepeatedCall(recalculate, Boolean(position) && needsFetch);

  return { route, error, isOffline: !isLinkUp, recalculate };
}

/** While isEnabled, calls callback at once and then every RETRY_INTERVAL_MS. */
export function useRepeatedCall(callback, isEnabled) {
  const call = useEffectEvent(callback);
  useEffect(() => {
    if (!isEnabled) return undefined;
    call();
    const timer = setInterval(() => call(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled]);
}
