import { Diary, getInstantAfter } from '../../../dev/testing/fatigueDiaries';

const DAY_MINUTES = 24 * 60;

function buildTwelveHourShift() {
  const diary = new Diary().add('drive', 300).add('rest', 30).add('drive', 300);
  return diary.add('rest', 30).add('work', 120);
}

/** Work is from 00:00 to 04:00. Each day off gives one night rest. */
function buildNightShifts(dayCount, daysOff) {
  let diary = new Diary({ now: '2026-11-03T00:00:00+10:00' });
  for (let day = 1; day <= dayCount; day += 1) {
    diary = daysOff.includes(day)
      ? diary.advance(DAY_MINUTES)
      : diary.add('drive', 240).add('rest', 1200);
  }
  return diary;
}

function getLimit(result, rule) {
  return result.limits.find((limit) => limit.rule === rule);
}

describe('alerts', () => {
  test.each([
    [284, null],
    [285, 'warn'],
    [314, 'warn'],
    [315, 'critical'],
  ])('an open drive of %i min has severity %s', (minutes, expectedSeverity) => {
    expect(new Diary().add('drive', minutes).evaluate().alertSeverity).toBe(expectedSeverity);
  });

  test.each([0, 100, 315, 900])('warn and critical instants are fixed at %i min', (minutes) => {
    expect(new Diary().add('drive', minutes).evaluate()).toMatchObject({
      warnAt: getInstantAfter(285),
      criticalAt: getInstantAfter(315),
    });
  });

  test('changing from work to drive keeps the critical instant', () => {
    const result = new Diary().add('work', 320).add('drive', 10).evaluate();

    expect(result.criticalAt).toBe(getInstantAfter(315));
  });

  test('a 10 min rest leaves the countdown running', () => {
    const result = new Diary().add('work', 180).add('rest', 10).add('work', 5).evaluate();

    expect(result.effectiveMinutesRemaining).toBe(120);
  });

  test('a resting driver has no alert', () => {
    const result = new Diary().add('drive', 315).add('rest', 1).evaluate();

    expect(result).toMatchObject({ warnAt: null, criticalAt: null, alertSeverity: null });
  });
});

describe('limits', () => {
  test('gives the time remaining and the maximum of each rule', () => {
    const { limits } = new Diary().add('drive', 225).evaluate();

    expect(limits).toMatchObject([
      { rule: '5.5h', minutesRemaining: 90, maxWorkMinutes: 315 },
      { rule: '8h', minutesRemaining: 225, maxWorkMinutes: 450 },
      { rule: '11h', minutesRemaining: 375, maxWorkMinutes: 600 },
      { rule: '24h', minutesRemaining: 495, maxWorkMinutes: 720 },
      { rule: '7d', minutesRemaining: 4095, maxWorkMinutes: 4320 },
      { rule: '14d', minutesRemaining: 8415, maxWorkMinutes: 8640 },
      { rule: 'rolling24h', minutesRemaining: 495, maxWorkMinutes: 720 },
    ]);
  });

  test('the rolling limit is effective when it comes first', () => {
    const result = buildTwelveHourShift().add('rest', 660).evaluate();

    expect(result).toMatchObject({ effectiveRule: 'rolling24h', effectiveMinutesRemaining: 300 });
  });

  test('the law is named when it ties with the rolling limit', () => {
    expect(buildTwelveHourShift().evaluate().effectiveRule).toBe('24h');
  });

  test('the effective work start waits for the rolling limit', () => {
    const diary = buildTwelveHourShift().add('rest', 660).add('drive', 300).add('rest', 15);

    expect(diary.evaluate()).toMatchObject({
      earliestWorkStart: diary.now,
      effectiveWorkStart: getInstantAfter(DAY_MINUTES + 330),
    });
  });

  test('work must stop by 01:00 when every remaining night is needed as a night rest', () => {
    const result = buildNightShifts(11, [6]).evaluate();

    expect(getLimit(result, '14d').minutesRemaining).toBe(60);
  });

  test('no time remains once a rest breach is unavoidable', () => {
    const diary = new Diary().add('drive', 240).add('rest', 400).add('drive', 240).add('rest', 200);

    const result = diary.add('drive', 1).evaluate();

    expect(result).toMatchObject({ breaches: [], workMinutesRemaining: 0, limitingRules: ['24h'] });
  });

  test('the earliest start allows for a rest deadline that passes during the rest', () => {
    const diary = new Diary().add('drive', 300).add('rest', 400).add('drive', 315);

    expect(diary.evaluate().earliestWorkStart).toBe(getInstantAfter(1015 + 420));
  });

  test('the earliest start comes when a 24 h rest moves to the night that makes a pair', () => {
    const result = buildNightShifts(11, [3, 5]).add('drive', 150).evaluate();

    expect(new Date(result.earliestWorkStart)).toEqual(new Date('2026-11-15T03:31:00+10:00'));
  });
});

