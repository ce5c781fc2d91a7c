import { createId } from '../../src/utils/ids';
import { MINUTE_MS, toIsoString } from '../../src/utils/time';
import { buildPerson, buildShift, buildVehicleSummary, NOW } from './builders';
import { buildDiary, buildDiaryEntry } from './diaryBuilders';
import { renderDriverApp } from './renderDriverApp';

const TIME_ZONE = 'Australia/Sydney';

export const getTimeFromNow = (minutes) => toIsoString(NOW + minutes * MINUTE_MS);

/** Builds a diary from [activity, minutes from NOW] pairs. */
export function buildDiaryOfChanges(changes) {
  const entries = changes.map(([activity, minutes]) =>
    buildDiaryEntry({ activity, start: getTimeFromNow(minutes) }),
  );
  return buildDiary({ entries });
}

/** Renders Home for a driver on shift whose diary holds the changes. */
export function renderDriverOnShift(changes, options) {
  const vehicle = buildVehicleSummary();
  const shift = buildShift({ vehicle, status: 'active', startedAt: getTimeFromNow(-60) });
  const diary = buildDiaryOfChanges(changes);
  return renderDriverApp({ vehicle, shifts: [shift], diary, ...options });
}

export function buildFatigueState(overrides) {
  return {
    activity: 'drive',
    activitySince: getTimeFromNow(-60),
    rule: '5.5h',
    restDueAt: getTimeFromNow(255),
    workAllowedAt: null,
    alertSeverity: null,
    isDiaryUnchanged: false,
    ...overrides,
  };
}

export function buildDriverFatigueSummary(overrides) {
  return {
    driver: buildPerson(),
    timeZone: TIME_ZONE,
    lastSyncedAt: getTimeFromNow(-12),
    isOnShift: true,
    state: buildFatigueState(),
    ...overrides,
  };
}

export function buildBreach(overrides) {
  return {
    id: createId(),
    driver: buildPerson(),
    timeZone: TIME_ZONE,
    rule: '5.5h',
    kind: 'max_work',
    periodStart: '2027-02-26T06:00:00+11:00',
    periodEnd: '2027-02-26T11:30:00+11:00',
    occurredAt: '2027-02-26T11:15:00+11:00',
    day: '2027-02-26',
    actualMinutes: 330,
    nightRestCount: null,
    riskCategory: 'minor',
    removedAt: null,
    ...overrides,
  };
}
