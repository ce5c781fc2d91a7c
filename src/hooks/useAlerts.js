import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDevice } from '../context/DeviceContext';
import { getAlertCounts, getRejectedItem, listAlerts, setAlertStatus } from '../services/alerts';
import { MINUTE_MS } from '../utils/time';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

export function useAlertCounts() {
  return useApiQuery(['alerts', 'counts'], getAlertCounts).data;
}

export function useOpenAlertCount() {
  return useAlertCounts()?.open ?? 0;
}

/** Vibrates and shows a toast when the number of unacknowledged critical alerts rises. */
export function useAnnounceCriticalAlerts() {
  const { haptics, toast } = useDevice();
  const criticalCount = useAlertCounts()?.critical;
  const previousCountRef = useRef(criticalCount);

  useEffect(() => {
    if (previousCountRef.current !== undefined && criticalCount > previousCountRef.current) {
      haptics.warning();
      toast.show('New critical alert');
    }
    previousCountRef.current = criticalCount;
  }, [criticalCount, haptics, toast]);
}

export function useAlertList(filters) {
  // A dead connection sends no event, so only a failed request can show that the list is stale.
  const refetchInterval = useIsFocused() && MINUTE_MS;
  return usePagedQuery({
    resource: 'alerts',
    listPage: listAlerts,
    params: filters,
    refetchInterval,
  });
}

export function useSetAlertStatus() {
  return useApiMutation(setAlertStatus, ['alerts', 'today']);
}

export function useRejectedItem(rejectedItemId) {
  return useApiQuery(['alerts', 'rejectedItem', rejectedItemId], (client) =>
    getRejectedItem(client, rejectedItemId),
  );
}
