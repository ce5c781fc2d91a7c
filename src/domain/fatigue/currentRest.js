import { MINUTE_MS, toIsoString } from '../../utils/time';
import { ceilToMinute, getLast } from './intervals';
import { getRestRequirement } from './restRequirements';
import { MIN_REST_BLOCK_MINUTES, RULES } from './rules';

function getNextThreshold(rest, timeline) {
  const thresholds = RULES.filter((rule) => rule.restKind === 'blocks' || timeline.isStationary)
    .filter(
      // Every further night adds to the count, so that threshold recurs.
      (rule) =>
        rule.restKind === 'nights' ||
        !getRestRequirement(rule).holdsMinimum(rule, rest, timeline.timeZone),
    )
    .map((rule) => ({ rule, end: getRestRequirement(rule).getMinimumCompletion(rule, timeline) }));
  if (thresholds.length === 0) return null;

  const { rule, end } = thresholds.reduce((first, next) => (next.end < first.end ? next : first));
  return {
    rule: rule.id,
    restMinutes: rule.minRestMinutes,
    reachedAt: toIsoString(end * MINUTE_MS),
    minutesRemaining: end - timeline.now,
  };
}

/** Describes the open rest. Returns null during work, and before the first work of the diary. */
export function getCurrentRest(timeline) {
  if (timeline.isWorking || timeline.works.length === 0) return null;
  const rest = getLast(timeline.rests);
  return {
    startedAt: toIsoString(rest.startMs),
    minutes: rest.minutes,
    isCounting: rest.minutes >= MIN_REST_BLOCK_MINUTES,
    countsAt: toIsoString((ceilToMinute(rest.startMs) + MIN_REST_BLOCK_MINUTES) * MINUTE_MS),
    nextThreshold: getNextThreshold(rest, timeline),
  };
}
