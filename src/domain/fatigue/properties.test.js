import * as fc from 'fast-check';

import { diaryArbitrary } from '../../../dev/testing/fatigueDiaries';
import { MINUTE_MS, toEpochMs } from '../../utils/time';
import { floorToMinute } from './intervals';

// Long enough for every running period to end.
const FINAL_REST_MINUTES = 15 * 24 * 60;

function assertProperty(...args) {
  // Shrinking a diary of weeks takes minutes.
  fc.assert(fc.property(...args), { seed: 2026, numRuns: 100, endOnFailure: true });
}

// A period that has just ended is assessed once the running minute of rest is complete.
function findExistingBreaches(diary) {
  return diary.add('rest', 1).evaluate().breaches;
}

function findBreachesAfterWork(diary, minutes) {
  return diary.add('drive', minutes).add('rest', FINAL_REST_MINUTES).evaluate().breaches;
}

test('working the time remaining and then resting adds no breach', () => {
  assertProperty(diaryArbitrary, (diary) => {
    const { workMinutesRemaining } = diary.evaluate();
    fc.pre(workMinutesRemaining > 0);

    expect(findBreachesAfterWork(diary, workMinutesRemaining)).toEqual(findExistingBreaches(diary));
  });
});

test('working one more minute breaches exactly the limiting rules', () => {
  assertProperty(diaryArbitrary, (diary) => {
    const { workMinutesRemaining, limitingRules } = diary.evaluate();
    fc.pre(workMinutesRemaining > 0);
    const existingBreaches = new Set(
      findExistingBreaches(diary).map((breach) => JSON.stringify(breach)),
    );

    const newBreaches = findBreachesAfterWork(diary, workMinutesRemaining + 1).filter(
      (breach) => !existingBreaches.has(JSON.stringify(breach)),
    );

    expect(new Set(newBreaches.map((breach) => breach.rule))).toEqual(new Set(limitingRules));
  });
});

test('time remains at the effective work start', () => {
  assertProperty(diaryArbitrary, (diary) => {
    const rested = diary.add('rest', 0).advanceTo(diary.evaluate().effectiveWorkStart);

    expect(rested.evaluate().effectiveMinutesRemaining).toBeGreaterThan(0);
  });
});

test('no time remains one minute before the effective work start', () => {
  assertProperty(diaryArbitrary, (diary) => {
    const previousMinuteMs = toEpochMs(diary.evaluate().effectiveWorkStart) - MINUTE_MS;
    fc.pre(previousMinuteMs >= toEpochMs(diary.now));

    const rested = diary.add('rest', 0).advanceTo(previousMinuteMs);

    expect(rested.evaluate().effectiveMinutesRemaining).toBe(0);
  });
});

test('the countdown during work runs to the critical instant', () => {
  assertProperty(diaryArbitrary, fc.nat(900), (diary, minutes) => {
    const working = diary.add('drive', 0);
    const criticalMinute = floorToMinute(toEpochMs(working.evaluate().criticalAt));

    const later = working.advance(minutes);

    const expectedMinutes = Math.max(0, criticalMinute - floorToMinute(toEpochMs(later.now)));
    expect(later.evaluate().effectiveMinutesRemaining).toBe(expectedMinutes);
  });
});
