import { exportRangeSchema } from './evidenceExport';

test.each([
  ['2027-03-01', true],
  ['2026-03-01', true],
  ['2026-02-28', false],
  ['2027-03-02', false],
])('a range from %s to 1 March 2027 is valid: %s', (from, expected) => {
  expect(exportRangeSchema.safeParse({ from, to: '2027-03-01' }).success).toBe(expected);
});
