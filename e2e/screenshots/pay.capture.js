const { closeSheet, openAdmin } = require('../support/officeSteps');
const { captureScreen, captureState, test } = require('./capture');

/** Turns a line's first day into one that was approved with an hour less of overtime. */
function buildReviewLine(line) {
  const subtractHour = (figures) => ({
    ...figures,
    diaryHours: figures.diaryHours - 1,
    earnings: { ...figures.earnings, amount: (figures.earnings.amount - 60).toFixed(2) },
  });
  const [{ figures }, ...otherDays] = line.days;
  return {
    ...subtractHour(line),
    status: 'review',
    revised: line,
    difference: '60.00',
    days: [{ figures: subtractHour(figures), isApproved: true, revised: figures }, ...otherDays],
  };
}

test('pay reconciliation', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.openTab('More');
  await captureScreen(phone, 'manager-pay', /^Total for/, () => phone.tap(/Pay reconciliation/));
  await phone.tap(/unflagged$/);
  await captureState(phone, 'pay-approve', 'Approve pay');
  await phone.tap('Cancel');

  await captureScreen(phone, 'manager-pay-line', 'Day by day', () => phone.tap(/Ben Tuala/));
  await phone.tap(/^Edit distance/);
  await captureState(phone, 'pay-distance', 'Distance driven');
  await closeSheet(phone);
  await phone.tap('Flag');
  await captureState(phone, 'pay-flag', 'Flag this pay');
  await closeSheet(phone);
  await phone.tap('Back');

  await phone.tap('Previous period');
  await captureState(phone, 'pay-approved', /^Approved$/);
  await phone.page.route('**/payroll/drivers/*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: buildReviewLine(await response.json()) });
  });
  await phone.tap(/Ben Tuala/);
  await captureState(phone, 'pay-line-review', 'Re-approve');
  await phone.tap('Back');

  await phone.tap('Next period');
  await phone.tap('Next period');
  await captureState(phone, 'pay-this-week', /^Total for/);
  await phone.tap('Custom');
  await captureState(phone, 'pay-custom-period', 'Custom period');
});

test('pay rates', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('admin');
  await openAdmin(phone);
  await captureScreen(phone, 'admin-pay-rates', 'Current', () => phone.tap(/Pay rates/));
  await phone.tap(/\$44\.50/);
  await captureScreen(phone, 'admin-pay-rate-form', 'Edit pay rate');
});