describe('next rest', () => {
  test('is due when the time remaining runs out', () => {
    expect(new Diary().add('drive', 100).evaluate().restDueAt).toBe(getInstantAfter(315));
  });

  test('during rest, is due as if work resumed now', () => {
    const result = new Diary().add('drive', 315).add('rest', 15).evaluate();

    expect(result.restDueAt).toBe(getInstantAfter(330 + 135));
  });

  test('must last 15 min after the first stint', () => {
    expect(new Diary().add('drive', 100).evaluate().requiredRestMinutes).toBe(15);
  });

  test('must last 30 min when the 11 h period is 30 min short', () => {
    const result = new Diary().add('drive', 300).add('rest', 30).add('drive', 10).evaluate();

    expect(result.requiredRestMinutes).toBe(30);
  });

  test('must last to the end of the 24 h period after 12 h of work', () => {
    expect(buildTwelveHourShift().evaluate().requiredRestMinutes).toBe(660);
  });

  test('counts down while the required rest is in progress', () => {
    expect(new Diary().add('drive', 315).add('rest', 10).evaluate().requiredRestMinutes).toBe(5);
  });
});

describe('current rest', () => {
  test('is null during work', () => {
    expect(new Diary().add('drive', 10).evaluate().currentRest).toBeNull();
  });

  test('is null before the first work', () => {
    expect(new Diary().add('rest', 10).evaluate().currentRest).toBeNull();
  });

  test('starts to count after 15 min', () => {
    const { currentRest } = new Diary().add('drive', 60).add('rest', 10).evaluate();

    expect(currentRest).toMatchObject({ isCounting: false, countsAt: getInstantAfter(75) });
  });

  test.each([
    { minutes: 13, rule: '5.5h', minutesRemaining: 2 },
    { minutes: 15, rule: '8h', minutesRemaining: 15 },
    { minutes: 58, rule: '11h', minutesRemaining: 2 },
    { minutes: 415, rule: '24h', minutesRemaining: 5 },
    { minutes: 1310, rule: '14d', minutesRemaining: 10 },
    { minutes: 1430, rule: '7d', minutesRemaining: 10 },
  ])('of $minutes min from 07:00 is short of the $rule rest', ({ minutes, ...expected }) => {
    const { currentRest } = new Diary().add('drive', 60).add('rest', minutes).evaluate();

    expect(currentRest.nextThreshold).toMatchObject(expected);
  });

  test('has no stationary threshold in a moving vehicle', () => {
    const diary = new Diary().add('drive', 60).add('rest', 415, 0, { isStationary: false });

    expect(diary.evaluate().currentRest.nextThreshold).toBeNull();
  });
});

describe('history', () => {
  test.each([
    [13, true],
    [14, false],
  ])('of %i days gives isHistoryUnknown %s', (days, isUnknown) => {
    expect(new Diary().add('rest', days * DAY_MINUTES).evaluate().isHistoryUnknown).toBe(isUnknown);
  });

  test('is unknown only for the periods that reach before the first entry', () => {
    const { limits } = new Diary().add('rest', 2 * DAY_MINUTES).evaluate();

    const unknownLimits = limits.filter((limit) => limit.isHistoryUnknown);

    expect(unknownLimits.map((limit) => limit.rule)).toEqual(['7d', '14d']);
  });

  test('is unknown for an empty diary', () => {
    expect(new Diary().evaluate()).toMatchObject({ breaches: [], isHistoryUnknown: true });
  });
});
