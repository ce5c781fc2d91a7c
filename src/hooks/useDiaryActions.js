import { useAccount, useUser } from '../context/AccountContext';
import { useDevice } from '../context/DeviceContext';
import { getEffectiveEntries, getOpenEntry, listPendingEntries } from '../domain/diary';
import { isNearRestThreshold } from '../domain/diary/activityChange';
import { planCorrection, planRemoval } from '../domain/diary/corrections';
import { evaluateFatigue } from '../domain/fatigue';
import { listShiftVehicles } from '../domain/shift';
import {
  readDiaryEntries,
  submitActivityChange,
  submitAnnotation,
  submitCorrection,
} from '../sync/diaryWrites';
import { readOfflineResource } from '../sync/offlineResource';
import { OVERVIEW_RESOURCE } from '../sync/overviewResource';
import { formatWeekday } from '../utils/format';
import { createId } from '../utils/ids';
import { toIsoString } from '../utils/time';
import { useClock } from './useClock';
import { useDiary } from './useDiary';
import { useOutboxItems } from './useOutbox';

/** Returns the activity in progress, or null. Until history arrives, only this phone's counts. */
export function useOpenEntry() {
  const { data: diary } = useDiary();
  const items = useOutboxItems();
  return getOpenEntry(diary?.entries ?? listPendingEntries(items));
}

export function useActivityActions() {
  const account = useAccount();
  const { timeZone } = useUser();
  const clock = useClock();
  const { location } = useDevice();

  /** Returns the powered vehicle of the active shift, or null. */
  function readShiftVehicle() {
    const overview = readOfflineResource(account, OVERVIEW_RESOURCE);
    const shift = overview?.shifts.find(({ status }) => status === 'active');
    return shift ? (listShiftVehicles(overview, shift)[0] ?? null) : null;
  }

  async function addCurrentPosition(entryId) {
    const details = await location.getCurrentPosition();
    if (!details) return;
    const title = 'Diary location';
    await submitAnnotation(account, { entryId, details, title, now: clock.now() });
  }

  /** Resolves once the entry is stored. Without a recent GPS fix, the position follows later. */
  async function changeActivity(activity, { vehicle = readShiftVehicle(), odometerKm } = {}) {
    const now = clock.now();
    const position = await location.getRecentPosition();
    const change = { activity, now, vehicle, odometerKm, position };
    const entryId = await submitActivityChange(account, change);
    if (!position) addCurrentPosition(entryId).catch(console.warn);
    return { entryId, vehicle };
  }

  /** Records a walk-around as Work, unless the driver is already working. */
  async function recordInspectionTime({ startedAt, vehicle, odometerKm, position }) {
    const entries = readDiaryEntries(account);
    const lastEntry = getEffectiveEntries(entries).at(-1);
    const isWorking = lastEntry
      ? !lastEntry.end && lastEntry.activity !== 'rest'
      : Boolean(readShiftVehicle());
    if (isWorking) return;

    const now = clock.now();
    const recordedUntilMs = lastEntry ? Date.parse(lastEntry.end ?? lastEntry.start) : 0;
    const startMs = Math.min(Math.max(startedAt, recordedUntilMs), now);
    const details = { now, vehicle, odometerKm, position };
    await submitActivityChange(account, { ...details, activity: 'work', startMs });
    await submitActivityChange(account, { ...details, activity: 'rest' });
  }

  /** Returns the rest minimum that work now would only just miss, or null. */
  function findNearRestThreshold() {
    const entries = getEffectiveEntries(readDiaryEntries(account));
    const { currentRest } = evaluateFatigue({ entries, now: toIsoString(clock.now()), timeZone });
    const threshold = currentRest?.nextThreshold;
    return threshold && isNearRestThreshold(threshold) ? threshold : null;
  }

  return { changeActivity, findNearRestThreshold, recordInspectionTime };
}

export function useDiaryActions() {
  const account = useAccount();
  const clock = useClock();
  const readEffectiveEntries = () => getEffectiveEntries(readDiaryEntries(account));
  const correctEntries = (correction) =>
    submitCorrection(account, { ...correction, now: clock.now() });
  const annotateEntry = (annotation) =>
    submitAnnotation(account, { ...annotation, now: clock.now() });

  return {
    addNote: (entryId, note) => annotateEntry({ entryId, details: { note }, title: 'Diary note' }),

    addOdometer: (entryId, startOdo) =>
      annotateEntry({ entryId, details: { startOdo }, title: 'Diary odometer reading' }),

    /** Reusing a refused item's id lets the server resolve the alert that it raised for it. */
    async saveCorrection({ refusedItemId, ...correction }) {
      if (account.outbox.getState().items.some(({ id }) => id === refusedItemId)) {
        await account.outbox.discard(refusedItemId);
      }
      await correctEntries({ ...correction, id: refusedItemId });
    },

    removeEntry: (entry, reason) =>
      correctEntries({ entries: planRemoval(readEffectiveEntries(), entry), reason }),

    setRestStationary: (entry, isStationary) =>
      correctEntries({
        entries: planCorrection(readEffectiveEntries(), entry, { isStationary }),
        reason: isStationary ? 'Rest was stationary' : 'Rest was in the seat or a moving vehicle',
      }),

    confirmDay: (date, signature) =>
      account.submit({
        table: 'diary_confirmations',
        payload: { id: createId(), date, signature, confirmedAt: toIsoString(clock.now()) },
        summary: { title: 'Diary confirmation', subtitle: formatWeekday(date), icon: 'draw' },
      }),
  };
}
