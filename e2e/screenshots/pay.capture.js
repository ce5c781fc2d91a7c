const { captureScreen, captureState, test } = require('./capture');

async function openPay(openDemoPhone, name) {
  const phone = await openDemoPhone(name);
  await phone.openTab('More');
  await phone.tap(/Pay reconciliation/);
  return phone;
}

// On a small phone, the sheet covers the centre of its backdrop.
function closeSheet(phone) {
  return phone.getControl('Close').click({ position: { x: 10, y: 10 } });
}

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
  const phone = await openPay(openDemoPhone, 'manager');
  await captureState(phone, 'pay', /^Total for/);
  await phone.tap(/unflagged$/);
  await captureState(phone, 'pay-approve', 'Approve pay');
  await phone.tap('Cancel');

  await captureScreen(phone, 'pay-line', 'Day by day', () => phone.tap(/Ben Tuala/));
  await phone.tap(/^Correct distance/);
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
  await phone.openTab('More');
  await phone.tap(/^\W*Admin/);
  await phone.tap(/Pay rates/);
  await captureState(phone, 'pay-rates', 'Current');
  await phone.tap(/\$44\.50/);
  await captureState(phone, 'pay-rate-form', 'Edit pay rate');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.page.route('**/payroll?*', (route) =>
    route.fulfill({ json: { lines: [], totalAmount: '0.00', hasRates: false } }),
  );
  await phone.tap(/Pay reconciliation/);
  await captureState(phone, 'pay-no-rate', 'No pay rate yet.');
});
