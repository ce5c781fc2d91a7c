import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { findUnusableVehicle, WEEK_DAY_COUNT } from '../../../domain/schedule';
import { isPowered } from '../../../domain/vehicle';
import { formatCount, formatTime, formatTimeOfDay } from '../../../utils/format';
import { addDaysToKey } from '../../../utils/time';

const WARNING_CODES = ['fatigue', 'vehicle_in_use'];

const STATUS_BARS = {
  planned: { tone: 'primary' },
  active: { tone: 'success', icon: 'truck-fast-outline' },
  closed: { tone: 'neutral', icon: 'check' },
};

const STATUS_LABELS = { active: 'On shift', closed: 'Closed' };

const PROBLEM_LABELS = {
  driver_inactive: 'deactivated',
  licence_expired: 'licence expired',
  not_a_driver: 'not a driver',
  rego_expired: 'rego expired',
  vehicle_archived: 'archived',
  vehicle_out_of_service: 'out of service',
};

export function getVehicleNoun(vehicle) {
  return isPowered(vehicle) ? 'truck' : 'trailer';
}

export function getProblemBanner({ code, message }) {
  if (!WARNING_CODES.includes(code)) return { tone: 'danger', message };
  return { tone: 'warning', icon: code === 'fatigue' ? 'timer-alert-outline' : undefined, message };
}

/** "6 am", from HH:mm. */
export function formatHour(timeOfDay) {
  return formatTimeOfDay(timeOfDay).replace(':00', '');
}

/** "6 am – 3:30 pm" */
export function formatShiftTimes({ start, end }, timeZone) {
  return [start, end]
    .map((instant) => formatTime(instant, timeZone).replace(':00', ''))
    .join(' – ');
}

/** "11 – 17 Jan 2027", or "25 Jan – 1 Feb 2027" */
export function formatWeek(weekStartKey) {
  const [first, last] = [weekStartKey, addDaysToKey(weekStartKey, WEEK_DAY_COUNT - 1)].map((key) =>
    parseISO(key),
  );
  const firstPattern = first.getMonth() === last.getMonth() ? 'd' : 'd MMM';
  return `${format(first, firstPattern)} – ${format(last, 'd MMM yyyy')}`;
}

export function getBarAppearance(shift, timeZone) {
  const times = formatShiftTimes(shift, timeZone);
  const [problem] = shift.problems;
  if (!problem) return { ...STATUS_BARS[shift.status], label: times };
  if (problem.code === 'fatigue') {
    return { tone: 'warning', icon: 'timer-alert-outline', label: times };
  }
  if (shift.status !== 'planned') return { tone: 'danger', icon: 'alert-outline', label: times };
  const vehicle = findUnusableVehicle(shift);
  return { tone: 'danger', label: `Needs a ${vehicle ? getVehicleNoun(vehicle) : 'driver'}` };
}

/** Returns what follows the row's name: the shift's truck or driver, then its state. */
export function listShiftDetails(shift, view) {
  const { driver, problems, runSheet, status, vehicles } = shift;
  const problem = problems.find(({ code }) => PROBLEM_LABELS[code]);
  if (problem) {
    const vehicle = vehicles.find(({ id }) => id === problem.vehicleId);
    const subject = vehicle?.rego ?? (view === 'vehicles' && driver.name);
    return [subject, PROBLEM_LABELS[problem.code]];
  }
  const stops = formatCount(runSheet.stopCount, 'stop');
  const progress = status === 'planned' ? stops : `${runSheet.completedCount} of ${stops}`;
  return [
    view === 'drivers' ? vehicles[0].rego : driver.name,
    runSheet.stopCount > 0 ? progress : STATUS_LABELS[status],
  ];
}
