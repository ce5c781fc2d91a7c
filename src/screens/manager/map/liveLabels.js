import { DUTY_STATUS_BADGES } from '../../../utils/fatigueLabels';
import { formatAge, formatInteger, formatMinutes, joinDetails } from '../../../utils/format';
import { VEHICLE_STATUS_BADGES } from '../../../utils/labels';
import { MINUTE_MS, SECOND_MS } from '../../../utils/time';

export const LIVE_STATUS_BADGES = {
  out_of_service: { ...VEHICLE_STATUS_BADGES.out_of_service, icon: 'alert-octagon' },
  fatigue_critical: { label: 'Rest overdue', tone: 'danger', icon: 'timer-alert-outline' },
  fatigue_warn: { label: 'Rest soon', tone: 'warning', icon: 'timer-outline' },
  no_position: { label: 'No position', tone: 'neutral', icon: 'map-marker-off-outline' },
  stale: { label: 'Stale', tone: 'neutral', icon: 'clock-alert-outline' },
  drive: DUTY_STATUS_BADGES.drive,
  work: DUTY_STATUS_BADGES.work,
  rest: DUTY_STATUS_BADGES.rest,
  parked: { label: 'No shift', tone: 'neutral', icon: 'truck-outline' },
};

const hasActivity = (activity) => (liveVehicle) => liveVehicle.fatigue?.activity === activity;

export const LIVE_FILTERS = {
  all: { label: 'All', matches: () => true },
  drive: { label: 'Driving', matches: hasActivity('drive') },
  rest: { label: 'Resting', matches: hasActivity('rest') },
  stale: { label: 'Stale', matches: ({ isStale }) => isStale },
  work: { label: 'On duty', matches: hasActivity('work') },
  fatigue: { label: 'Rest due', matches: ({ fatigueSeverity }) => fatigueSeverity !== null },
  outOfService: { label: 'Out of service', matches: ({ status }) => status === 'out_of_service' },
  noPosition: { label: 'No position', matches: ({ position }) => !position },
};

/** Returns ChipRow options with counts. A filter with no match is left out unless it is selected. */
export function buildLiveFilterOptions(liveVehicles, selectedFilter) {
  return Object.entries(LIVE_FILTERS).flatMap(([value, { label, matches }]) => {
    const count = liveVehicles.filter(matches).length;
    const isShown = count > 0 || value === 'all' || value === selectedFilter;
    return isShown ? [{ value, label: `${label} ${formatInteger(count)}` }] : [];
  });
}

/** "40 s ago", "11 min ago" */
export function formatPingAge(ageMs) {
  return ageMs < MINUTE_MS ? `${Math.floor(ageMs / SECOND_MS)} s ago` : formatAge(ageMs);
}

/** "Stale · 11 min", or null for a recent ping. */
export function describeStaleness({ isStale, pingAgeMs }) {
  return isStale ? joinDetails('Stale', formatAge(pingAgeMs).replace(' ago', '')) : null;
}

function describeProgress({ stopCount, completedCount }) {
  return completedCount < stopCount
    ? `stop ${completedCount + 1} of ${stopCount}`
    : 'all stops done';
}

/** "Driving · stop 2 of 4" */
export function describeShift({ driver, fatigue, progress }) {
  if (!driver) return 'No one on shift';
  const activityLabel = DUTY_STATUS_BADGES[fatigue?.activity]?.label ?? 'On shift';
  return joinDetails(activityLabel, progress && describeProgress(progress));
}

/** Returns the sheet's fatigue figure. */
export function describeRestFigure({ fatigue, fatigueSeverity, minutesUntilRest }) {
  const color = { critical: 'danger', warn: 'warning' }[fatigueSeverity];
  if (minutesUntilRest === null) {
    return { label: 'Fatigue', value: fatigue?.activity === 'rest' ? 'Resting' : 'Unknown', color };
  }
  if (minutesUntilRest === 0) return { label: 'Rest due', value: 'Now', color };
  const label = minutesUntilRest > 0 ? 'Until rest' : 'Rest overdue';
  return { label, value: formatMinutes(Math.abs(minutesUntilRest)), color };
}
