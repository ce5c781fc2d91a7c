// One calendar day of a diary, and the geometry of its timeline, for the screens and the PDF.
import {
  addDaysToKey,
  getInstant,
  getWallClock,
  listDayKeys,
  MINUTE_MS,
  toEpochMs,
} from '../utils/time';
import {
  DIARY_DAY_COUNT,
  getDayConfirmation,
  getEffectiveEntries,
  listOriginals,
  listRemovals,
} from './diary';

export const TIMELINE_LANES = ['rest', 'work', 'drive'];

// Lord Howe Island moves its clocks by half an hour.
const TICK_SEARCH_STEP_MS = 30 * MINUTE_MS;
const MAJOR_TICK_HOURS = 6;
const BAR_HEIGHT_RATIO = 0.62;
const MIN_BAR_WIDTH = 1.5;

/** Counts clock minutes, so that durations agree with the times shown and add up to the day. */
function countMinutes(startMs, endMs) {
  return Math.floor(endMs / MINUTE_MS) - Math.floor(startMs / MINUTE_MS);
}

/** An open entry lasts until nowMs; without nowMs it has no length. */
function parseSpan(entry, nowMs = -Infinity) {
  const startMs = toEpochMs(entry.start);
  const endMs = entry.end === null ? Math.max(nowMs, startMs) : toEpochMs(entry.end);
  return { entry, startMs, endMs };
}

function isInDay(span, day) {
  return span.startMs < day.endMs && (span.endMs > day.startMs || span.startMs >= day.startMs);
}

function isAfterConfirmation(entry, { confirmation }) {
  return confirmation !== null && toEpochMs(entry.recordedAt) > toEpochMs(confirmation.confirmedAt);
}

function buildRow(span, day) {
  const { entry, originals } = span;
  const startMs = Math.max(span.startMs, day.startMs);
  const endMs = Math.min(span.endMs, day.endMs);
  return {
    kind: entry.activity,
    startMs,
    endMs,
    minutes: countMinutes(startMs, endMs),
    entry,
    originals,
    startsEarlier: span.startMs < day.startMs,
    endsLater: span.endMs > day.endMs,
    isOpen: entry.end === null && span.endMs < day.endMs,
    isAfterConfirmation: isAfterConfirmation(entry, day),
  };
}

/** Returns the corrections that took an entry off a day: removals, and moves to another day. */
function listFormerRows(spans, day) {
  return spans
    .filter((span) => span.originals.some((original) => isInDay(parseSpan(original), day)))
    .filter((span) => span.entry.isRemoved || !isInDay(span, day))
    .map(({ entry, originals }) => ({
      entry,
      originals,
      isAfterConfirmation: isAfterConfirmation(entry, day),
    }));
}

/** A gap is 'unknown' before the diary's first entry, and 'unrecorded' after it. */
function listGaps(rows, day, { historyStartMs, nowMs }) {
  const gaps = [];
  function addGap(startMs, endMs) {
    const minutes = countMinutes(startMs, endMs);
    const kind = startMs < historyStartMs ? 'unknown' : 'unrecorded';
    if (minutes > 0) gaps.push({ kind, startMs, endMs, minutes });
  }

  let coveredUntilMs = day.startMs;
  for (const row of rows) {
    addGap(coveredUntilMs, row.startMs);
    coveredUntilMs = Math.max(coveredUntilMs, row.endMs);
  }
  addGap(coveredUntilMs, Math.min(nowMs, day.endMs));
  return gaps;
}

function sumMinutes(blocks) {
  const totals = { work: 0, drive: 0, rest: 0, unrecorded: 0, unknown: 0 };
  for (const { kind, minutes } of blocks) totals[kind] += minutes;
  return { ...totals, workAndDrive: totals.work + totals.drive };
}

/**
 * Cuts a diary into calendar days in the driver's base time zone, oldest first. A day's `rows` are
 * its entries, clipped to it; its `blocks` are those rows and the gaps between them, in order.
 */
