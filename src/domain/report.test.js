import { NOW, TIME_ZONE } from '../../dev/testing/builders';
import { buildReportPayload, buildReportSchema, mergeLocalReports } from './report';
import { validateDraft } from './validation';

function validateReport(overrides) {
  const values = {
    type: 'damage',
    description: 'Clipped the gate post',
    noticeNo: '',
    amount: '',
    vehicle: { id: 'truck' },
    dayKey: '2027-03-01',
    timeOfDay: '06:00',
    location: '',
    position: null,
    photos: [],
    ...overrides,
  };
  const schema = buildReportSchema({ type: values.type, now: NOW, timeZone: TIME_ZONE });
  return validateDraft(schema, values);
}

function listMergedIds({ id, status }) {
  const payload = { id, occurredAt: '2027-02-01T00:00:00Z' };
  return mergeLocalReports({
    serverReports: [{ id: 'listed', occurredAt: '2027-03-01T00:00:00Z' }],
    hasNextPage: true,
    outboxItems: [{ id, table: 'reports', status, payload }],
  }).map((report) => report.id);
}

test.each([
  ['description', { description: ' ' }],
  ['timeOfDay', { timeOfDay: '06:01' }],
  ['amount', { type: 'infringement', amount: 'lots' }],
  ['vehicle', { vehicle: null }],
])('refuses an invalid %s', (field, overrides) => {
  expect(Object.keys(validateReport(overrides).errors)).toEqual([field]);
});

test('drops a typed notice when the type is not infringement', () => {
  const { data } = validateReport({ noticeNo: '7204418836', amount: 'lots' });

  expect(data).toMatchObject({ noticeNo: null, amount: null });
});

test('dates a report in the second occurrence of a repeated hour', () => {
  const { data } = validateReport({
    dayKey: '2026-04-05',
    timeOfDay: '02:30',
    isSecondOccurrence: true,
  });

  const { occurredAt } = buildReportPayload(data, TIME_ZONE);

  expect(Date.parse(occurredAt)).toBe(Date.parse('2026-04-05T02:30:00+10:00'));
});

test('lists a report once when the server has it too', () => {
  expect(listMergedIds({ id: 'listed', status: 'sent' })).toEqual(['listed']);
});

test('lists an unsent report that is older than the loaded pages', () => {
  expect(listMergedIds({ id: 'local', status: 'queued' })).toEqual(['listed', 'local']);
});
