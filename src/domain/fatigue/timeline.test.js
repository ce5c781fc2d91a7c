import { Diary, getInstantAfter } from '../../../dev/testing/fatigueDiaries';

const START_SECONDS = [0, 1, 30, 59];

describe('whole minutes', () => {
  test.each(START_SECONDS)('a rest of 14 min 59 s from second %i does not count', (second) => {
    const diary = new Diary().add('drive', 60, second).add('rest', 14, 59).add('drive', 0);

    expect(diary.evaluate().criticalAt).toBe(getInstantAfter(315));
  });

  test.each(START_SECONDS)('a rest of exactly 15 min from second %i counts', (second) => {
    const diary = new Diary().add('drive', 60, second).add('rest', 15).add('drive', 0);

    expect(diary.evaluate().criticalAt).toBe(getInstantAfter(75 + 315));
  });

  test.each(START_SECONDS)('work of exactly 5 h 15 min from second %i is lawful', (second) => {
    const diary = new Diary().advance(0, second).add('drive', 315).add('rest', 60);

    expect(diary.evaluate().breaches).toEqual([]);
  });

  test('rest entries are joined before their seconds are dropped', () => {
    const diary = new Diary().add('drive', 60).add('rest', 7, 30).add('rest', 7, 30);

    expect(diary.evaluate().currentRest.isCounting).toBe(true);
  });

  test('a few seconds of work interrupt a rest', () => {
    const diary = new Diary().add('drive', 60).add('rest', 10).add('drive', 0, 5).add('rest', 10);

    expect(diary.evaluate().currentRest.isCounting).toBe(false);
  });

  test('the earliest start is rounded up to a whole minute', () => {
    const diary = new Diary().add('drive', 315, 30).add('rest', 5);

    expect(diary.evaluate().earliestWorkStart).toBe(getInstantAfter(331));
  });

  test('a period is not assessed while its last rest minute is running', () => {
    const diary = new Diary().add('drive', 315, 30).add('rest', 14, 40);

    expect(diary.evaluate().breaches).toEqual([]);
  });
});

describe('entries', () => {
  test('may come in any order', () => {
    const diary = new Diary().add('drive', 200).add('rest', 20).add('work', 100);

    const reversed = new Diary({ ...diary, entries: [...diary.entries].reverse() });

    expect(reversed.evaluate()).toEqual(diary.evaluate());
  });

  test('count only up to now', () => {
    const diary = new Diary().add('drive', 400).add('rest', 20).advanceTo(getInstantAfter(100));

    expect(diary.evaluate()).toMatchObject({ isWorking: true, workMinutesRemaining: 215 });
  });

  test('count as work where work overlaps rest', () => {
    const entries = [
      { activity: 'drive', start: getInstantAfter(0), end: getInstantAfter(100) },
      { activity: 'rest', start: getInstantAfter(50), end: getInstantAfter(100) },
    ];

    const result = new Diary({ entries, now: getInstantAfter(100) }).evaluate();

    expect(result.workMinutesRemaining).toBe(215);
  });

  test('are refused when they end before they start', () => {
    const entries = [{ activity: 'drive', start: getInstantAfter(10), end: getInstantAfter(0) }];

    expect(() => new Diary({ entries }).evaluate()).toThrow('end must be >= start');
  });

  test('are refused when an instant is invalid', () => {
    const entries = [{ activity: 'drive', start: 'noon', end: null }];

    expect(() => new Diary({ entries }).evaluate()).toThrow('start must be an instant, got noon');
  });
});
