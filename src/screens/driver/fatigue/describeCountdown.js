import { getMinutesUntil, mustKeepResting } from '../../../domain/fatigue/driverFatigue';
import { MIN_REST_BLOCK_MINUTES } from '../../../domain/fatigue/rules';
import { describeRest, formatDueTime, RULE_NAMES } from '../../../utils/fatigueLabels';
import { formatMinutes } from '../../../utils/format';

/**
 * @typedef {object} Countdown
 * @property {number | null} minutes Shown in the ring.
 * @property {string} caption What the minutes count.
 * @property {number} progress The filled share of the ring.
 * @property {string} title
 * @property {(string | false | null)[]} details
 */

const UNKNOWN_COUNTDOWN = {
  minutes: null,
  caption: 'until rest',
  progress: 0,
  title: 'Rest time unknown',
  details: ['Your diary has not loaded yet. Go by your written diary until it does.'],
};

const EMPTY_DIARY_COUNTDOWN = {
  ...UNKNOWN_COUNTDOWN,
  title: 'Nothing recorded yet',
  details: ['Tap Work or Drive to start the countdown.'],
};

function getWorkTimeLeft({ effectiveMinutesRemaining, effectiveRule, limits }) {
  const { maxWorkMinutes } = limits.find(({ rule }) => rule === effectiveRule);
  return {
    minutes: effectiveMinutesRemaining,
    progress: effectiveMinutesRemaining / maxWorkMinutes,
  };
}

function describeWork(fatigue, formatInstant) {
  const isOverdue = fatigue.alertSeverity === 'critical';
  const dueTime = formatInstant(fatigue.restDueAt);
  return {
    ...getWorkTimeLeft(fatigue),
    caption: isOverdue ? 'of work left' : 'until rest',
    title: isOverdue ? `Rest was due ${dueTime}` : `Rest by ${dueTime}`,
    details: [
      `${describeRest(fatigue.requiredRestMinutes)} needed`,
      RULE_NAMES[fatigue.effectiveRule],
      `${formatMinutes(fatigue.workedMinutesToday)} worked today`,
    ],
  };
}

function describeRequiredRestInProgress(fatigue, formatInstant) {
  const { currentRest, earliestWorkStart, effectiveWorkStart, requiredRestMinutes } = fatigue;
  return {
    minutes: requiredRestMinutes,
    caption: 'rest to go',
    progress: currentRest.minutes / (currentRest.minutes + requiredRestMinutes),
    title: `Rest until ${formatInstant(effectiveWorkStart)}`,
    details: [
      RULE_NAMES[fatigue.effectiveRule],
      !currentRest.isCounting && `Counts from ${formatInstant(currentRest.countsAt)}`,
      earliestWorkStart !== effectiveWorkStart &&
        `Earliest by law: ${formatInstant(earliestWorkStart)}`,
    ],
  };
}

function describeShortRest(fatigue, formatInstant) {
  const { countsAt, minutes } = fatigue.currentRest;
  return {
    minutes: getMinutesUntil(countsAt, fatigue.evaluatedAt),
    caption: 'until it counts',
    progress: minutes / MIN_REST_BLOCK_MINUTES,
    title: `Counts from ${formatInstant(countsAt)}`,
    details: [
      `Under ${formatMinutes(MIN_REST_BLOCK_MINUTES)} is not a rest`,
      `${formatMinutes(fatigue.effectiveMinutesRemaining)} of work left`,
    ],
  };
}

function describeCountedRest(fatigue, formatInstant) {
  const threshold = fatigue.currentRest?.nextThreshold;
  return {
    ...getWorkTimeLeft(fatigue),
    caption: 'of work left',
    title: 'You can work now',
    details: [
      fatigue.currentRest && `Rested ${formatMinutes(fatigue.currentRest.minutes)}`,
      threshold &&
        `${formatMinutes(threshold.restMinutes)} rest at ${formatInstant(threshold.reachedAt)}`,
      RULE_NAMES[fatigue.effectiveRule],
    ],
  };
}

/** @returns {Countdown} */
export function describeCountdown(fatigue, timeZone) {
  if (!fatigue) return UNKNOWN_COUNTDOWN;
  if (!fatigue.activity) return EMPTY_DIARY_COUNTDOWN;
  const formatInstant = (instant) => formatDueTime(instant, fatigue.evaluatedAt, timeZone);
  if (fatigue.isWorking) return describeWork(fatigue, formatInstant);
  if (mustKeepResting(fatigue)) return describeRequiredRestInProgress(fatigue, formatInstant);
  return fatigue.currentRest?.isCounting === false
    ? describeShortRest(fatigue, formatInstant)
    : describeCountedRest(fatigue, formatInstant);
}
