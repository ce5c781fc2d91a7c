// The "minimum rest" of a rule is one of three kinds. Each answers the same questions:
//   holdsMinimum(rule, rest, timeZone)  Does this one rest hold the rule's minimum, continuously?
//   getMinimumCompletion(rule, timeline)  At which minute will the open rest hold it?
//   measure(rule, window, timeline)  How much qualifying rest lies in the window, and is it enough?
//   getDeadline(period, timeline, horizon)  By which minute must rest start, to meet an unmet
//     period? A deadline later than horizon may be given as horizon.
//   getNextGain(period, timeline)  From which minute can the open rest give back working time?
import { MINUTE_MS } from '../../utils/time';
import {
  ceilToMinute,
  DAY_MINUTES,
  findFirstInteger,
  getLast,
  selectOverlapping,
} from './intervals';
import {
  getNextNightRestChange,
  getNextNightRestCompletion,
  getNightRests,
  hasEnoughNightRests,
} from './nights';
import { MIN_REST_BLOCK_MINUTES } from './rules';
import { createBlock, getLastStationaryBlock, getRestMinutes } from './timeline';

/** A total of rest, in blocks of 15 minutes or more. */
const blocksRequirement = {
  holdsMinimum(rule, rest) {
    return rest.minutes >= rule.minRestMinutes;
  },
  getMinimumCompletion(rule, timeline) {
    return ceilToMinute(getLast(timeline.rests).startMs) + rule.minRestMinutes;
  },
  measure(rule, window, timeline) {
    const minutes = selectOverlapping(timeline.rests, window)
      .map((rest) => getRestMinutes(rest, window))
      .filter((blockMinutes) => blockMinutes >= MIN_REST_BLOCK_MINUTES)
      .reduce((total, blockMinutes) => total + blockMinutes, 0);
    return { minutes, isMet: minutes >= rule.minRestMinutes };
  },
  getDeadline({ rule, end, restTaken }) {
    return end - Math.max(rule.minRestMinutes - restTaken.minutes, MIN_REST_BLOCK_MINUTES);
  },
  getNextGain({ rule, restTaken }, timeline) {
    const rest = getLast(timeline.rests);
    if (rest.minutes < MIN_REST_BLOCK_MINUTES) {
      return ceilToMinute(rest.startMs) + MIN_REST_BLOCK_MINUTES;
    }
    // The deadline moves no faster than the clock, so no time is gained until the shortfall is met.
    return timeline.now + rule.minRestMinutes - restTaken.minutes;
  },
};

/** One continuous stationary rest. */
const stationaryRequirement = {
  holdsMinimum(rule, rest) {
    return rest.stationaryBlocks.some((block) => block.minutes >= rule.minRestMinutes);
  },
  getMinimumCompletion(rule, timeline) {
    return ceilToMinute(getLastStationaryBlock(timeline).startMs) + rule.minRestMinutes;
  },
  measure(rule, window, timeline) {
    let minutes = 0;
    for (const rest of selectOverlapping(timeline.rests, window)) {
      for (const block of rest.stationaryBlocks) {
        if (block.minutes > minutes) minutes = Math.max(minutes, getRestMinutes(block, window));
      }
    }
    return { minutes, isMet: minutes >= rule.minRestMinutes };
  },
  getDeadline({ rule, end }) {
    return end - rule.minRestMinutes;
  },
  getNextGain({ rule }, timeline) {
    return stationaryRequirement.getMinimumCompletion(rule, timeline);
  },
};

/** A number of night rests, two of them on consecutive days. */
const nightsRequirement = {
  holdsMinimum(rule, rest, timeZone) {
    return rest.stationaryBlocks.some((block) => getNightRests(block, block, timeZone).length > 0);
  },
  getMinimumCompletion(rule, timeline) {
    return getNextNightRestCompletion(getLastStationaryBlock(timeline), timeline.timeZone);
  },
  measure(rule, window, timeline) {
    const nightIndexes = selectOverlapping(timeline.rests, window)
      .filter((rest) => rest.minutes >= rule.minRestMinutes)
      .flatMap((rest) => rest.stationaryBlocks)
      .flatMap((block) => getNightRests(block, window, timeline.timeZone));
    return { nightIndexes, isMet: hasEnoughNightRests(rule, nightIndexes) };
  },
  getDeadline(period, timeline, horizon) {
    const isTooLate = (restStart) => {
      const block = createBlock(restStart * MINUTE_MS, period.end * MINUTE_MS);
      const futureNights = getNightRests(block, period, timeline.timeZone);
      return !hasEnoughNightRests(period.rule, [...period.restTaken.nightIndexes, ...futureNights]);
    };
    // A rest of one day more than the required count of nights always holds them all.
    const sufficientStart = period.end - (period.rule.minNightRestCount + 1) * DAY_MINUTES;
    const searchStart = Math.max(timeline.now, sufficientStart);
    if (searchStart >= horizon) return horizon;
    if (isTooLate(searchStart)) return searchStart;
    return findFirstInteger(searchStart + 1, Math.min(period.end, horizon + 1), isTooLate) - 1;
  },
  getNextGain(period, timeline) {
    return getNextNightRestChange(getLastStationaryBlock(timeline), timeline.timeZone);
  },
};

const REQUIREMENTS_BY_KIND = {
  blocks: blocksRequirement,
  stationary: stationaryRequirement,
  nights: nightsRequirement,
};

export function getRestRequirement(rule) {
  return REQUIREMENTS_BY_KIND[rule.restKind];
}
