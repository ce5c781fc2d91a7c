import { MINUTE_MS, toIsoString } from '../../utils/time';
import { findBreaches } from './breaches';
import { getCurrentRest } from './currentRest';
import { findWorkStarts, getLimits, getRestDue } from './limits';
import { WARNING_MINUTES } from './rules';
import { buildTimeline, projectWork } from './timeline';

function formatMinute(minute) {
  return toIsoString(minute * MINUTE_MS);
}

function formatWorkStart(minute, timeline) {
  return toIsoString(Math.max(minute * MINUTE_MS, timeline.nowMs));
}

function getAlertSeverity(timeline, restDue) {
  if (!timeline.isWorking || timeline.now < restDue.minute - WARNING_MINUTES) return null;
  return timeline.now < restDue.minute ? 'warn' : 'critical';
}

function getRequiredRestMinutes(timeline, restDue, workStarts) {
  const restStart = Math.max(timeline.now, restDue.minute);
  if (!timeline.isWorking && restStart === timeline.now) return workStarts.effective - restStart;
  return findWorkStarts(projectWork(timeline, restStart)).effective - restStart;
}

/**
 * Evaluates a work diary under standard hours for a solo driver.
 * docs/fatigue-rules.md gives the rules and describes each field of the result.
 *
 * @param {object} diary
 * @param {{activity: string, start: string, end: ?string, isStationary?: boolean}[]} diary.entries
 *   The effective entries, after corrections, in any order. A null end means now.
 * @param {string} diary.now ISO 8601. Anything later in entries is ignored.
 * @param {string} diary.timeZone The driver's base time zone.
 */
export function evaluateFatigue({ entries, now, timeZone }) {
  const timeline = buildTimeline({ entries, now, timeZone });
  const limits = getLimits(timeline);
  const restDue = getRestDue(timeline, limits);
  const workStarts = findWorkStarts(timeline);
  const { isWorking } = timeline;

  return {
    breaches: findBreaches(timeline),
    workMinutesRemaining: limits.lawMinutes,
    limitingRules: limits.limiting.map((limit) => limit.rule),
    earliestWorkStart: formatWorkStart(workStarts.lawful, timeline),
    rolling24hMinutesRemaining: limits.rolling.minutesRemaining,
    limits: [...limits.byRule, limits.rolling],
    effectiveMinutesRemaining: limits.effective.minutesRemaining,
    effectiveRule: restDue.rule,
    effectiveWorkStart: formatWorkStart(workStarts.effective, timeline),
    restDueAt: formatMinute(restDue.minute),
    requiredRestMinutes: getRequiredRestMinutes(timeline, restDue, workStarts),
    isWorking,
    warnAt: isWorking ? formatMinute(restDue.minute - WARNING_MINUTES) : null,
    criticalAt: isWorking ? formatMinute(restDue.minute) : null,
    alertSeverity: getAlertSeverity(timeline, restDue),
    currentRest: getCurrentRest(timeline),
    isHistoryUnknown: limits.byRule.some((limit) => limit.isHistoryUnknown),
  };
}
