import { useRef } from 'react';
import { Sheet } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { useNow } from '../../../hooks/useClock';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useScheduleActions } from '../../../hooks/useSchedule';
import { formatRelativeTime, joinDetails } from '../../../utils/format';
import { AllocationOptions } from './AllocationOptions';
import { getVehicleNoun } from './scheduleLabels';

/** Replaces vehicle on a planned shift: {id, driver, plannedStart, plannedEnd}. */
export function SwapVehicleSheet({ shift, vehicle, onClose }) {
  const { timeZone } = useUser();
  const { toast } = useDevice();
  const now = useNow();
  const { replaceVehicle } = useScheduleActions();
  const runWithErrorDialog = useRunWithErrorDialog();
  const isSavingRef = useRef(false);
  const { id, driver, plannedStart, plannedEnd } = shift;
  const noun = getVehicleNoun(vehicle);

  async function swapTo(replacement) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    await runWithErrorDialog(`The ${noun} was not swapped`, async () => {
      await replaceVehicle(id, { fromVehicleId: vehicle.id, toVehicleId: replacement.id });
      toast.show(`${driver.name} now has ${replacement.rego}`);
      onClose();
    });
    isSavingRef.current = false;
  }

  return (
    <Sheet
      isOpen
      title={`Swap ${vehicle.rego}`}
      subtitle={joinDetails(driver.name, formatRelativeTime(plannedStart, now, timeZone))}
      onClose={onClose}
    >
      {/* With no shiftId, the shift's other trailers count as booked. */}
      <AllocationOptions
        kind={noun}
        period={{ plannedStart, plannedEnd }}
        isFreeOnly
        preferredType={vehicle.type}
        onSelect={swapTo}
      />
    </Sheet>
  );
}
