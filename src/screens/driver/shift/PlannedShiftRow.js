import { ListRow, Plate, Stack } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { listShiftVehicles } from '../../../domain/shift';
import { useNow } from '../../../hooks/useClock';
import { formatRelativeDay, formatTimeRange } from '../../../utils/format';
import { getDayKey } from '../../../utils/time';

export function PlannedShiftRow({ overview, shift }) {
  const { timeZone } = useUser();
  const now = useNow();
  return (
    <ListRow
      icon="calendar-blank-outline"
      title={formatRelativeDay(getDayKey(shift.plannedStart, timeZone), getDayKey(now, timeZone))}
      subtitle={formatTimeRange(shift.plannedStart, shift.plannedEnd, timeZone)}
      trailing={
        <Stack gap="xs">
          {listShiftVehicles(overview, shift).map(({ id, rego }) => (
            <Plate key={id} rego={rego} />
          ))}
        </Stack>
      }
    />
  );
}
