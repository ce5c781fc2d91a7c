const { pathToFileURL } = require('node:url');
const { extractSharedExport, openAuditReadiness } = require('../support/evidenceSteps');
const { captureState, captureDocument, test } = require('./capture');

const KPI_SCREENS = [
  ['pre-trips', /Shifts with a signed/, 'Signed'],
  ['repairs', /Time to repair/, /^(Major|Minor) ·/],
  ['fatigue', /Possible fatigue breaches/, /over the|short of/],
  ['diaries', /Diary days confirmed/, /^(Unconfirmed|Confirmed)$/],
];

test('the KPIs and their records', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await openAuditReadiness(phone);
  await captureState(phone, 'manager-readiness', 'This period so far');
  await phone.getText(/claims no accreditation/).scrollIntoViewIfNeeded();
  await captureState(phone, 'manager-readiness-kpis', /claims no accreditation/);
  for (const [name, cardName, expectedText] of KPI_SCREENS) {
    await phone.tap(cardName);
    await captureState(phone, `manager-readiness-${name}`, expectedText);
    await phone.tap('Back');
  }
  await phone.tap(/Services done on time/);
  await captureState(phone, 'manager-readiness-services', /^Due /);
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
  await captureState(phone, 'manager-evidence-ready', /Kept until/);

  await extractSharedExport(phone, testInfo.outputPath('evidence'));
  await page.goto(pathToFileURL(testInfo.outputPath('evidence/index.html')).href);
  await captureDocument(page, 'evidence-index');
});
