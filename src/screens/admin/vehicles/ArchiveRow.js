import { ListCard, ListRow, useConfirm } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { useNow } from '../../../hooks/useClock';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useVehicleActions } from '../../../hooks/useVehicles';
import { formatCount, formatList, formatRelativeTime } from '../../../utils/format';

const MAX_LISTED_SHIFT_COUNT = 2;

function describeArchiving(plannedShifts, now, timeZone) {
  const effect = 'Drivers can no longer choose it. Its records are kept, and you can restore it.';
  if (plannedShifts.length === 0) return effect;
  const lines = plannedShifts
    .slice(0, MAX_LISTED_SHIFT_COUNT)
    .map(
      ({ driver, plannedStart }) =>
        `${driver.name}, ${formatRelativeTime(plannedStart, now, timeZone)}`,
    );
  const unlistedCount = plannedShifts.length - lines.length;
  if (unlistedCount > 0) lines.push(`and ${unlistedCount} more`);
  const shiftCount = formatCount(plannedShifts.length, 'planned shift');
  return [effect, '', `${shiftCount} will need another vehicle:`, ...lines].join('\n');
}

export function ArchiveRow({ overview: { vehicle, activeShifts, plannedShifts } }) {
  const { timeZone } = useUser();
  const { toast } = useDevice();
  const now = useNow();
  const confirm = useConfirm();
  const runWithErrorDialog = useRunWithErrorDialog();
  const { archiveVehicle, restoreVehicle } = useVehicleActions();

  async function handleArchive() {
    const isConfirmed = await confirm({
      icon: 'archive-outline',
      tone: 'danger',
      title: `Archive ${vehicle.rego}?`,
      message: describeArchiving(plannedShifts, now, timeZone),
      confirmLabel: 'Archive',
    });
    if (!isConfirmed) return;
    await runWithErrorDialog(`${vehicle.rego} was not archived`, async () => {
      await archiveVehicle(vehicle.id);
      toast.show(`${vehicle.rego} archived`);
    });
  }

  function handleRestore() {
    return runWithErrorDialog(`${vehicle.rego} was not restored`, async () => {
      await restoreVehicle(vehicle.id);
      toast.show(`${vehicle.rego} restored`);
    });
  }

  function renderRow() {
    if (vehicle.archivedAt) {
      return (
        <ListRow
          icon="archive-arrow-up-outline"
          title="Restore vehicle"
          subtitle="Drivers can choose it again"
          onPress={handleRestore}
        />
      );
    }
    if (activeShifts.length > 0) {
      const driverNames = formatList(activeShifts.map(({ driver }) => driver.name));
      return (
        <ListRow
          icon="archive-lock-outline"
          tone="neutral"
          title="Cannot be archived while in use"
          subtitle={`On shift with ${driverNames}`}
        />
      );
    }
    return (
      <ListRow
        icon="archive-outline"
        tone="danger"
        title="Archive vehicle"
        subtitle="For one that is sold or retired"
        onPress={handleArchive}
      />
    );
  }

  return <ListCard>{renderRow()}</ListCard>;
}
