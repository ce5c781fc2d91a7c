import { useEffect } from 'react';
import { isExportPending } from '../domain/evidenceExport';
import {
  getEvidenceDownload,
  listEvidenceExports,
  requestEvidenceExport,
} from '../services/evidence';
import { SECOND_MS } from '../utils/time';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';
import { useShareDownload } from './useShareDownload';

// Keeps progress moving while the WebSocket is down.
const POLL_INTERVAL_MS = 10 * SECOND_MS;

export function useEvidenceExports() {
  const { query, items } = usePagedQuery({ resource: 'exports', listPage: listEvidenceExports });
  const hasPendingExport = items.some(isExportPending);
  const { refetch } = query;

  useEffect(() => {
    if (!hasPendingExport) return undefined;
    const timerId = setInterval(() => refetch({ cancelRefetch: false }), POLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [hasPendingExport, refetch]);

  return { query, items };
}

export function useRequestEvidenceExport() {
  return useApiMutation(requestEvidenceExport, ['exports']);
}

export function useShareEvidenceExport() {
  const shareDownload = useShareDownload();
  return (evidenceExport) => shareDownload(getEvidenceDownload(evidenceExport));
}
