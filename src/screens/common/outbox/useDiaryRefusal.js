import { useNavigation } from '@react-navigation/native';
import { useUser } from '../../../context/AccountContext';
import { findConflict } from '../../../domain/diary/conflicts';
import { useNow } from '../../../hooks/useClock';
import { useDiary } from '../../../hooks/useDiary';
import { describeConflict } from '../../../utils/diaryEntryText';
import { getDayKey } from '../../../utils/time';

const CORRECTABLE_CODES = ['diary_entry_changed', 'diary_future_time', 'diary_overlap'];

export function isRefusedDiaryEntry({ table, errorCode }) {
  const isEntryTable = table === 'diary_entries' || table === 'diary_corrections';
  return isEntryTable && CORRECTABLE_CODES.includes(errorCode);
}

/** Returns a message that names the entry in the way, if any, and the action that reopens item. */
export function useDiaryRefusal({ id, payload, localData, errorCode }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const now = useNow();
  const { data: diary } = useDiary();
  const [firstEntry] = payload.entries ?? [payload];
  const conflict =
    diary &&
    errorCode === 'diary_overlap' &&
    findConflict({
      entries: diary.entries,
      newEntries: payload.entries,
      now: Date.parse(payload.recordedAt),
    });

  // Only an item written by the entry form holds form values.
  const params = localData?.values
    ? localData
    : { entryId: firstEntry.correctsId, values: { activity: firstEntry.activity } };
  const openForm = () =>
    navigation.navigate('DiaryEntryForm', {
      ...params,
      dayKey: getDayKey(now, timeZone),
      refusedItemId: id,
    });

  return {
    message: conflict ? describeConflict(conflict, { now, timeZone }) : null,
    action: { label: 'Correct it', onPress: openForm },
  };
}
