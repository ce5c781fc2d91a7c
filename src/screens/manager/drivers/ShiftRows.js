import { useNavigation } from '@react-navigation/native';
import { ListRow, Plate, Stack } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { useTodayKey } from '../../../hooks/useTodayKey';
import {
  formatRecentTime,
  formatRelativeDay,
  formatRelativeTime,
  formatTimeRange,
  joinDetails,
} from '../../../utils/format';
import { getDayKey } from '../../../utils/time';

function ShiftRow({ shift, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Stack gap="xs">
          {shift.vehicles.map(({ id, rego }) => (
            <Plate key={id} rego={rego} />
          ))}
        </Stack>
      }
      onPress={() => navigation.push('Shift', { shiftId: shift.id })}
    />
  );
}

export function CurrentShiftRow({ shift }) {
  const startTime = formatRecentTime(shift.startedAt, useNow(), useUser().timeZone);
  return (
    <ShiftRow
      shift={shift}
      icon="steering"
      tone="success"
      title="Current shift"
      subtitle={`Since ${startTime}`}
    />
  );
}

export function NextShiftRow({ shift }) {
  const { timeZone } = useUser();
  const now = useNow();
  const rowProps = { icon: 'calendar-blank-outline', title: 'Next shift' };
  if (!shift) return <ListRow {...rowProps} subtitle="None planned" />;
  return (
    <ShiftRow
      shift={shift}
      {...rowProps}
      subtitle={formatRelativeTime(shift.plannedStart, now, timeZone)}
    />
  );
}

export function ClosedShiftRow({ shift }) {
  const { timeZone } = useUser();
  const todayKey = useTodayKey();
  return (
    <ShiftRow
      shift={shift}
      icon="calendar-check-outline"
      tone={shift.isPostTripSkipped ? 'warning' : 'neutral'}
      title={formatRelativeDay(getDayKey(shift.startedAt, timeZone), todayKey)}
      subtitle={joinDetails(
        formatTimeRange(shift.startedAt, shift.closedAt, timeZone),
        shift.isPostTripSkipped && 'post-trip skipped',
      )}
    />
  );
}
