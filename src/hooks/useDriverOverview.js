import { useUser } from '../context/AccountContext';
import { checkPreTripGate, getAssignment } from '../domain/shift';
import { OVERVIEW_RESOURCE } from '../sync/overviewResource';
import { useClockSelector, useNow } from './useClock';
import { useLocalValue } from './useLocalValue';
import { useOfflineQuery } from './useOfflineQuery';

export const VEHICLE_SELECTION_NAME = 'vehicle-selection';

export function useDriverOverview() {
  return useOfflineQuery(OVERVIEW_RESOURCE);
}

/** Returns the driver's current assignment and whether its pre-trip gate is open. */
export function useAssignmentState(overview) {
  const { timeZone } = useUser();
  const [selection] = useLocalValue(VEHICLE_SELECTION_NAME);
  return useClockSelector((now) => {
    const assignment = getAssignment({ overview, selection, now, timeZone });
    return { assignment, gate: checkPreTripGate({ overview, assignment, now, timeZone }) };
  });
}

/** Adds the time to useAssignmentState, so the caller re-renders every minute. */
export function useAssignment(overview) {
  return { ...useAssignmentState(overview), now: useNow() };
}
