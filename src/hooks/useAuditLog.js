import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listAuditActors, listAuditEntries } from '../services/audit';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

export function useAuditEntries(filters) {
  const queryClient = useQueryClient();

  // No server event names the log, so the next visit must not trust these pages.
  useEffect(
    () => () => {
      queryClient.invalidateQueries({ queryKey: ['audit'], refetchType: 'none' });
    },
    [queryClient],
  );

  return usePagedQuery({ resource: 'audit', listPage: listAuditEntries, params: filters });
}

export function useAuditActors() {
  return useApiQuery(['audit', 'actors'], listAuditActors).data?.items ?? [];
}
