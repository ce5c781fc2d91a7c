import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PICKER_PAGE_SIZE, PickerResults } from '../../../components/pickers/PickerResults';
import { Avatar, ChipRow, ListRow, Sheet } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { isRunSheetOpen } from '../../../domain/dispatch';
import { WEEK_DAY_COUNT } from '../../../domain/schedule';
import { useSchedule } from '../../../hooks/useSchedule';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { formatCount, formatRelativeDay, joinDetails } from '../../../utils/format';
import { addDaysToKey } from '../../../utils/time';
import { formatShiftTimes } from '../schedule/scheduleLabels';

function buildDayOptions(todayKey) {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) => {
    const dayKey = addDaysToKey(todayKey, index);
    return { value: dayKey, label: formatRelativeDay(dayKey, todayKey) };
  });
}

/** Chooses the shift that gets a copy of an undelivered stop, then opens the stop form. */
export function RebookStopSheet({ stop, onClose }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const todayKey = useTodayKey();
  const [dayKey, setDayKey] = useState(todayKey);
  const [shownCount, setShownCount] = useState(PICKER_PAGE_SIZE);
  const query = useSchedule(dayKey);
  const shifts =
    query.data?.shifts.filter(({ status }) => isRunSheetOpen({ shiftStatus: status })) ?? [];

  function openStopForm(shift) {
    onClose();
    navigation.navigate('StopForm', { shiftId: shift.id, rebookedStop: stop });
  }

  function renderShift(shift) {
    const { driver, runSheet, vehicles } = shift;
    return (
      <ListRow
        key={shift.id}
        leading={<Avatar name={driver.name} />}
        title={driver.name}
        subtitle={joinDetails(
          formatShiftTimes(shift, timeZone),
          vehicles[0].rego,
          formatCount(runSheet.stopCount, 'stop'),
        )}
        onPress={() => openStopForm(shift)}
      />
    );
  }

  return (
    <Sheet isOpen title="Who takes it?" subtitle={stop.siteName} onClose={onClose}>
      <ChipRow options={buildDayOptions(todayKey)} value={dayKey} onChange={setDayKey} />
      <PickerResults
        query={{
          ...query,
          hasNextPage: shifts.length > shownCount,
          fetchNextPage: () => setShownCount(shownCount + PICKER_PAGE_SIZE),
        }}
        items={shifts.slice(0, shownCount)}
        emptyMessage="No shift is open that day. Choose another, or add one in Schedule."
        renderRow={renderShift}
      />
    </Sheet>
  );
}
