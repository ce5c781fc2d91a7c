import { useMemo } from 'react';
import { useUser } from '../context/AccountContext';
import { useDevice } from '../context/DeviceContext';
import { buildInspectionDocument } from '../documents/inspectionDocument';
import { findLocalInspection, listLocalSummaries } from '../domain/inspection';
import { getInspection, listInspections } from '../services/inspections';
import { toEpochMs } from '../utils/time';
import { useApiQuery } from './useApiQuery';
import { useOutboxItems } from './useOutbox';
import { usePagedQuery } from './usePagedQuery';
import { useLoadPhotoUris } from './usePhotos';

export function useInspectionList(filters) {
  return usePagedQuery({ resource: 'inspections', listPage: listInspections, params: filters });
}

/** Returns the driver's inspections, including those on this phone that the server has not listed. */
export function useInspectionHistory() {
  const { query, items: serverItems } = useInspectionList();
  const outboxItems = useOutboxItems();

  const items = useMemo(() => {
    const serverIds = new Set(serverItems.map(({ id }) => id));
    const oldestLoadedAt = query.hasNextPage ? toEpochMs(serverItems.at(-1).signedAt) : 0;
    const localItems = outboxItems
      .filter((item) => item.table === 'inspections')
      .flatMap((item) =>
        listLocalSummaries(item).map((summary) => ({ ...summary, deliveryStatus: item.status })),
      )
      .filter(({ id, signedAt }) => !serverIds.has(id) && toEpochMs(signedAt) >= oldestLoadedAt);
    return [...localItems, ...serverItems].sort(
      (a, b) => toEpochMs(b.signedAt) - toEpochMs(a.signedAt),
    );
  }, [outboxItems, query.hasNextPage, serverItems]);

  return { query, items };
}

/** Reads an inspection. One signed on this phone opens offline, and before it has been sent. */
export function useInspection(inspectionId) {
  const outboxItems = useOutboxItems();
  const query = useApiQuery(['inspections', 'detail', inspectionId], (client) =>
    getInspection(client, inspectionId),
  );
  const localInspection = useMemo(
    () => findLocalInspection(outboxItems, inspectionId),
    [inspectionId, outboxItems],
  );
  if (query.data || !localInspection) return query;
  return { data: localInspection, error: null, isPending: false, refetch: query.refetch };
}

export function useShareInspection() {
  const { operatorName, timeZone } = useUser();
  const { documents } = useDevice();
  const loadPhotoUris = useLoadPhotoUris();

  return async (inspection) => {
    const photoUris = await loadPhotoUris(inspection.items.flatMap((item) => item.photos));
    await documents.sharePdf(
      buildInspectionDocument({ inspection, photoUris, operatorName, timeZone }),
    );
  };
}
