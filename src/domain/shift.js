import { getDayKey, HOUR_MS, toEpochMs } from '../utils/time';
import { hasWorkDayEnded } from './diary/workDay';
import { isOutOfService } from './vehicle';

const EARLY_START_WINDOW_MS = 2 * HOUR_MS;
const POST_TRIP_VALIDITY_MS = 3 * HOUR_MS;
const SELECTION_VALIDITY_MS = 14 * HOUR_MS;
const CLOSED_SHIFT_DISPLAY_MS = 14 * HOUR_MS;

/**
 * The vehicles that a driver picked for an unrostered start, a replacement or a swap.
 *
 * @typedef {object} VehicleSelection
 * @property {string} shiftId
 * @property {number} selectedAt Epoch milliseconds.
 * @property {string[]} vehicleIds The powered vehicle, then the trailers.
 * @property {boolean} isSwap
 * @property {number | null} endOdometerKm Of the powered vehicle that a swap leaves.
 */

function findVehicles(overview, vehicleIds) {
  return vehicleIds.flatMap((id) => overview.vehicles.find((vehicle) => vehicle.id === id) ?? []);
}

export function listShiftVehicles(overview, shift) {
  return findVehicles(overview, [shift.vehicleId, ...shift.trailerIds]);
}

function findLatest(records, timeField) {
  return [...records].sort((a, b) => toEpochMs(b[timeField]) - toEpochMs(a[timeField]))[0] ?? null;
}

export function findLatestInspection(overview, { vehicleId, kind }) {
  const inspections = overview.inspections.filter(
    (inspection) => inspection.vehicle.id === vehicleId && inspection.kind === kind,
  );
  return findLatest(inspections, 'signedAt');
}

function isDue(shift, now, timeZone) {
  const isToday = getDayKey(shift.plannedStart, timeZone) === getDayKey(now, timeZone);
  const isImminentOrRunning =
    toEpochMs(shift.plannedStart) - now <= EARLY_START_WINDOW_MS &&
    now < toEpochMs(shift.plannedEnd);
  return isToday || isImminentOrRunning;
}

function isSelectionCurrent({ selection, shift, overview, now, timeZone }) {
  if (!selection || now - selection.selectedAt > SELECTION_VALIDITY_MS) return false;
  if (!shift) {
    const isToday = getDayKey(selection.selectedAt, timeZone) === getDayKey(now, timeZone);
    return isToday && !overview.shifts.some(({ id }) => id === selection.shiftId);
  }
  return selection.shiftId === shift.id && selection.isSwap === (shift.status === 'active');
}

/**
 * Works out what the driver is doing now: the active or due shift, and its vehicles.
 *
 * `vehiclesToInspect` are those that need a pre-trip next: during a swap, only the joining ones.
 */
export function getAssignment({ overview, selection, now, timeZone }) {
  const withStatus = (status) => overview.shifts.filter((shift) => shift.status === status);
  const plannedShifts = withStatus('planned').sort(
    (a, b) => toEpochMs(a.plannedStart) - toEpochMs(b.plannedStart),
  );
  const dueShifts = plannedShifts.filter((shift) => isDue(shift, now, timeZone));
  const dueShift = dueShifts.find((shift) => now < toEpochMs(shift.plannedEnd)) ?? dueShifts[0];
  const shift = findLatest(withStatus('active'), 'startedAt') ?? dueShift ?? null;
  const isActive = shift?.status === 'active';

  const isSelected = isSelectionCurrent({ selection, shift, overview, now, timeZone });
  const selectedVehicles = isSelected ? findVehicles(overview, selection.vehicleIds) : null;
  const shiftVehicles = shift ? listShiftVehicles(overview, shift) : [];
  const swap = isActive && isSelected ? { ...selection, vehicles: selectedVehicles } : null;
  const vehicles = isActive ? shiftVehicles : (selectedVehicles ?? shiftVehicles);

  return {
    shift,
    shiftId: shift?.id ?? (isSelected ? selection.shiftId : null),
    isActive,
    vehicles,
    swap,
    vehiclesToInspect: swap
      ? swap.vehicles.filter((vehicle) => !vehicles.includes(vehicle))
      : vehicles,
    upcomingShifts: plannedShifts.filter(
      (planned) => planned !== shift && toEpochMs(planned.plannedStart) > now,
    ),
    lastClosedShift: findLatest(
      withStatus('closed').filter(
        ({ closedAt }) => now - toEpochMs(closedAt) < CLOSED_SHIFT_DISPLAY_MS,
      ),
      'closedAt',
    ),
  };
}

