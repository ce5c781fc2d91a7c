// Combines the law's rules with the rolling limit.
import { getLast } from './intervals';
import { findLawfulWorkStart, getRuleMinutesRemaining } from './lawLimits';
import { findRollingWorkStart, getRollingMinutesRemaining } from './rollingLimit';
import { ROLLING_LIMIT, RULES } from './rules';
import { projectWork } from './timeline';

function createLimit(rule, minutesRemaining, timeline) {
  return {
    rule: rule.id,
    minutesRemaining,
    maxWorkMinutes: rule.maxWorkMinutes,
    isHistoryUnknown: timeline.historyStart > timeline.now - rule.periodMinutes,
  };
}

export function getLimits(timeline) {
  const byRule = RULES.map((rule) =>
    createLimit(rule, getRuleMinutesRemaining(rule, timeline), timeline),
  );
  const rolling = createLimit(ROLLING_LIMIT, getRollingMinutesRemaining(timeline), timeline);
  const lawMinutes = Math.min(...byRule.map((limit) => limit.minutesRemaining));
  const limiting = byRule.filter((limit) => limit.minutesRemaining === lawMinutes);
  // On a tie the law's longest period is named, because it needs the longest rest.
  const effective = rolling.minutesRemaining < lawMinutes ? rolling : getLast(limiting);
  return { byRule, rolling, limiting, lawMinutes, effective };
}

/**
 * Returns the minute at which rest falls due, and under which rule. During work both are taken
 * from the start of that work, so that they stay fixed after the limit has passed.
 */
export function getRestDue(timeline, limits) {
  const workStart = timeline.isWorking ? getLast(timeline.works).start : timeline.now;
  const { effective } = timeline.isWorking ? getLimits(projectWork(timeline, workStart)) : limits;
  return { rule: effective.rule, minute: workStart + effective.minutesRemaining };
}

/** Returns the first minute with time remaining by law, and under both limits, given rest now. */
export function findWorkStarts(timeline) {
  const lawful = findLawfulWorkStart(timeline, timeline.now);
  const rolling = findRollingWorkStart(timeline);
  return { lawful, effective: rolling > lawful ? findLawfulWorkStart(timeline, rolling) : lawful };
}
