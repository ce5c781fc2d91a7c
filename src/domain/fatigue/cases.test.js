import cases from '../../../testdata/fatigue-cases.json';
import { toIsoString } from '../../utils/time';
import { evaluateFatigue } from '.';

function normalizeBreaches(breaches) {
  const getSortKey = (breach) => `${breach.rule} ${breach.kind} ${breach.periodStart}`;
  return breaches
    .map((breach) => ({ ...breach, periodStart: toIsoString(breach.periodStart) }))
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

function normalizeField(name, value) {
  if (name === 'breaches') return normalizeBreaches(value);
  if (name === 'limitingRules') return [...value].sort();
  if (name === 'earliestWorkStart') return toIsoString(value);
  return value;
}

function pickFields(result, names) {
  return Object.fromEntries(names.map((name) => [name, normalizeField(name, result[name])]));
}

test.each(cases)('matches case $id', ({ entries, now, timeZone, expected }) => {
  const fieldNames = Object.keys(expected);

  const result = evaluateFatigue({ entries, now, timeZone });

  expect(pickFields(result, fieldNames)).toEqual(pickFields(expected, fieldNames));
});
