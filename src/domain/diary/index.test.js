import { TIME_ZONE } from '../../../dev/testing/builders';
import {
  buildDiary,
  buildDiaryConfirmation,
  buildDiaryEntry,
} from '../../../dev/testing/diaryBuilders';
import { getInstant, getWallClock, MINUTE_MS, SECOND_MS, toIsoString } from '../../utils/time';
import { getChangeStartMs } from './activityChange';
import { findConflict } from './conflicts';
import { planRemoval } from './corrections';
import { getCorrectionValues, getMissedEntryValues, planEntryForm } from './entryForm';
import { applyItemsToDiary, getDayConfirmation, getEffectiveEntries, listOriginals } from '.';

const DAY_KEY = '2027-03-01';
const getTime = (timeOfDay) => getInstant(DAY_KEY, timeOfDay, TIME_ZONE);
const NOW = getTime('18:00');
const ENTRIES = [
  buildDiaryEntry({ activity: 'work', start: getTime('08:00') + 23 * SECOND_MS }),
  buildDiaryEntry({ activity: 'drive', start: getTime('09:00') + 41 * SECOND_MS }),
  buildDiaryEntry({ activity: 'rest', start: getTime('12:00') }),
];
const DIARY = buildDiary({ entries: ENTRIES });
const [WORK, DRIVE, REST] = getEffectiveEntries(ENTRIES);

function buildCorrectionItem(entries, { status = 'queued', recordedAt = NOW } = {}) {
  const payload = { entries, reason: 'Forgot to tap', recordedAt: toIsoString(recordedAt) };
  return { table: 'diary_corrections', status, payload };
}

function planForm(entry, changes) {
  const initialValues = entry
    ? getCorrectionValues(entry, { now: NOW, timeZone: TIME_ZONE })
    : getMissedEntryValues(DAY_KEY);
  const values = { ...initialValues, odometerKm: null, ...changes };
  return planEntryForm({ values, entry, entries: ENTRIES, timeZone: TIME_ZONE });
}

/** Returns the diary after newEntries as lines such as "work 08:00-09:00", or their conflict. */
function describeOutcome(newEntries) {
  const conflict = findConflict({ entries: ENTRIES, newEntries, now: NOW });
  if (conflict) return conflict;
  const formatInstant = (instant) => (instant ? getWallClock(instant, TIME_ZONE).timeOfDay : '');
  return getEffectiveEntries(
    applyItemsToDiary(DIARY, [buildCorrectionItem(newEntries)]).entries,
  ).map(({ activity, start, end }) => `${activity} ${formatInstant(start)}-${formatInstant(end)}`);
}

describe('corrections', () => {
  test.each([
    ['a later end', WORK, { endTime: '09:30' }],
    ['a later start', DRIVE, { startTime: '09:30' }],
  ])('%s moves the adjacent entry too', (_, entry, changes) => {
    expect(describeOutcome(planForm(entry, changes))).toEqual([
      'work 08:00-09:30',
      'drive 09:30-12:00',
      'rest 12:00-',
    ]);
  });

  test('an end past the whole next entry names that entry', () => {
    expect(describeOutcome(planForm(WORK, { endTime: '12:30' }))).toEqual({
      type: 'overlap',
      entry: DRIVE,
    });
  });

  test('unchanged times keep their seconds and correct no other entry', () => {
    expect(planForm(DRIVE, { activity: 'work' })).toMatchObject([
      { activity: 'work', start: DRIVE.start, end: DRIVE.end },
    ]);
  });

  test('ending the open entry starts the following activity', () => {
    const outcome = describeOutcome(planForm(REST, { isOngoing: false, endTime: '17:00' }));

    expect(outcome.slice(2)).toEqual(['rest 12:00-17:00', 'work 17:00-']);
  });

  test('removing the open entry reopens the one before it', () => {
    expect(describeOutcome(planRemoval([WORK, DRIVE, REST], REST))).toEqual([
      'work 08:00-09:00',
      'drive 09:00-',
    ]);
  });

  test('an original is listed with the end that it had', () => {
    const item = buildCorrectionItem(planForm(WORK, { endTime: '09:30' }));
    const { entries } = applyItemsToDiary(DIARY, [item]);

    const originals = listOriginals(entries, getEffectiveEntries(entries)[0]);

    expect(originals).toMatchObject([{ id: WORK.id, end: DRIVE.start }]);
  });
});

