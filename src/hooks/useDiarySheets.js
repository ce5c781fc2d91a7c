import { useUser } from '../context/AccountContext';
import { useDevice } from '../context/DeviceContext';
import { buildDiaryDocument } from '../documents/diaryDocument';
import { getFirstDayKey } from '../domain/diaryDay';
import { getDayKey } from '../utils/time';
import { useClock, useNow } from './useClock';
import { useDiary } from './useDiary';

/** Returns a function that shares a range of a diary as a PDF. It needs no signal. */
export function useShareDiary() {
  const { operatorName } = useUser();
  const { documents } = useDevice();
  const clock = useClock();
  return (options) =>
    documents.sharePdf(buildDiaryDocument({ ...options, operatorName, now: clock.now() }));
}

/** Reads the driver's own offline diary, with the range of days that the roadside view shows. */
export function useRoadsideDiary() {
  const { timeZone } = useUser();
  const query = useDiary();
  const now = useNow();
  const shareDiary = useShareDiary();
  const toDayKey = getDayKey(now, query.data?.driver.timeZone ?? timeZone);
  return {
    query,
    now,
    fromDayKey: getFirstDayKey(toDayKey),
    toDayKey,
    shareSheets: (range) =>
      shareDiary({ ...range, diary: query.data, sourceNote: 'Copy held on the driver’s phone' }),
  };
}
