import {
  buildDiary,
  buildDiaryConfirmation,
  buildDiaryEntry,
} from '../../dev/testing/diaryBuilders';
import { buildDiaryDay, buildTimelineGeometry } from './diaryDay';

const MONDAY = '2027-03-01';
const LONG_DAY = '2027-04-04';
const SHORT_DAY = '2026-10-04';
const LATER = '2027-06-01T00:00:00Z';
const BOX = { width: 240, height: 90 };

const getTime = (timeOfDay, dayKey = MONDAY) => `${dayKey}T${timeOfDay}+11:00`;

function buildDay(entries, { dayKey = MONDAY, now = LATER, ...diaryFields } = {}) {
  return buildDiaryDay({ diary: buildDiary({ entries, ...diaryFields }), dayKey, now });
}

function buildRestingDay(dayKey) {
  return buildDay([buildDiaryEntry({ activity: 'rest', start: '2026-01-01T00:00Z' })], { dayKey });
}

describe('buildDiaryDay', () => {
  test('counts only the part of an overnight entry that lies in the day', () => {
    const start = getTime('22:00', '2027-02-28');

    const day = buildDay([buildDiaryEntry({ activity: 'drive', start, end: getTime('01:30') })]);

    expect(day.rows).toMatchObject([{ minutes: 90, startsEarlier: true, endsLater: false }]);
  });

  test('leaves out an entry that ends at the opening midnight', () => {
    const entry = buildDiaryEntry({ start: getTime('22:00', '2027-02-28'), end: getTime('00:00') });

    expect(buildDay([entry]).rows).toEqual([]);
  });

  test('counts an open entry up to now', () => {
    const day = buildDay([buildDiaryEntry({ start: getTime('05:00') })], { now: getTime('06:10') });

    expect(day.rows).toMatchObject([{ minutes: 70, isOpen: true }]);
  });

  test('lists an entry that started after the last clock tick', () => {
    const entry = buildDiaryEntry({ start: getTime('06:00:40') });

    expect(buildDay([entry], { now: getTime('06:00') }).rows).toMatchObject([{ minutes: 0 }]);
  });

  test('treats time before the first entry as unknown and later gaps as unrecorded', () => {
    const day = buildDay([buildDiaryEntry({ start: getTime('05:00'), end: getTime('06:00') })]);

    expect(day.totals).toMatchObject({ unknown: 300, work: 60, unrecorded: 1080, rest: 0 });
  });

  test('has totals that add up to the day when entries start mid-minute', () => {
    const { totals } = buildDay([
      buildDiaryEntry({ activity: 'rest', start: getTime('20:00', '2027-02-28') }),
      buildDiaryEntry({ activity: 'work', start: getTime('05:00:50') }),
      buildDiaryEntry({ activity: 'drive', start: getTime('05:20:10') }),
      buildDiaryEntry({ activity: 'rest', start: getTime('09:00:05') }),
    ]);

    expect(totals.workAndDrive + totals.rest).toBe(24 * 60);
  });

  test.each([
    [SHORT_DAY, 23],
    [LONG_DAY, 25],
  ])('counts %s as %i hours', (dayKey, hourCount) => {
    expect(buildRestingDay(dayKey).totals.rest).toBe(hourCount * 60);
  });

  test('marks only the entries recorded after the day was confirmed', () => {
    const entries = [
      buildDiaryEntry({ start: getTime('05:00'), end: getTime('06:00') }),
      buildDiaryEntry({ start: getTime('07:00'), end: getTime('08:00'), recordedAt: LATER }),
    ];
    const confirmations = [buildDiaryConfirmation({ date: MONDAY, confirmedAt: getTime('18:00') })];

    const { rows } = buildDay(entries, { confirmations });

    expect(rows.map((row) => row.isAfterConfirmation)).toEqual([false, true]);
  });

  test.each([
    ['removed', { start: getTime('05:00'), isRemoved: true }],
    ['moved', { start: getTime('05:00', '2027-03-02'), end: getTime('06:00', '2027-03-02') }],
  ])('keeps the original of a %s entry on its day', (_, change) => {
    const original = buildDiaryEntry({ start: getTime('05:00'), end: getTime('06:00') });
    const correction = buildDiaryEntry({ ...change, correctsId: original.id, recordedAt: LATER });

    const day = buildDay([original, correction]);

    expect(day).toMatchObject({ rows: [], formerRows: [{ originals: [{ id: original.id }] }] });
  });
});

describe('buildTimelineGeometry', () => {
  test.each([
    [MONDAY, [0, 1, 2, 3, 4]],
    [SHORT_DAY, [0, 1, 3, 4, 5]],
    [LONG_DAY, [0, 1, 2, 2, 3]],
  ])('starts %s with the clock hours %j', (dayKey, expectedHours) => {
    const { ticks } = buildTimelineGeometry(buildRestingDay(dayKey), BOX);

    expect(ticks.slice(0, 5).map((tick) => tick.hour)).toEqual(expectedHours);
  });

  test('fills the width with a 25-hour day', () => {
    const { bars } = buildTimelineGeometry(buildRestingDay(LONG_DAY), BOX);

    expect(bars).toMatchObject([{ x: 0, width: BOX.width }]);
  });

  test('projects open work from now until rest is due', () => {
    const entry = buildDiaryEntry({ activity: 'drive', start: getTime('03:00') });
    const day = buildDay([entry], { now: getTime('06:00') });

    const geometry = buildTimelineGeometry(day, { ...BOX, restDueAt: getTime('09:00') });

    expect(geometry).toMatchObject({ restDueX: 90, projectedBar: { x: 60, width: 30 } });
  });

  test('projects nothing during a rest', () => {
    const entry = buildDiaryEntry({ activity: 'rest', start: getTime('03:00') });
    const day = buildDay([entry], { now: getTime('06:00') });

    const geometry = buildTimelineGeometry(day, { ...BOX, restDueAt: getTime('09:00') });

    expect(geometry).toMatchObject({ restDueX: null, projectedBar: null });
  });
});
