import { getRestRequirement } from './restRequirements';
import { MIN_REST_BLOCK_MINUTES } from './rules';
import { getCountedUntil, getWorkMinutes } from './timeline';

/** An open rest counts as ending now, which gives the periods that work would start. */
function getPeriodStarts(rule, timeline) {
  const rests = timeline.rests.filter((rest) => rest.minutes >= MIN_REST_BLOCK_MINUTES);
  if (rule.restKind === 'blocks') return rests.map((rest) => rest.end);

  const requirement = getRestRequirement(rule);
  const starts = [];
  let majorRestEnd = -Infinity;
  for (const rest of rests) {
    const isMajorRest = requirement.holdsMinimum(rule, rest, timeline.timeZone);
    if (isMajorRest) majorRestEnd = rest.end;
    if (isMajorRest || rest.end - majorRestEnd >= rule.periodMinutes) starts.push(rest.end);
  }
  return starts;
}

/** Returns the rule's periods that end after the minute `endingAfter`, with their work and rest. */
export function getPeriods(rule, timeline, endingAfter = -Infinity) {
  const requirement = getRestRequirement(rule);
  const countedUntil = getCountedUntil(timeline);
  return getPeriodStarts(rule, timeline)
    .filter((start) => start + rule.periodMinutes > endingAfter)
    .map((start) => {
      const window = { start, end: start + rule.periodMinutes };
      return {
        rule,
        start,
        end: window.end,
        hasEnded: window.end <= countedUntil,
        workMinutes: getWorkMinutes(timeline, window),
        restTaken: requirement.measure(rule, window, timeline),
      };
    });
}
