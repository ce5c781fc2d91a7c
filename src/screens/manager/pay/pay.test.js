import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../../dev/testing/builders';
import {
  buildPayFigures,
  buildPayLine,
  buildPayLineDetail,
  buildPayroll,
} from '../../../../dev/testing/payBuilders';
import { fill, press, renderApp } from '../../../../dev/testing/renderApp';
import { addDaysToKey } from '../../../utils/time';

const APPROVALS = 'POST /payroll/approvals';
const answerNoContent = () => undefined;

async function renderPay(lines, { role = 'manager', hasRates = true } = {}) {
  const app = await renderApp({
    user: buildUser({ role }),
    routes: {
      'GET /payroll': buildPayroll(lines, { hasRates }),
      'GET /payroll/drivers/{id}': () => buildPayLineDetail(lines[0]),
      [APPROVALS]: answerNoContent,
      'POST /payroll/flags': answerNoContent,
      'POST /payroll/distances': answerNoContent,
    },
  });
  await press(/^More/, 'tab');
  await press(/Pay reconciliation/);
  return app;
}

test('says why a line is flagged', async () => {
  await renderPay([buildPayLine()]);

  expect(await screen.findByText('1 h over the roster')).toBeOnTheScreen();
});

test('approves only the unflagged lines that are complete, as they were shown', async () => {
  const draft = buildPayLine({ status: 'draft' });
  const open = buildPayLine({ status: 'draft', blockers: ['pay_entry_open'] });
  const { api } = await renderPay([buildPayLine(), draft, open]);

  await press('Approve 1 unflagged');
  await press('Approve pay');

  expect(api.listRequests(APPROVALS)[0].body.lines).toEqual([
    { driverId: draft.driver.id, fingerprint: draft.fingerprint },
  ]);
});

test('reloads the figures when they changed before the approval', async () => {
  const { api } = await renderPay([buildPayLine()]);
  await press('Approve');
  api.refuse(APPROVALS, 409, 'pay_line_changed');
  api.on('GET /payroll', buildPayroll([buildPayLine({ diaryHours: 11 })]));

  await press('Approve pay');
  await screen.findByText(/^The figures changed/);
  await press('OK');

  expect(await screen.findByText('2 h over the roster')).toBeOnTheScreen();
});

test('states the difference before a re-approval', async () => {
  const figures = buildPayFigures();
  const revised = { ...figures, earnings: { ...figures.earnings, amount: '600.00' } };
  await renderPay([buildPayLine({ status: 'review', revised, difference: '60.00' })]);

  await press('Re-approve');

  expect(await screen.findByText('Approve $600.00 for Tom Walker?')).toBeOnTheScreen();
  expect(screen.getByText(/changes the pay by \+\$60\.00/)).toBeOnTheScreen();
});

test('pages back by the length of the period', async () => {
  const { api } = await renderPay([]);

  await press('Previous period');

  const requests = api.listRequests('GET /payroll');
  expect(requests.at(-1).params.from).toBe(addDaysToKey(requests[0].params.from, -7));
});

test('exports the period on screen', async () => {
  const { api, device } = await renderPay([buildPayLine()]);
  const { from, to } = api.listRequests('GET /payroll')[0].params;

  await press('Export');

  const [{ url }] = device.fileSharing.shareDownload.mock.lastCall;
  expect(url).toContain(`/payroll/export?from=${from}&to=${to}`);
});

test('leads an admin with no rate to the rate form', async () => {
  await renderPay([], { role: 'admin', hasRates: false });

  await press('Add rate');

  expect(await screen.findByText('New pay rate')).toBeOnTheScreen();
});

test('tells a manager with no rate to ask an admin', async () => {
  await renderPay([], { hasRates: false });

  expect(await screen.findByText(/Ask an admin to add one/)).toBeOnTheScreen();
});

test('shows the working of each day', async () => {
  await renderPay([buildPayLine()]);

  await press(/Tom Walker/);

  expect(await screen.findByText('Overtime 2 h × $40.00 × 1.5')).toBeOnTheScreen();
});

test('flags a line with a note', async () => {
  const { api } = await renderPay([buildPayLine({ status: 'draft' })]);
  await press(/Tom Walker/);

  await press('Flag');
  await fill('Note', 'Ask about tolls');
  await press('Save flag');

  expect(api.listRequests('POST /payroll/flags')[0].body.note).toBe('Ask about tolls');
});

test('lets a manager enter an unknown distance', async () => {
  const line = buildPayLine({ actualKm: null, earnings: null, blockers: ['pay_distance_unknown'] });
  const { api } = await renderPay([line]);
  await press('See why');

  await press('Enter distance for Tue 23 Feb');
  await fill('Distance', '1,020');
  await fill('Reason', 'From GPS');
  await press('Save distance');

  expect(api.listRequests('POST /payroll/distances')[0].body).toMatchObject({
    date: '2027-02-23',
    actualKm: 1020,
  });
});
