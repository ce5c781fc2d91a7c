import { useIsFocused } from '@react-navigation/native';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { deriveLiveState } from '../domain/liveVehicle';
import { listLiveVehicles } from '../services/liveVehicles';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time';
import { useApiQuery } from './useApiQuery';
import { useNow } from './useClock';

const QUERY_KEY = ['positions', 'live'];
const RELATED_RESOURCES = ['vehicles', 'shifts', 'fatigue', 'runsheets'];
const STATUS_INTERVAL_MS = 10 * SECOND_MS;

/** An event invalidates only keys that start with its resource, so an empty query forwards each. */
function useRelatedResourceEvents() {
  const queryClient = useQueryClient();
  useQueries({
    queries: RELATED_RESOURCES.map((resource) => ({
      queryKey: [resource, ...QUERY_KEY],
      initialData: null,
      staleTime: Infinity,
      queryFn() {
        queryClient.invalidateQueries({ queryKey: QUERY_KEY }, { cancelRefetch: false });
        return null;
      },
    })),
  });
}

/** Returns every powered vehicle with its state now. It fetches only while the screen is focused. */
export function useLiveVehicles() {
  const isFocused = useIsFocused();
  const now = useNow(isFocused ? STATUS_INTERVAL_MS : HOUR_MS);
  const query = useApiQuery(QUERY_KEY, listLiveVehicles, {
    enabled: isFocused,
    // Covers a network that blocks the WebSocket.
    refetchInterval: MINUTE_MS,
  });
  useRelatedResourceEvents();

  const liveVehicles = useMemo(
    () => query.data?.items.map((item) => deriveLiveState(item, now)) ?? [],
    [now, query.data],
  );
  return { query, liveVehicles };
}