/**
 * Applies the pre-trip gate to the assignment's next vehicles.
 *
 * @returns {{status: 'ready' | 'no_vehicle' | 'out_of_service' | 'pre_trip_missing', blockedVehicles: object[], preTrips: object[]}}
 */
export function checkPreTripGate({ overview, assignment, now, timeZone }) {
  const { swap, vehicles, vehiclesToInspect } = assignment;
  const buildRefusal = (status, blockedVehicles) => ({ status, blockedVehicles, preTrips: [] });
  if (vehicles.length === 0) return buildRefusal('no_vehicle', []);

  const outOfServiceVehicles = (swap?.vehicles ?? vehicles).filter(isOutOfService);
  if (outOfServiceVehicles.length > 0) return buildRefusal('out_of_service', outOfServiceVehicles);

  const preTrips = vehiclesToInspect.map(({ id }) =>
    findLatestInspection(overview, { vehicleId: id, kind: 'pre' }),
  );
  const isValid = (preTrip) =>
    preTrip !== null &&
    !preTrip.majorDefect &&
    getDayKey(preTrip.signedAt, timeZone) === getDayKey(now, timeZone) &&
    toEpochMs(preTrip.signedAt) >= (swap?.selectedAt ?? 0);
  const uninspectedVehicles = vehiclesToInspect.filter((_, index) => !isValid(preTrips[index]));
  if (uninspectedVehicles.length > 0) return buildRefusal('pre_trip_missing', uninspectedVehicles);

  return { status: 'ready', blockedVehicles: [], preTrips };
}

/** Returns the driver's own latest reading: the pre-trip's, or that of a shift closed after it. */
export function getStartOdometerKm({ assignment, preTrip }) {
  const { lastClosedShift } = assignment;
  const isDrivenSince =
    lastClosedShift?.vehicleId === preTrip.vehicle.id &&
    toEpochMs(lastClosedShift.closedAt) > toEpochMs(preTrip.signedAt);
  return (isDrivenSince ? lastClosedShift.endOdometerKm : null) ?? preTrip.odometerKm;
}

/** Returns whether a shift has run into a new work day that has no pre-trip yet. */
export function isDailyPreTripDue({ overview, shift, effectiveEntries, now }) {
  const preTrip = findLatestInspection(overview, { vehicleId: shift.vehicleId, kind: 'pre' });
  const sinceMs = Math.max(toEpochMs(shift.startedAt), toEpochMs(preTrip?.signedAt ?? 0));
  return hasWorkDayEnded({ effectiveEntries, sinceMs, now });
}

/** Returns the post-trip that lets a shift close now, or null. */
export function findClosingPostTrip({ overview, shift, now }) {
  const postTrip = findLatestInspection(overview, { vehicleId: shift.vehicleId, kind: 'post' });
  const isValid =
    postTrip !== null &&
    toEpochMs(postTrip.signedAt) >= toEpochMs(shift.startedAt) &&
    now - toEpochMs(postTrip.signedAt) <= POST_TRIP_VALIDITY_MS;
  return isValid ? postTrip : null;
}

/** Returns the shift and vehicles that a new inspection of this kind would cover. */
export function getInspectionTarget({ overview, assignment, kind }) {
  const { isActive, lastClosedShift, shiftId, vehicles, vehiclesToInspect } = assignment;
  if (kind === 'pre') return { shiftId, vehicles: vehiclesToInspect };
  if (isActive || !lastClosedShift) return { shiftId: isActive ? shiftId : null, vehicles };
  return { shiftId: lastClosedShift.id, vehicles: listShiftVehicles(overview, lastClosedShift) };
}
