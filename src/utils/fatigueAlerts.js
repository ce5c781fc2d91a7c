import { UNCHANGED_DIARY_MINUTES, WARNING_MINUTES } from '../domain/fatigue/rules';
import { describeRest, RULE_NAMES } from './fatigueLabels';
import { formatMinutes, formatTime, joinDetails } from './format';
import { toEpochMs } from './time';

export const UNCHANGED_DIARY_TITLE = `No diary change for ${formatMinutes(UNCHANGED_DIARY_MINUTES)}`;
export const REST_NOW_TITLE = 'Stop and rest now';

export function formatRestDueTitle(minutesRemaining) {
  return `Rest due in ${formatMinutes(minutesRemaining)}`;
}

/** "Start 15 min break by 1:55 pm · 5½-hour limit" */
export function describeRestDue(fatigue, { isOverdue, timeZone }) {
  const rest = describeRest(fatigue.requiredRestMinutes);
  return joinDetails(
    isOverdue ? `${rest} needed` : `Start ${rest} by ${formatTime(fatigue.restDueAt, timeZone)}`,
    RULE_NAMES[fatigue.effectiveRule],
  );
}

/** Returns the notifications of the current work. fireAt is by the corrected clock. */
export function listFatigueNotifications(fatigue, timeZone) {
  // Nothing may wake a resting driver.
  if (!fatigue.isWorking) return [];
  return [
    {
      id: 'fatigue-warn',
      title: formatRestDueTitle(WARNING_MINUTES),
      body: describeRestDue(fatigue, { isOverdue: false, timeZone }),
      fireAt: toEpochMs(fatigue.warnAt),
    },
    {
      id: 'fatigue-critical',
      title: REST_NOW_TITLE,
      body: describeRestDue(fatigue, { isOverdue: true, timeZone }),
      fireAt: toEpochMs(fatigue.criticalAt),
    },
    {
      id: 'diary-unchanged',
      title: UNCHANGED_DIARY_TITLE,
      body: 'Your diary still shows you working. Correct it if you have stopped.',
      fireAt: fatigue.unchangedAt,
    },
  ];
}
