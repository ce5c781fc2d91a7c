import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { deriveLiveState } from '../domain/liveVehicle';
import { listLiveVehicles } from '../services/liveVehicles';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time';
import { useNow } from './useClock';
import { useFleetQuery } from './useFleetQuery';

const QUERY_KEY = ['positions', 'live'];
const RELATED_RESOURCES = ['vehicles', 'shifts', 'fatigue', 'runsheets'];
const STATUS_INTERVAL_MS = 10 * SECOND_MS;

/** Returns every powered vehicle with its state now. */
export function useLiveVehicles() {
  const isFocused = useIsFocused();
  const now = useNow(isFocused ? STATUS_INTERVAL_MS : HOUR_MS);
  const query = useFleetQuery(QUERY_KEY, listLiveVehicles, {
    meta: { relatedResources: RELATED_RESOURCES },
    // Covers a network that blocks the WebSocket.
    refetchInterval: MINUTE_MS,
  });

  const liveVehicles = useMemo(
    () => query.data?.items.map((item) => deriveLiveState(item, now)) ?? [],
    [now, query.data],
  );
  return { query, liveVehicles };
}
