import { useUser } from '../context/AccountContext';
import { checkPreTripGate, getAssignment } from '../domain/shift';
import { OVERVIEW_RESOURCE } from '../sync/overviewResource';
import { useNow } from './useClock';
import { useLocalValue } from './useLocalValue';
import { useOfflineQuery } from './useOfflineQuery';

export const VEHICLE_SELECTION_NAME = 'vehicle-selection';

export function useDriverOverview() {
  return useOfflineQuery(OVERVIEW_RESOURCE);
}

/** Returns the driver's current assignment and whether its pre-trip gate is open. */
export function useAssignment(overview) {
  const { timeZone } = useUser();
  const [selection] = useLocalValue(VEHICLE_SELECTION_NAME);
  const now = useNow();
  const assignment = getAssignment({ overview, selection, now, timeZone });
  return { assignment, gate: checkPreTripGate({ overview, assignment, now, timeZone }), now };
}