describe('missed entries', () => {
  const planMissed = (activity, startTime, endTime) =>
    describeOutcome(planForm(null, { activity, startTime, endTime }));

  test('a drive resumes after a missed rest', () => {
    expect(planMissed('rest', '10:00', '10:20').slice(1, 4)).toEqual([
      'drive 09:00-10:00',
      'rest 10:00-10:20',
      'drive 10:20-12:00',
    ]);
  });

  test('the open rest resumes after missed work', () => {
    expect(planMissed('work', '14:00', '15:00').slice(2)).toEqual([
      'rest 12:00-14:00',
      'work 14:00-15:00',
      'rest 15:00-',
    ]);
  });

  test('one that starts in the first minute of an entry takes its start', () => {
    expect(planMissed('rest', '09:00', '09:20').slice(0, 3)).toEqual([
      'work 08:00-09:00',
      'rest 09:00-09:20',
      'drive 09:20-12:00',
    ]);
  });

  test('one that crosses a boundary shortens the entries on both sides', () => {
    expect(planMissed('rest', '08:30', '09:30')).toEqual([
      'work 08:00-08:30',
      'rest 08:30-09:30',
      'drive 09:30-12:00',
      'rest 12:00-',
    ]);
  });

  test('one that covers a whole entry removes it', () => {
    expect(planMissed('work', '08:30', '13:00')).toEqual([
      'work 08:00-08:30',
      'work 08:30-13:00',
      'rest 13:00-',
    ]);
  });

  test('one that starts in unrecorded time shortens the first entry', () => {
    expect(planMissed('drive', '07:00', '08:30').slice(0, 2)).toEqual([
      'drive 07:00-08:30',
      'work 08:30-09:00',
    ]);
  });

  test('one that covers more entries than a correction holds is refused', () => {
    const entries = Array.from({ length: 50 }, (_, index) =>
      buildDiaryEntry({ start: getTime('08:00') + index * MINUTE_MS }),
    );
    const values = { ...getMissedEntryValues(DAY_KEY), startTime: '07:00', endTime: '10:00' };

    const newEntries = planEntryForm({ values, entries, timeZone: TIME_ZONE });

    expect(findConflict({ entries, newEntries, now: NOW })).toEqual({ type: 'size' });
  });

  test('one that repeats the recorded activity is an overlap', () => {
    expect(planMissed('drive', '10:00', '11:00')).toEqual({ type: 'overlap', entry: DRIVE });
  });
});

describe('the hour that daylight saving repeats', () => {
  const FIRST_OCCURRENCE = '2027-04-03T15:30:00.000Z';
  const SECOND_OCCURRENCE = '2027-04-03T16:30:00.000Z';

  function planStart(start, changes) {
    const entries = [buildDiaryEntry({ start })];
    const [entry] = getEffectiveEntries(entries);
    const now = Date.parse('2027-04-04T06:00:00+10:00');
    const values = { ...getCorrectionValues(entry, { now, timeZone: TIME_ZONE }), ...changes };
    return planEntryForm({ values, entry, entries, timeZone: TIME_ZONE })[0].start;
  }

  test('a start moves to the second occurrence of the same time', () => {
    expect(planStart(FIRST_OCCURRENCE, { isStartSecondOccurrence: true })).toBe(SECOND_OCCURRENCE);
  });

  test('a start in the second occurrence stays in it when its minute changes', () => {
    expect(planStart(SECOND_OCCURRENCE, { startTime: '02:40' })).toBe('2027-04-03T16:40:00.000Z');
  });
});

describe('pending items', () => {
  const planActivity = (activity) => planForm(DRIVE, { activity });

  test('a refused item is not applied', () => {
    const item = buildCorrectionItem(planActivity('work'), { status: 'failed' });

    expect(applyItemsToDiary(DIARY, [item])).toBe(DIARY);
  });

  test('a correction gives way to one that another phone made first', () => {
    const serverDiary = applyItemsToDiary(DIARY, [buildCorrectionItem(planActivity('work'))]);

    const diary = applyItemsToDiary(serverDiary, [buildCorrectionItem(planActivity('rest'))]);

    expect(diary).toBe(serverDiary);
  });

  test('a note that the server already holds is not repeated', () => {
    const item = { table: 'diary_annotations', payload: { entryId: WORK.id, note: 'Loading' } };

    expect(applyItemsToDiary(DIARY, [item, item]).entries[0].note).toBe('Loading');
  });
});

describe('day confirmation', () => {
  const confirmations = [buildDiaryConfirmation({ date: DAY_KEY, confirmedAt: getTime('13:00') })];
  const isChangedSince = (diary) =>
    getDayConfirmation({ ...diary, confirmations }, DAY_KEY, TIME_ZONE).isChangedSince;

  test('a later correction marks the day as changed', () => {
    const item = buildCorrectionItem(planForm(WORK, { endTime: '09:30' }));

    expect(isChangedSince(applyItemsToDiary(DIARY, [item]))).toBe(true);
  });

  test('work on the next day, which ends the overnight rest, does not', () => {
    const nextWork = buildDiaryEntry({ start: getInstant('2027-03-02', '06:00', TIME_ZONE) });

    expect(isChangedSince({ entries: [...ENTRIES, nextWork] })).toBe(false);
  });
});

test('a change follows the last entry when the clock has stepped back', () => {
  const lastStartMs = Date.parse(REST.start);

  expect(getChangeStartMs(ENTRIES, lastStartMs - 3 * SECOND_MS)).toBe(lastStartMs + 1);
});
