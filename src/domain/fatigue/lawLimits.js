// A constraint is { minutes, getRelease }: the continuous work that it allows from now and, for
// when that is 0, the minute before which further rest cannot lift it.
import { MINUTE_MS } from '../../utils/time';
import { hasRestBreach, hasWorkBreach } from './breaches';
import { getLast } from './intervals';
import { getPeriods } from './periods';
import { getRestRequirement } from './restRequirements';
import { RULES } from './rules';
import { projectRest } from './timeline';

function getPeriodConstraints(period, timeline, horizon) {
  const { rule } = period;
  const requirement = getRestRequirement(rule);
  if (period.hasEnded) {
    if (!hasWorkBreach(period) && !hasRestBreach(period)) return [];
    return [{ minutes: 0, getRelease: () => requirement.getMinimumCompletion(rule, timeline) }];
  }

  const constraints = [];
  const unusedMinutes = rule.maxWorkMinutes - period.workMinutes;
  if (unusedMinutes < period.end - timeline.now) {
    constraints.push({ minutes: Math.max(0, unusedMinutes), getRelease: () => period.end });
  }
  if (!period.restTaken.isMet) {
    constraints.push({
      minutes: Math.max(0, requirement.getDeadline(period, timeline, horizon) - timeline.now),
      getRelease: () => Math.min(period.end, requirement.getNextGain(period, timeline)),
    });
  }
  return constraints;
}

function getConstrainingPeriods(rule, timeline) {
  const requirement = getRestRequirement(rule);
  // A breach stops work until a rest of the rule's minimum follows it, so the periods that ended
  // by the end of the last such rest no longer matter.
  const recoveryRest = getLast(
    timeline.rests.filter((rest) => requirement.holdsMinimum(rule, rest, timeline.timeZone)),
  );
  return getPeriods(rule, timeline, recoveryRest.end);
}

/** Returns the longest continuous work that, followed by rest, does not breach the rule. */
export function getRuleMinutesRemaining(rule, timeline) {
  let minutes = rule.maxWorkMinutes;
  for (const period of getConstrainingPeriods(rule, timeline)) {
    const constraints = getPeriodConstraints(period, timeline, timeline.now + minutes);
    minutes = Math.min(minutes, ...constraints.map((constraint) => constraint.minutes));
  }
  return minutes;
}

/**
 * Returns the first minute, not before `from`, with time remaining after stationary rest from now.
 * Bisection would be wrong here: a rest deadline can pass during the rest and stop work again.
 */
export function findLawfulWorkStart(timeline, from) {
  const rested = projectRest(timeline, Math.max(timeline.nowMs, from * MINUTE_MS));
  for (const rule of RULES) {
    const releases = getConstrainingPeriods(rule, rested)
      .flatMap((period) => getPeriodConstraints(period, rested, from + 1))
      .filter((constraint) => constraint.minutes === 0)
      .map((constraint) => constraint.getRelease());
    if (releases.length > 0) return findLawfulWorkStart(timeline, Math.max(from + 1, ...releases));
  }
  return from;
}
