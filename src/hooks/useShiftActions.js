import { useQueryClient } from '@tanstack/react-query';
import { useAccount, useUser } from '../context/AccountContext';
import { useRuntime } from '../context/AuthContext';
import { checkPreTripGate, getAssignment, getStartOdometerKm } from '../domain/shift';
import { readOfflineResource } from '../sync/offlineResource';
import { OVERVIEW_RESOURCE } from '../sync/overviewResource';
import { createId } from '../utils/ids';
import { joinDetails } from '../utils/format';
import { SECOND_MS, toIsoString } from '../utils/time';
import { useActivityActions } from './useDiaryActions';
import { VEHICLE_SELECTION_NAME } from './useDriverOverview';
import { useSetLocalValue } from './useLocalValue';

// A weak signal must not hold a driver at the depot gate.
const STATUS_REFRESH_TIMEOUT_MS = 3 * SECOND_MS;

function buildSummary(title, vehicles) {
  const subtitle = joinDetails(...vehicles.map((vehicle) => vehicle.rego));
  return { title, subtitle, icon: 'truck-outline' };
}

function splitCombination([vehicle, ...trailers]) {
  return { vehicleId: vehicle.id, trailerIds: trailers.map((trailer) => trailer.id) };
}

export function useShiftActions() {
  const { timeZone } = useUser();
  const { clock, connection } = useRuntime();
  const account = useAccount();
  const { localValues, outbox, submit } = account;
  const { changeActivity } = useActivityActions();
  const queryClient = useQueryClient();
  const setSelection = useSetLocalValue(VEHICLE_SELECTION_NAME);

  /** Reads the stores directly, because a refresh may have landed since the last render. */
  function readAssignment() {
    const overview = readOfflineResource(account, OVERVIEW_RESOURCE);
    const selection = localValues.getState()[VEHICLE_SELECTION_NAME];
    const now = clock.now();
    const assignment = getAssignment({ overview, selection, now, timeZone });
    return { assignment, gate: checkPreTripGate({ overview, assignment, now, timeZone }) };
  }

  /** Returns the last undelivered item among the shift's own steps and the given pre-trips. */
  function findDependencyId({ shiftId, preTrips = [] }) {
    const isPreTrip = (item) => preTrips.some(({ walkAroundId }) => walkAroundId === item.id);
    const isShiftStart = (item) =>
      item.table === 'shift_starts' && item.payload.shiftId === shiftId;
    const dependencies = outbox
      .getState()
      .items.filter((item) => item.status === 'queued' && (isPreTrip(item) || isShiftStart(item)));
    return dependencies.at(-1)?.id ?? null;
  }

  async function refreshOverview() {
    if (!connection.getState().isOnline) return;
    let timer;
    await Promise.race([
      queryClient.refetchQueries({ queryKey: [OVERVIEW_RESOURCE.name] }),
      new Promise((resolve) => {
        timer = setTimeout(resolve, STATUS_REFRESH_TIMEOUT_MS);
      }),
    ]);
    clearTimeout(timer);
  }

  async function submitStart({ assignment, preTrips }) {
    const { shiftId, vehicles } = assignment;
    const odometerKm = getStartOdometerKm({ assignment, preTrip: preTrips[0] });
    // The diary entry is stored first, so that a kill cannot leave the shift's step without it.
    await changeActivity('work', { vehicle: vehicles[0], odometerKm });
    await submit({
      table: 'shift_starts',
      payload: {
        id: createId(),
        shiftId,
        startedAt: toIsoString(clock.now()),
        ...splitCombination(vehicles),
        preTripIds: preTrips.map((preTrip) => preTrip.id),
        odometerKm,
      },
      dependsOnId: findDependencyId({ shiftId, preTrips }),
      summary: buildSummary('Shift start', vehicles),
    });
  }

  async function submitSwap({ assignment, preTrips }) {
    const { shiftId, swap } = assignment;
    const [vehicle] = swap.vehicles;
    const preTrip = preTrips.find((inspection) => inspection.vehicle.id === vehicle.id);
    // Only a truck that joins has a pre-trip here. The diary needs its rego and first reading.
    if (preTrip) await changeActivity('work', { vehicle, odometerKm: preTrip.odometerKm });
    await submit({
      table: 'vehicle_swaps',
      payload: {
        id: createId(),
        shiftId,
        swappedAt: toIsoString(clock.now()),
        ...splitCombination(swap.vehicles),
        preTripIds: preTrips.map(({ id }) => id),
        endOdometerKm: swap.endOdometerKm,
        odometerKm: preTrip?.odometerKm ?? null,
      },
      dependsOnId: findDependencyId({ shiftId, preTrips }),
      summary: buildSummary('Vehicle swap', swap.vehicles),
    });
  }

  /** Submits a step if the pre-trip gate is open after a status refresh, and returns the gate. */
  async function passGate(submitStep) {
    if (readAssignment().gate.status !== 'pre_trip_missing') await refreshOverview();
    const { assignment, gate } = readAssignment();
    if (gate.status === 'ready') {
      await submitStep({ assignment, preTrips: gate.preTrips });
      await setSelection(null);
    }
    return gate;
  }

  return {
    startShift: () =>
      passGate((step) => (step.assignment.isActive ? undefined : submitStart(step))),

    finishSwap: () => passGate((step) => (step.assignment.swap ? submitSwap(step) : undefined)),

    cancelSwap: () => setSelection(null),

    selectVehicles({ vehicleIds, endOdometerKm = null }) {
      const { shiftId, isActive } = readAssignment().assignment;
      return setSelection({
        shiftId: shiftId ?? createId(),
        selectedAt: clock.now(),
        vehicleIds,
        isSwap: isActive,
        endOdometerKm,
      });
    },

    async closeShift({ odometerKm, postTripSkipReason = null }) {
      const { isActive, shiftId, vehicles } = readAssignment().assignment;
      if (!isActive) return;
      await changeActivity('rest', { vehicle: vehicles[0], odometerKm });
      await submit({
        table: 'shift_closes',
        payload: {
          id: createId(),
          shiftId,
          closedAt: toIsoString(clock.now()),
          odometerKm,
          postTripSkipReason,
        },
        dependsOnId: findDependencyId({ shiftId }),
        summary: buildSummary('Shift end', vehicles),
      });
      await setSelection(null);
    },
  };
}
