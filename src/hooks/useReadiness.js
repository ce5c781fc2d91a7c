import { listBreaches } from '../services/fatigue';
import { getReadiness, listKpiRecords } from '../services/readiness';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnReturn } from './useRefetchOnReturn';

// No server event has this name: a year of KPIs is too costly to refetch after every diary change.
const RESOURCE = 'readiness';

export function useReadiness() {
  const query = useApiQuery([RESOURCE, 'periods'], getReadiness);
  useRefetchOnReturn(query.refetch);
  return query;
}

/** Returns { query, items }: the records behind one period's KPI. */
export function useKpiRecords(recordType, { from, to }) {
  const source =
    recordType === 'breaches'
      ? { listPage: listBreaches, params: { from, to, includeRemoved: false } }
      : { listPage: listKpiRecords, params: { recordType, period: from } };
  const records = usePagedQuery({ resource: RESOURCE, listName: recordType, ...source });
  useRefetchOnReturn(records.query.refetch);
  return records;
}
