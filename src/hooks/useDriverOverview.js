import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount, useUser } from '../context/AccountContext';
import { applyItemsToOverview } from '../domain/overview';
import { checkPreTripGate, getAssignment } from '../domain/shift';
import { getDriverOverview } from '../services/driver';
import { useNow } from './useClock';
import { useLocalValue } from './useLocalValue';
import { useOfflineQuery } from './useOfflineQuery';

export const OVERVIEW_QUERY_KEY = ['driverOverview'];
export const VEHICLE_SELECTION_NAME = 'vehicle-selection';

export function useDriverOverview() {
  return useOfflineQuery({
    queryKey: OVERVIEW_QUERY_KEY,
    fetchData: getDriverOverview,
    applyItems: applyItemsToOverview,
  });
}

/** Returns the driver's current assignment and whether its pre-trip gate is open. */
export function useAssignment(overview) {
  const { timeZone } = useUser();
  const [selection] = useLocalValue(VEHICLE_SELECTION_NAME);
  const now = useNow();
  const assignment = getAssignment({ overview, selection, now, timeZone });
  return { assignment, gate: checkPreTripGate({ overview, assignment, now, timeZone }), now };
}

/** Applies the statuses in sync responses, which get through when a whole overview may not. */
export function useVehicleStatusUpdates() {
  const { vehicleStatuses } = useAccount();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      vehicleStatuses.subscribe(({ vehicles: statuses }) => {
        const state = queryClient.getQueryState(OVERVIEW_QUERY_KEY);
        if (!state?.data) return;
        const { serverData } = state.data;
        const vehicles = serverData.vehicles.map((vehicle) => ({
          ...vehicle,
          ...statuses.find(({ id }) => id === vehicle.id),
        }));
        queryClient.setQueryData(
          OVERVIEW_QUERY_KEY,
          { ...state.data, serverData: { ...serverData, vehicles } },
          { updatedAt: state.dataUpdatedAt },
        );
      }),
    [queryClient, vehicleStatuses],
  );
}