export function buildDiaryDays({ diary, fromDayKey, toDayKey, now }) {
  const { timeZone } = diary.driver;
  const nowMs = toEpochMs(now);
  const buildSpan = (entry) => ({
    ...parseSpan(entry, nowMs),
    originals: entry.correctsId ? listOriginals(diary.entries, entry).reverse() : [],
  });
  const spans = getEffectiveEntries(diary.entries).map(buildSpan);
  const correctedSpans = [
    ...spans.filter((span) => span.entry.isCorrected),
    ...listRemovals(diary.entries).map(buildSpan),
  ];
  const historyStartMs = diary.hasEarlierEntries ? -Infinity : (spans[0]?.startMs ?? Infinity);

  return listDayKeys(fromDayKey, toDayKey).map((dayKey) => {
    const startMs = getInstant(dayKey, '00:00', timeZone);
    const endMs = getInstant(addDaysToKey(dayKey, 1), '00:00', timeZone);
    const day = {
      dayKey,
      timeZone,
      startMs,
      endMs,
      nowMs,
      minutes: countMinutes(startMs, endMs),
      isToday: startMs <= nowMs && nowMs < endMs,
      confirmation: getDayConfirmation(diary, dayKey, timeZone),
    };
    const rows = spans.filter((span) => isInDay(span, day)).map((span) => buildRow(span, day));
    const blocks = [...rows, ...listGaps(rows, day, { historyStartMs, nowMs })].sort(
      (first, second) => first.startMs - second.startMs,
    );
    const formerRows = listFormerRows(correctedSpans, day);
    return { ...day, rows, formerRows, blocks, totals: sumMinutes(blocks) };
  });
}

export function buildDiaryDay({ diary, dayKey, now }) {
  return buildDiaryDays({ diary, fromDayKey: dayKey, toDayKey: dayKey, now })[0];
}

/** Returns the first day of the dayCount days that end on toDayKey. */
export function getFirstDayKey(toDayKey, dayCount = DIARY_DAY_COUNT) {
  return addDaysToKey(toDayKey, 1 - dayCount);
}

/** Returns each whole hour that the wall clock shows, with the closing midnight. */
function listClockHours({ startMs, endMs, timeZone }) {
  const hours = [];
  for (let instant = startMs; instant <= endMs; instant += TICK_SEARCH_STEP_MS) {
    const [hour, minute] = getWallClock(instant, timeZone).timeOfDay.split(':').map(Number);
    if (minute === 0) hours.push({ instant, hour });
  }
  return hours;
}

/** Unrecorded time counts as rest, so it takes that lane. Unknown time covers every lane. */
function getBarExtent(kind, height) {
  if (kind === 'unknown') return { y: 0, height };
  const laneHeight = height / TIMELINE_LANES.length;
  const laneIndex = TIMELINE_LANES.indexOf(kind === 'unrecorded' ? 'rest' : kind);
  const barHeight = laneHeight * BAR_HEIGHT_RATIO;
  return { y: (laneIndex + 0.5) * laneHeight - barHeight / 2, height: barHeight };
}

/**
 * Lays a day out in a width × height box. x is proportional to elapsed time, so a 25-hour day
 * repeats an hour tick and a 23-hour day skips one. restDueAt is shown only during open work.
 */
export function buildTimelineGeometry(day, { width, height, restDueAt = null }) {
  const getX = (instant) => ((instant - day.startMs) / (day.endMs - day.startMs)) * width;

  function buildBar({ kind, startMs, endMs }) {
    const barWidth = Math.max(getX(endMs) - getX(startMs), MIN_BAR_WIDTH);
    const x = Math.min(getX(startMs), width - barWidth);
    return { kind, x, width: barWidth, ...getBarExtent(kind, height) };
  }

  const openWork = day.rows.find((row) => row.isOpen && row.kind !== 'rest');
  const restDueMs = openWork && restDueAt !== null ? toEpochMs(restDueAt) : null;
  const isRestDueInDay = restDueMs !== null && restDueMs >= day.startMs && restDueMs <= day.endMs;
  const isProjected = restDueMs !== null && restDueMs > day.nowMs;

  return {
    ticks: listClockHours(day).map(({ instant, hour }) => ({
      x: getX(instant),
      hour,
      isMajor: hour % MAJOR_TICK_HOURS === 0,
    })),
    lanes: TIMELINE_LANES.map((kind) => ({ kind, ...getBarExtent(kind, height) })),
    bars: day.blocks.map(buildBar),
    nowX: day.isToday ? getX(day.nowMs) : null,
    restDueX: isRestDueInDay ? getX(restDueMs) : null,
    projectedBar: isProjected
      ? buildBar({ kind: openWork.kind, startMs: day.nowMs, endMs: Math.min(restDueMs, day.endMs) })
      : null,
  };
}
