const { execFileSync } = require('node:child_process');
const { PYTHON_PATH } = require('../../dev/scripts/paths');

async function openAuditReadiness(phone) {
  await phone.openTab('More');
  await phone.tap(/Audit readiness/);
}

/** Shares the newest export and extracts it into outputDirectory. */
async function extractSharedExport(phone, outputDirectory) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
  execFileSync(PYTHON_PATH, ['-m', 'zipfile', '--extract', await download.path(), outputDirectory]);
}

module.exports = { extractSharedExport, openAuditReadiness };
