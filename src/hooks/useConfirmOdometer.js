import { useConfirm } from '../components/ui';
import { findOdometerAnomaly } from '../domain/vehicle';
import { formatKm } from '../utils/format';

/** Returns a function that resolves to true for a plausible reading, and asks about any other. */
export function useConfirmOdometer() {
  const confirm = useConfirm();

  return async ({ readingKm, vehicle }) => {
    const anomaly = findOdometerAnomaly({ readingKm, lastKnownKm: vehicle.odometerKm });
    if (!anomaly) return true;
    const differenceKm = Math.abs(readingKm - vehicle.odometerKm);
    return confirm({
      icon: 'counter',
      tone: 'warning',
      title: `Is ${formatKm(readingKm)} right?`,
      message: `That is ${formatKm(differenceKm)} ${anomaly} than the last reading for ${vehicle.rego}, ${formatKm(vehicle.odometerKm)}.`,
      confirmLabel: 'Yes, it is right',
      cancelLabel: 'Change it',
    });
  };
}
