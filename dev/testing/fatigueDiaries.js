import * as fc from 'fast-check';

import { DAY_MS, MINUTE_MS, SECOND_MS, toEpochMs, toIsoString } from '../../src/utils/time';
import { evaluateFatigue } from '../../src/domain/fatigue';

const DIARY_START = '2026-11-02T06:00:00+10:00';

/** An immutable diary for tests, whose last entry is open. */
export class Diary {
  constructor({ now = DIARY_START, timeZone = 'Australia/Brisbane', entries = [] } = {}) {
    this.now = toIsoString(now);
    this.timeZone = timeZone;
    this.entries = entries;
  }

  add(activity, minutes, seconds = 0, { isStationary = true } = {}) {
    const closedEntries = this.entries.map((entry) => ({ ...entry, end: entry.end ?? this.now }));
    const entries = [...closedEntries, { activity, start: this.now, end: null, isStationary }];
    return new Diary({ ...this, entries }).advance(minutes, seconds);
  }

  advance(minutes, seconds = 0) {
    return this.advanceTo(toEpochMs(this.now) + minutes * MINUTE_MS + seconds * SECOND_MS);
  }

  advanceTo(now) {
    return new Diary({ ...this, now });
  }

  evaluate() {
    return evaluateFatigue(this);
  }
}

/** Returns the instant that many minutes after the start of a default diary, at 06:00. */
export function getInstantAfter(minutes) {
  return toIsoString(toEpochMs(DIARY_START) + minutes * MINUTE_MS);
}

const CITIES = ['Sydney', 'Adelaide', 'Lord_Howe', 'Brisbane', 'Darwin', 'Perth', 'Eucla'];
// Each is six days before a daylight saving change.
const FIRST_DAYS = ['2026-09-28T00:00:00Z', '2027-03-29T00:00:00Z'];

const secondsArbitrary = fc.oneof(fc.constant(0), fc.nat(59));
const stintArbitrary = fc.record({
  workMinutes: fc.integer({ min: 1, max: 330 }),
  workSeconds: secondsArbitrary,
  restMinutes: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(14, 15, 29, 30, 59, 60) },
    { weight: 2, arbitrary: fc.nat(360) },
    { weight: 2, arbitrary: fc.integer({ min: 419, max: 960 }) },
    { weight: 1, arbitrary: fc.constantFrom(419, 420, 1439, 1440) },
  ),
  restSeconds: secondsArbitrary,
  isStationary: fc.nat(19).map((value) => value < 19),
});

function addStints({ firstDay, startOffsetMs, city, stints, endsWorking }) {
  let diary = new Diary({
    now: toEpochMs(firstDay) + startOffsetMs,
    timeZone: `Australia/${city}`,
  });
  let worked;
  for (const { workMinutes, workSeconds, restMinutes, restSeconds, isStationary } of stints) {
    worked = diary.add('drive', workMinutes, workSeconds);
    diary = worked.add('rest', restMinutes, restSeconds, { isStationary });
  }
  return endsWorking ? worked : diary;
}

export const diaryArbitrary = fc
  .record({
    firstDay: fc.constantFrom(...FIRST_DAYS),
    startOffsetMs: fc.nat(6 * DAY_MS),
    city: fc.constantFrom(...CITIES),
    stints: fc.array(stintArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
    endsWorking: fc.boolean(),
  })
  .map(addStints);
