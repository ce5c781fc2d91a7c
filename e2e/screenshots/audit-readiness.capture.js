const { pathToFileURL } = require('node:url');
const { extractSharedExport, openAuditReadiness } = require('../support/evidenceSteps');
const { captureDocument, captureScreen, captureState, expect, test } = require('./capture');

const KPI_SCREENS = [
  ['repairs', /Time to repair/, /^(Major|Minor) ·/],
  ['fatigue', /Possible fatigue breaches/, /over the|short of/],
  ['services', /Services done on time/, /^Due /],
  ['diaries', /Diary days confirmed/, /^(Unconfirmed|Confirmed)$/],
];

test('the KPIs and their records', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.openTab('More');
  await captureScreen(phone, 'manager-readiness', 'This period so far', () =>
    phone.tap(/Audit readiness/),
  );
  await captureScreen(phone, 'manager-kpi', /^Signed$/, () => phone.tap(/Shifts with a signed/));
  await phone.tap('Back');
  for (const [name, cardName, expectedText] of KPI_SCREENS) {
    await phone.tap(cardName);
    await captureState(phone, `manager-kpi-${name}`, expectedText);
    await phone.tap('Back');
  }
});

test('an evidence export', async ({ openDemoPhone, server, page }, testInfo) => {
  const phone = await openDemoPhone('manager');
  await openAuditReadiness(phone);
  await phone.tap('Export evidence');
  await captureState(phone, 'manager-evidence-empty', 'One ZIP for your auditor');
  await phone.tap('New export');
  await captureState(phone, 'manager-evidence-new', 'First day');
  await phone.tap('Build export');
  await captureState(phone, 'manager-evidence-queued', /Waiting to start/);
  await server.runScans();
  await expect(phone.getText(/Kept until/)).toBeVisible();
  await phone.restart();
  await openAuditReadiness(phone);
  await captureScreen(phone, 'manager-evidence-exports', /Kept until/, () =>
    phone.tap('Export evidence'),
  );

  await extractSharedExport(phone, testInfo.outputPath('evidence'));
  await page.goto(pathToFileURL(testInfo.outputPath('evidence/index.html')).href);
  await captureDocument(page, 'evidence-index');
});
