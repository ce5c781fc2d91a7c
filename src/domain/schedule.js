import { addDaysToKey, getInstant, toEpochMs } from '../utils/time';
import { includesSearch } from './search';

export const WEEK_DAY_COUNT = 7;

const DRIVER_PROBLEM_CODES = ['driver_inactive', 'licence_expired', 'not_a_driver'];
const AXIS_TIMES = ['00:00', '06:00', '12:00', '18:00'];

/** Returns the Monday on or before dayKey. */
export function getWeekStartKey(dayKey) {
  const daysSinceMonday = (new Date(dayKey).getUTCDay() + 6) % WEEK_DAY_COUNT;
  return addDaysToKey(dayKey, -daysSinceMonday);
}

/** Returns the bounds of a day of 23 to 25 hours, and where each axis time falls, from 0 to 1. */
export function buildDayScale(dayKey, timeZone) {
  const bounds = {
    startMs: getInstant(dayKey, '00:00', timeZone),
    endMs: getInstant(addDaysToKey(dayKey, 1), '00:00', timeZone),
  };
  const marks = AXIS_TIMES.map((timeOfDay) => ({
    timeOfDay,
    fraction: getDayFraction(getInstant(dayKey, timeOfDay, timeZone), bounds),
  }));
  return { ...bounds, marks };
}

/** Below 0 for an instant before the day, and above 1 for one after it. */
function getDayFraction(instant, { startMs, endMs }) {
  return (toEpochMs(instant) - startMs) / (endMs - startMs);
}

/** Returns the part of a shift inside the day, as fractions of the day. */
export function getBarSpan(shift, scale) {
  const start = getDayFraction(shift.start, scale);
  const end = getDayFraction(shift.end, scale);
  return {
    start: Math.max(start, 0),
    end: Math.min(end, 1),
    startsEarlier: start < 0,
    endsLater: end > 1,
  };
}

/** Returns the first vehicle that a planned shift cannot use. */
export function findUnusableVehicle({ problems, status, vehicles }) {
  if (status !== 'planned') return undefined;
  return vehicles.find(({ id }) => problems.some(({ vehicleId }) => vehicleId === id));
}

/**
 * Returns one row for each driver or vehicle: those whose shifts have a problem, those with other
 * shifts in order of start, then the free ones.
 *
 * @param {'drivers' | 'vehicles'} view
 */
export function buildScheduleRows(schedule, view) {
  // A Map keeps insertion order, and the server sorts shifts by start.
  const rowsById = new Map();
  function getRow(subject) {
    if (!rowsById.has(subject.id))
      rowsById.set(subject.id, { id: subject.id, subject, shifts: [] });
    return rowsById.get(subject.id);
  }
  for (const shift of schedule.shifts) {
    const subjects = view === 'drivers' ? [shift.driver] : shift.vehicles;
    subjects.forEach((subject) => getRow(subject).shifts.push(shift));
  }
  schedule[view].forEach(getRow);

  const rows = [...rowsById.values()];
  const hasProblem = (row) => row.shifts.some(({ problems }) => problems.length > 0);
  return [...rows.filter(hasProblem), ...rows.filter((row) => !hasProblem(row))];
}

export function isDriverProblem({ code }) {
  return DRIVER_PROBLEM_CODES.includes(code);
}

/** Whether a driver or a vehicle matches search. */
export function matchesSearch({ name, rego, make, model }, search = '') {
  return includesSearch([name, rego, [make, model].join(' ')], search);
}
