import { MINUTE_MS, toIsoString } from '../../utils/time';
import { getLast } from './intervals';
import { getPeriods } from './periods';
import { RULES } from './rules';

/** riskFrom maps each category, in ascending order, to the minutes at which it begins. */
function getRiskCategory(riskFrom, minutes) {
  return getLast(Object.keys(riskFrom).filter((category) => minutes >= riskFrom[category])) ?? null;
}

function createBreach({ rule, start }, details) {
  return { rule: rule.id, periodStart: toIsoString(start * MINUTE_MS), ...details };
}

function createWorkBreach(period) {
  const { rule, workMinutes } = period;
  return createBreach(period, {
    kind: 'max_work',
    actualMinutes: workMinutes,
    riskCategory: getRiskCategory(rule.excessWorkRiskFrom, workMinutes - rule.maxWorkMinutes),
  });
}

function createRestBreach(period) {
  const { rule, restTaken } = period;
  if (rule.restKind === 'nights') {
    const nightRestCount = new Set(restTaken.nightIndexes).size;
    return createBreach(period, { kind: 'night_rest', nightRestCount, riskCategory: null });
  }
  const shortfallMinutes = rule.minRestMinutes - restTaken.minutes;
  return createBreach(period, {
    kind: 'min_rest',
    actualMinutes: restTaken.minutes,
    riskCategory: getRiskCategory(rule.restShortfallRiskFrom, shortfallMinutes),
  });
}

export function hasWorkBreach({ rule, workMinutes }) {
  return workMinutes > rule.maxWorkMinutes;
}

export function hasRestBreach(period) {
  // In the short periods maximum work plus minimum rest is the whole period: one offence, not two.
  const isSuppressed = period.rule.restKind === 'blocks' && hasWorkBreach(period);
  return period.hasEnded && !period.restTaken.isMet && !isSuppressed;
}

export function findBreaches(timeline) {
  const periods = RULES.flatMap((rule) => getPeriods(rule, timeline));
  return [
    ...periods.filter(hasWorkBreach).map(createWorkBreach),
    ...periods.filter(hasRestBreach).map(createRestBreach),
  ];
}
