import { getOpenEntry, listPendingEntries } from '../domain/diary';
import { getCarriedOdometerKm, getChangeStartMs } from '../domain/diary/activityChange';
import { ACTIVITY_ICONS, ACTIVITY_LABELS } from '../utils/diaryLabels';
import { createId } from '../utils/ids';
import { toIsoString } from '../utils/time';
import { DIARY_RESOURCE } from './diaryResource';
import { readOfflineResource } from './offlineResource';

/** Returns the driver's entries, or only this phone's own until the history has arrived. */
export function readDiaryEntries(account) {
  const diary = readOfflineResource(account, DIARY_RESOURCE);
  return diary?.entries ?? listPendingEntries(account.outbox.getState().items);
}

/** Returns the last queued item that writes one of entryIds, which must reach the server first. */
function findDependencyId(account, entryIds) {
  const isDependency = ({ status, payload }) =>
    status === 'queued' && (payload.entries ?? [payload]).some(({ id }) => entryIds.includes(id));
  return account.outbox.getState().items.findLast(isDependency)?.id ?? null;
}

/**
 * Stores an activity change and returns its id. It depends on no other item, so that a refused
 * shift or inspection cannot hold it back.
 */
export async function submitActivityChange(
  account,
  { activity, now, startMs = now, vehicle = null, odometerKm = null, position = null },
) {
  const entries = readDiaryEntries(account);
  const vehicleId = vehicle?.id ?? null;
  const start = toIsoString(getChangeStartMs(entries, startMs));
  const id = createId();
  await account.submit({
    table: 'diary_entries',
    payload: {
      id,
      activity,
      start,
      startOdo: odometerKm ?? getCarriedOdometerKm(getOpenEntry(entries), vehicleId),
      ...position,
      vehicleId,
      recordedAt: toIsoString(now),
    },
    localData: { rego: vehicle?.rego ?? null },
    summary: {
      title: `Diary: ${ACTIVITY_LABELS[activity]}`,
      subtitle: vehicle?.rego,
      icon: ACTIVITY_ICONS[activity],
    },
  });
  return id;
}

/** details holds a note, startOdo, or lat and lng. */
export function submitAnnotation(account, { entryId, details, title, now }) {
  return account.submit({
    table: 'diary_annotations',
    payload: { id: createId(), entryId, ...details, recordedAt: toIsoString(now) },
    dependsOnId: findDependencyId(account, [entryId]),
    summary: { title, icon: 'note-text-outline' },
  });
}

export function submitCorrection(account, { id = createId(), entries, reason, now, localData }) {
  const replacedIds = entries.map((entry) => entry.correctsId);
  return account.submit({
    table: 'diary_corrections',
    payload: { id, entries, reason, recordedAt: toIsoString(now) },
    dependsOnId: findDependencyId(account, replacedIds),
    localData,
    summary: {
      title: 'Diary correction',
      subtitle: ACTIVITY_LABELS[entries[0].activity],
      icon: 'pencil-outline',
    },
  });
}
