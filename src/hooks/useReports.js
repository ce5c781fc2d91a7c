import { useMemo } from 'react';
import { useAccount, useUser } from '../context/AccountContext';
import { buildLocalReport, buildReportPayload, mergeLocalReports } from '../domain/report';
import { advanceReport, getReport, listReports } from '../services/reports';
import { REPORT_TYPES } from '../utils/reportLabels';
import { getWallClock, isSecondOccurrenceOfTime } from '../utils/time';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useNow } from './useClock';
import { useOutboxItem, useOutboxItems } from './useOutbox';
import { usePagedQuery } from './usePagedQuery';
import { useRecordDraft } from './useRecordDraft';

const EMPTY_DRAFT = {
  type: null,
  description: '',
  noticeNo: '',
  amount: '',
  vehicleId: null,
  location: '',
  position: null,
  photos: [],
};

export function useReportList(filters) {
  return usePagedQuery({ resource: 'reports', listPage: listReports, params: filters });
}

/** Returns the driver's reports, including those on this phone that the server has not listed. */
export function useReportHistory() {
  const { query, items: serverReports } = useReportList();
  const outboxItems = useOutboxItems();
  const { hasNextPage } = query;
  const items = useMemo(
    () => mergeLocalReports({ serverReports, hasNextPage, outboxItems }),
    [hasNextPage, outboxItems, serverReports],
  );
  return { query, items };
}

/** Reads a report. One written on this phone opens offline, and before it has been sent. */
export function useReport(reportId) {
  const item = useOutboxItem(reportId);
  const query = useApiQuery(['reports', 'detail', reportId], (client) =>
    getReport(client, reportId),
  );
  if (query.data || !item) return query;
  return { data: buildLocalReport(item), error: null, isPending: false, refetch: query.refetch };
}

export function useAdvanceReport() {
  return useApiMutation(advanceReport, ['reports', 'alerts', 'today']);
}

/** The draft's dayKey and timeOfDay follow the clock until its first change, then stay. */
export function useReportDraft() {
  const now = useNow();
  const { timeZone } = useUser();
  return useRecordDraft('report-draft', {
    ...EMPTY_DRAFT,
    ...getWallClock(now, timeZone),
    isSecondOccurrence: isSecondOccurrenceOfTime(now, timeZone),
  });
}

/** Returns a function that queues a report: the values that buildReportSchema parsed, and an id. */
export function useSubmitReport() {
  const { submit } = useAccount();
  const { timeZone } = useUser();

  return (values) => {
    const { label, icon } = REPORT_TYPES[values.type];
    return submit({
      table: 'reports',
      payload: buildReportPayload(values, timeZone),
      photoIds: values.photos.map((photo) => photo.id),
      localData: { vehicle: values.vehicle },
      summary: { title: `${label} report`, subtitle: values.vehicle.rego, icon },
    });
  };
}
