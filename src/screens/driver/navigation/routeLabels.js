import { getErrorMessage } from '../../../utils/errorMessages';
import { formatInteger, formatList, joinDetails } from '../../../utils/format';

export const MANOEUVRE_ICONS = {
  depart: 'navigation-outline',
  straight: 'arrow-up',
  slight_left: 'arrow-top-left',
  left: 'arrow-left-top',
  slight_right: 'arrow-top-right',
  right: 'arrow-right-top',
  u_turn: 'arrow-u-down-right',
  merge: 'call-merge',
  roundabout: 'rotate-right',
  ferry: 'ferry',
  arrive: 'flag-checkered',
};

const SPOKEN_UNITS = { m: 'metres', km: 'kilometres' };
const IMMEDIATE_DISTANCE_M = 30;

/** Rounds more coarsely with distance, so that the figure can be read at a glance. */
function roundDistance(distanceM) {
  if (distanceM < 200) return { value: Math.round(distanceM / 10) * 10, unit: 'm' };
  if (distanceM < 975) return { value: Math.round(distanceM / 50) * 50, unit: 'm' };
  if (distanceM < 10_000) return { value: Math.round(distanceM / 100) / 10, unit: 'km' };
  return { value: formatInteger(distanceM / 1_000), unit: 'km' };
}

/** "400 m", "1.1 km", "168 km" */
export function formatDistance(distanceM) {
  const { value, unit } = roundDistance(distanceM);
  return `${value} ${unit}`;
}

/** "In 400 metres, Turn left onto Finlay Road." */
export function formatAnnouncement(step, distanceM) {
  if (distanceM < IMMEDIATE_DISTANCE_M) return step.spokenInstruction;
  const { value, unit } = roundDistance(distanceM);
  const spokenUnit = value === 1 ? 'kilometre' : SPOKEN_UNITS[unit];
  return `In ${value} ${spokenUnit}, ${step.spokenInstruction}`;
}

/** "4.3 m high · 19 m · 42.5 t" */
export function formatCombination({ heightM, lengthM, grossMassKg }) {
  return joinDetails(`${heightM} m high`, `${lengthM} m`, `${grossMassKg / 1_000} t`);
}

const ERROR_TITLES = {
  network_unreachable: 'No signal for a route',
  routing_not_configured: 'Navigation is not set up',
  route_dimensions_missing: 'Truck size needed',
  route_not_found: 'No route for this truck',
};

/** Returns the title and message for a failed route request. */
export function describeRouteError(error, vehicles) {
  const title = ERROR_TITLES[error.code] ?? 'No route yet';
  if (error.code === 'network_unreachable') {
    return { title, message: 'This stop has no saved route. It loads when you have signal.' };
  }
  // The detail of route_dimensions_missing has the form "<rego> has no <fields>; …".
  const problems = error.message.split('; ');
  const regos = vehicles
    .map(({ rego }) => rego)
    .filter((rego) => problems.some((problem) => problem.startsWith(`${rego} has no `)));
  const message = regos.length
    ? `Ask the office to add the height, width, length and mass of ${formatList(regos)}.`
    : getErrorMessage(error);
  return { title, message };
}
