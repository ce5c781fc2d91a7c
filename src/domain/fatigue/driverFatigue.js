import { getDayKey, getInstant, MINUTE_MS, toEpochMs, toIsoString } from '../../utils/time';
import { evaluateFatigue } from './index';
import { UNCHANGED_DIARY_MINUTES } from './rules';

const isWork = (entry) => entry.activity !== 'rest';

function getWorkedMinutesToday(entries, now, timeZone) {
  const dayStart = getInstant(getDayKey(now, timeZone), '00:00', timeZone);
  const workedMs = entries
    .filter(isWork)
    .map(({ start, end }) => toEpochMs(end ?? now) - Math.max(toEpochMs(start), dayStart))
    .reduce((totalMs, durationMs) => totalMs + Math.max(0, durationMs), 0);
  return Math.floor(workedMs / MINUTE_MS);
}

/** Cutting a longer diary can create breaches in the periods that its first work starts. */
function dropBreachesAtCut(breaches, entries) {
  const firstWork = entries.find(isWork);
  return breaches.filter((breach) => toEpochMs(breach.periodStart) > toEpochMs(firstWork.start));
}

/**
 * Evaluates the part of a diary that the phone holds. Returns evaluateFatigue's result with the
 * current activity, which is null when the diary has no entry.
 *
 * @param {object} diary
 * @param {object[]} diary.entries The effective entries, oldest first.
 * @param {boolean} diary.hasEarlierEntries Whether the server holds entries before these.
 * @param {number} diary.now Epoch milliseconds.
 */
export function evaluateDriverFatigue({ entries, hasEarlierEntries, now, timeZone }) {
  const latestEntry = entries.at(-1);
  // The time after a closed entry is unrecorded, which counts as rest.
  const changedAt = latestEntry ? toEpochMs(latestEntry.end ?? latestEntry.start) : null;
  // A correction of the clock can leave the latest entry ahead of now, where it would be ignored.
  const evaluatedAt = Math.max(now, changedAt ?? now);
  const result = evaluateFatigue({ entries, now: toIsoString(evaluatedAt), timeZone });
  const latestActivity = result.isWorking ? latestEntry.activity : 'rest';

  return {
    ...result,
    ...(hasEarlierEntries && {
      breaches: dropBreachesAtCut(result.breaches, entries),
      limits: result.limits.map((limit) => ({ ...limit, isHistoryUnknown: false })),
      isHistoryUnknown: false,
    }),
    evaluatedAt,
    activity: latestEntry ? latestActivity : null,
    activitySince: changedAt,
    unchangedAt: latestEntry ? changedAt + UNCHANGED_DIARY_MINUTES * MINUTE_MS : null,
    workedMinutesToday: getWorkedMinutesToday(entries, evaluatedAt, timeZone),
  };
}

/** Returns whether a resting driver has no work time left. */
export function mustKeepResting(fatigue) {
  return !fatigue.isWorking && fatigue.effectiveMinutesRemaining === 0;
}

export function isDiaryUnchanged(fatigue, { isOnShift }) {
  const expectsChange = fatigue.isWorking || isOnShift;
  return expectsChange && fatigue.activity !== null && fatigue.unchangedAt <= fatigue.evaluatedAt;
}

/** Returns the minutes from the minute that holds now to instant, negative once it has passed. */
export function getMinutesUntil(instant, now) {
  return Math.ceil(toEpochMs(instant) / MINUTE_MS) - Math.floor(now / MINUTE_MS);
}
