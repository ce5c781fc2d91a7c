import { getAlertCounts, getRejectedItem, listAlerts, setAlertStatus } from '../services/alerts';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

export function useAlertCounts() {
  return useApiQuery(['alerts', 'counts'], getAlertCounts).data;
}

export function useOpenAlertCount() {
  return useAlertCounts()?.open ?? 0;
}

export function useAlertList(filters) {
  return usePagedQuery({ resource: 'alerts', listPage: listAlerts, params: filters });
}

export function useSetAlertStatus() {
  return useApiMutation(setAlertStatus, ['alerts', 'today']);
}

export function useRejectedItem(rejectedItemId) {
  return useApiQuery(['alerts', 'rejectedItem', rejectedItemId], (client) =>
    getRejectedItem(client, rejectedItemId),
  );
}
