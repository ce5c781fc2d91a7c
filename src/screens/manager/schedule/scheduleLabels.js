import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { findUnusableVehicle, WEEK_DAY_COUNT } from '../../../domain/schedule';
import { isPowered } from '../../../domain/vehicle';
import { formatCount, formatTime, formatTimeOfDay } from '../../../utils/format';
import { addDaysToKey } from '../../../utils/time';

const WARNING_CODES = ['fatigue', 'vehicle_in_use'];

const MAX_NARROW_BAR_LABEL_LENGTH = 11;

const STATUS_TONES = { planned: 'primary', active: 'success', closed: 'neutral' };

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

/** "6am–3:30pm", or "6:30–3:30" when that is too long for a narrow bar. */
export function shortenShiftTimes(times) {
  const compactTimes = times.replace(/\s/g, '');
  if (compactTimes.length <= MAX_NARROW_BAR_LABEL_LENGTH) return compactTimes;
  return compactTimes.replace(/[ap]m/g, '');
}

/** "11 – 17 Jan 2027", or "25 Jan – 1 Feb 2027" */
export function formatWeek(weekStartKey) {
  const [first, last] = [weekStartKey, addDaysToKey(weekStartKey, WEEK_DAY_COUNT - 1)].map((key) =>
    parseISO(key),
  );
  const firstPattern = first.getMonth() === last.getMonth() ? 'd' : 'd MMM';
  return `${format(first, firstPattern)} – ${format(last, 'd MMM yyyy')}`;
}

/** @param {string} times The bar's label, unless the shift needs a driver or a vehicle. */
export function getBarAppearance(shift, times) {
  const [problem] = shift.problems;
  if (!problem) return { tone: STATUS_TONES[shift.status], label: times };
  if (problem.code === 'fatigue') {
    return { tone: 'warning', icon: 'timer-alert-outline', label: times };
  }
  if (shift.status !== 'planned') return { tone: 'danger', icon: 'alert-outline', label: times };
  const vehicle = findUnusableVehicle(shift);
  return { tone: 'danger', label: `Needs a ${vehicle ? getVehicleNoun(vehicle) : 'driver'}` };
}

function describeProgress({ runSheet: { completedCount, stopCount }, status }) {
  if (status === 'closed') return 'Closed';
  const stops = stopCount > 0 && formatCount(stopCount, 'stop');
  if (status === 'planned') return stops;
  return stops ? `${completedCount} of ${stops}` : 'On shift';
}

/** Returns what follows the name of subject, the row's driver or vehicle. */
export function listShiftDetails(shift, subject) {
  const { driver, problems, vehicles } = shift;
  const counterpart = subject.id === driver.id ? vehicles[0].rego : driver.name;
  const problem = problems.find(({ code }) => PROBLEM_LABELS[code]);
  if (!problem) return [counterpart, describeProgress(shift)];
  const cause = vehicles.find(({ id }) => id === problem.vehicleId) ?? driver;
  const label = PROBLEM_LABELS[problem.code];
  return cause.id === subject.id ? [label] : [cause.rego ?? cause.name, label];
}
