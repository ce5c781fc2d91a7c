import { useAccount, useUser } from '../context/AccountContext';
import { getDiary } from '../services/diary';
import { formatDateTime } from '../utils/format';
import { addDaysToKey, getDayKey, MINUTE_MS } from '../utils/time';
import { useApiQuery } from './useApiQuery';
import { useNow } from './useClock';
import { useShareDiary } from './useDiarySheets';

/** A day is added at each end, because today in the driver's zone can differ from the manager's. */
function getMonthRange(dayKey) {
  const firstDayKey = `${dayKey.slice(0, 7)}-01`;
  return { from: addDaysToKey(firstDayKey, -1), to: addDaysToKey(firstDayKey, 31) };
}

/** Reads the month of a driver's diary that holds dayKey, or today, for a manager. */
export function useDriverDiary(driverId, dayKey) {
  const { timeZone } = useUser();
  const now = useNow();
  const params = { driverId, ...getMonthRange(dayKey ?? getDayKey(now, timeZone)) };
  // The time of the last sync changes without a server event.
  return useApiQuery(['diary', 'driver', params], (client) => getDiary(client, params), {
    refetchInterval: MINUTE_MS,
  });
}

function describeOfficeCopy({ lastSyncedAt, timeZone }) {
  if (!lastSyncedAt) return 'Office copy';
  return `Office copy; the driver’s phone last synced ${formatDateTime(lastSyncedAt, timeZone)}`;
}

/** Returns a function that loads a range of a driver's diary and shares it as a PDF. */
export function useShareDriverDiary(driverId) {
  const { client } = useAccount();
  const shareDiary = useShareDiary();
  return async ({ fromDayKey, toDayKey }) => {
    const diary = await getDiary(client, { driverId, from: fromDayKey, to: toDayKey });
    await shareDiary({ diary, fromDayKey, toDayKey, sourceNote: describeOfficeCopy(diary.driver) });
  };
}
