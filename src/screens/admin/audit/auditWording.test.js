import { describeAuditEntry } from './auditWording';

test.each([
  ['pay_rate.created', null, 'Haulbook created the pay rate'],
  ['run_sheet.stop_moved', 'Mia', 'Haulbook moved the stop of the run sheet (Mia)'],
  ['user.deactivated', null, 'Haulbook deactivated the user'],
])('builds a sentence from the name of %s with label %s', (action, subjectLabel, expected) => {
  expect(describeAuditEntry({ actor: null, action, subjectLabel })).toBe(expected);
});
