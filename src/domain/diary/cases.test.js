import { buildDiaryEntry } from '../../../dev/testing/diaryBuilders';
import caseFile from '../../../testdata/diary-cases.json';
import { toIsoString } from '../../utils/time';
import { findConflict } from './conflicts';
import { getEffectiveEntries } from './entries';

const now = Date.parse(caseFile.now);

function buildCase({ changes, correction }) {
  return {
    entries: changes.map(buildDiaryEntry),
    newEntries: correction.map((entry) => buildDiaryEntry({ ...entry, recordedAt: now })),
  };
}

test.each(caseFile.cases.filter((each) => each.expected))('$name', (testCase) => {
  const { entries, newEntries } = buildCase(testCase);

  const effectiveEntries = getEffectiveEntries([...entries, ...newEntries]);

  expect(findConflict({ entries, newEntries, now })).toBeNull();
  expect(effectiveEntries.map(({ id, start, end }) => [id, start, end])).toEqual(
    testCase.expected.map(([id, start, end]) => [id, toIsoString(start), end && toIsoString(end)]),
  );
});

test.each(caseFile.cases.filter((each) => each.conflict))('$name', (testCase) => {
  const conflict = findConflict({ ...buildCase(testCase), now });

  expect({ type: conflict.type, entryId: conflict.entry?.id }).toEqual(testCase.conflict);
});
