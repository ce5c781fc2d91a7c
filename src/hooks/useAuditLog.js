import { listAuditActors, listAuditEntries } from '../services/audit';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

export function useAuditEntries(filters) {
  return usePagedQuery({ resource: 'audit', listPage: listAuditEntries, params: filters });
}

export function useAuditActors() {
  return useApiQuery(['audit', 'actors'], listAuditActors).data?.items ?? [];
}
