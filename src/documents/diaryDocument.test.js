import { buildUser, NOW } from '../../dev/testing/builders';
import { buildDiary, buildDiaryEntry } from '../../dev/testing/diaryBuilders';
import { DIARY_LEGAL_NOTICE } from '../utils/diaryLabels';
import { HOUR_MS } from '../utils/time';
import { buildDiaryDocument } from './diaryDocument';

const MARKUP = '<img src=x>';

function buildDocument(diary, overrides) {
  const range = { fromDayKey: '2027-03-01', toDayKey: '2027-03-01' };
  return buildDiaryDocument({ diary, now: NOW, operatorName: 'Freight', ...range, ...overrides });
}

function buildCorrectedEntries({ reason, ...originalFields }) {
  const start = NOW - 3 * HOUR_MS;
  const original = buildDiaryEntry({ start, end: NOW - 2 * HOUR_MS, ...originalFields });
  const correction = { start, end: NOW - HOUR_MS, correctsId: original.id, recordedAt: NOW };
  return [original, buildDiaryEntry({ ...originalFields, ...correction, reason })];
}

test('escapes every text that a user typed', () => {
  const diary = buildDiary({
    user: buildUser({ name: MARKUP, licenceNo: MARKUP }),
    entries: buildCorrectedEntries({ note: MARKUP, reason: MARKUP, rego: MARKUP }),
  });

  const { html } = buildDocument(diary, { operatorName: MARKUP, fromDayKey: '2027-02-28' });

  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
});

test('prints the original of a corrected entry with the reason', () => {
  const diary = buildDiary({ entries: buildCorrectedEntries({ reason: 'Forgot to tap Rest' }) });

  expect(buildDocument(diary).html).toMatch(/Work 3:00 am – 4:00 am.*Forgot to tap Rest/s);
});

test('prints the legal notice on the summary and on each daily sheet', () => {
  const { html } = buildDocument(buildDiary(), { fromDayKey: '2027-02-27' });

  expect(html.split(DIARY_LEGAL_NOTICE).length - 1).toBe(4);
});

test('says that a daylight saving day lasts 23 hours', () => {
  const range = { fromDayKey: '2026-10-04', toDayKey: '2026-10-04' };

  expect(buildDocument(buildDiary(), range).html).toContain('this day lasts 23 h');
});

test('names the file for the driver and the range', () => {
  const { fileName } = buildDocument(buildDiary(), { fromDayKey: '2027-02-02' });

  expect(fileName).toBe('Work-diary-Mia-Nguyen-2027-02-02-2027-03-01.pdf');
});
