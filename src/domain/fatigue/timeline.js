// A timeline holds a diary as alternating rests and work, up to `now`. It starts with a rest.
// Names that end in Ms are epoch milliseconds; other instants are epoch minutes.
import { DAY_MS, MINUTE_MS, toEpochMs } from '../../utils/time';
import { findFirstInteger, floorToMinute, getLast, getOverlapMinutes } from './intervals';

// Unrecorded time is stationary rest. One day of it makes the first work start every period.
const REST_BEFORE_HISTORY_MS = DAY_MS;

function parseInstant(name, instant) {
  const instantMs = toEpochMs(instant ?? NaN);
  if (Number.isNaN(instantMs)) throw new RangeError(`${name} must be an instant, got ${instant}`);
  return instantMs;
}

function parseEntry({ activity, start, end = null, isStationary }, nowMs) {
  const startMs = parseInstant('start', start);
  const endMs = end === null ? Infinity : parseInstant('end', end);
  if (endMs < startMs) throw new RangeError(`end must be >= start ${start}, got ${end}`);
  return {
    startMs,
    endMs: Math.min(endMs, nowMs),
    isOpen: endMs > nowMs,
    isWork: activity !== 'rest',
    isStationary: isStationary ?? true,
  };
}

/** Joins the spans that touch or overlap. spans must be sorted by start. */
function mergeSpans(spans) {
  const merged = [];
  for (const { startMs, endMs } of spans) {
    const previous = getLast(merged);
    if (previous && startMs <= previous.endMs) previous.endMs = Math.max(previous.endMs, endMs);
    else merged.push({ startMs, endMs });
  }
  return merged;
}

/** Returns the parts of [startMs, endMs] before, between and after the sorted, disjoint spans. */
function getGaps(startMs, endMs, spans) {
  const gaps = [];
  let gapStartMs = startMs;
  for (const span of spans) {
    gaps.push({ startMs: gapStartMs, endMs: Math.max(span.startMs, gapStartMs) });
    gapStartMs = Math.min(span.endMs, endMs);
  }
  return [...gaps, { startMs: gapStartMs, endMs }];
}

/** `minutes` is the whole elapsed minutes, which can be one fewer than end - start. */
export function createBlock(startMs, endMs) {
  return {
    startMs,
    endMs,
    start: floorToMinute(startMs),
    end: floorToMinute(endMs),
    minutes: floorToMinute(endMs - startMs),
  };
}

function createRest({ startMs, endMs }, nonStationarySpans) {
  const interruptions = nonStationarySpans.filter(
    (span) => span.startMs < endMs && span.endMs > startMs,
  );
  const stationaryBlocks = getGaps(startMs, endMs, interruptions).map((gap) =>
    createBlock(gap.startMs, gap.endMs),
  );
  return { ...createBlock(startMs, endMs), stationaryBlocks };
}

/** totalMinutes includes all earlier work, so that the work in any window is one subtraction. */
function createWork(start, end, earlierWorks) {
  return { start, end, totalMinutes: (getLast(earlierWorks)?.totalMinutes ?? 0) + end - start };
}

export function buildTimeline({ entries, now, timeZone }) {
  const nowMs = parseInstant('now', now);
  const spans = entries
    .map((entry) => parseEntry(entry, nowMs))
    .filter((span) => span.startMs < span.endMs || (span.isOpen && span.startMs === nowMs))
    .sort((first, second) => first.startMs - second.startMs);
  const workSpans = mergeSpans(spans.filter((span) => span.isWork));
  const nonStationarySpans = mergeSpans(spans.filter((span) => !span.isWork && !span.isStationary));
  const historyStartMs = spans.length > 0 ? spans[0].startMs : nowMs;
  const isWorking = spans.some((span) => span.isWork && span.isOpen);
  const restSpans = getGaps(historyStartMs - REST_BEFORE_HISTORY_MS, nowMs, workSpans);
  if (isWorking) restSpans.pop();
  const works = [];
  for (const span of workSpans) {
    works.push(createWork(floorToMinute(span.startMs), floorToMinute(span.endMs), works));
  }

  return {
    timeZone,
    nowMs,
    now: floorToMinute(nowMs),
    historyStart: floorToMinute(historyStartMs),
    isWorking,
    isStationary: !spans.some((span) => span.isOpen && (span.isWork || !span.isStationary)),
    works,
    rests: restSpans.map((span) => createRest(span, nonStationarySpans)),
  };
}

/** Returns the timeline as it would be with continuous work up to the minute `until`. */
export function projectWork(timeline, until) {
  const { works, isWorking, now } = timeline;
  const earlierWorks = isWorking ? works.slice(0, -1) : works;
  const start = isWorking ? getLast(works).start : now;
  return {
    ...timeline,
    nowMs: until * MINUTE_MS,
    now: until,
    isWorking: true,
    isStationary: false,
    works: [...earlierWorks, createWork(start, until, earlierWorks)],
  };
}

/** Returns the timeline as it would be with stationary rest up to the instant `untilMs`. */
export function projectRest(timeline, untilMs) {
  const { rests, isWorking, nowMs } = timeline;
  const earlierRests = isWorking ? rests : rests.slice(0, -1);
  const rest = isWorking ? createRest({ startMs: nowMs, endMs: nowMs }, []) : getLast(rests);
  const stationaryBlocks = [
    ...rest.stationaryBlocks.slice(0, -1),
    createBlock(getLast(rest.stationaryBlocks).startMs, untilMs),
  ];
  return {
    ...timeline,
    nowMs: untilMs,
    now: floorToMinute(untilMs),
    isWorking: false,
    isStationary: true,
    rests: [...earlierRests, { ...createBlock(rest.startMs, untilMs), stationaryBlocks }],
  };
}

function getWorkMinutesBefore(works, minute) {
  const startedCount = findFirstInteger(0, works.length, (index) => works[index].start >= minute);
  if (startedCount === 0) return 0;
  const work = works[startedCount - 1];
  return work.totalMinutes - Math.max(0, work.end - minute);
}

export function getWorkMinutes({ works }, window) {
  return getWorkMinutesBefore(works, window.end) - getWorkMinutesBefore(works, window.start);
}

/** Returns the minutes of a rest block inside window, at most its whole elapsed minutes. */
export function getRestMinutes(block, window) {
  return Math.min(block.minutes, getOverlapMinutes(block, window));
}

/** Returns the last stationary block of the last rest. It is empty if that rest ends in motion. */
export function getLastStationaryBlock(timeline) {
  return getLast(getLast(timeline.rests).stationaryBlocks);
}

/**
 * Returns the minute up to which rest is fully counted. A rest that began at 11:15:30 completes
 * its 15th minute at 11:30:30, so a period that ends at 11:30 is not assessed before then.
 */
export function getCountedUntil(timeline) {
  if (timeline.isWorking) return timeline.now;
  const openBlocks = [getLast(timeline.rests), getLastStationaryBlock(timeline)];
  return Math.min(...openBlocks.map((block) => block.start + block.minutes));
}
