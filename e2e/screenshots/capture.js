const path = require('node:path');
const { ROOT_DIRECTORY } = require('../../dev/scripts/paths');
const { expect, test: baseTest } = require('../support/fixtures');

const DEMO_FLEET_TIME = '2027-03-01T11:20:00+11:00';
const DEMO_PASSWORD = 'haulbook-demo';
const ANIMATION_SETTLE_MS = 600;

// The variables select a variant for review; only the default is committed.
const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? path.join(ROOT_DIRECTORY, 'docs/screenshots');
const WIDTH = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const PHONE_OPTIONS = {
  width: WIDTH,
  height: WIDTH < 360 ? 640 : 844,
  colorScheme: process.env.SCREENSHOT_THEME ?? 'light',
  scale: 1.5,
};

const test = baseTest.extend({
  demoFleetTime: [DEMO_FLEET_TIME, { scope: 'worker' }],

  /** openDemoPhone('mia') opens the app as mia@example.com; with no name, at sign-in. */
  async openDemoPhone({ openPhone }, use) {
    await use((name) => openPhone(name && getDemoLogin(name), PHONE_OPTIONS));
  },
});

function getDemoLogin(name) {
  return { email: `${name}@example.com`, password: DEMO_PASSWORD };
}

/** Waits for expectedText, which shows that the screen has loaded, then saves <name>.png. */
async function capture(phone, name, expectedText) {
  await expect(phone.getText(expectedText)).toBeVisible();
  await phone.page.waitForTimeout(ANIMATION_SETTLE_MS);
  await phone.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

/** Saves a shared document at A4 size as <name>.png. */
async function captureDocument(documentPage, name) {
  await documentPage.setViewportSize({ width: 794, height: 1123 });
  await documentPage.emulateMedia({ media: 'print' });
  await documentPage.addStyleTag({ content: 'body { margin: 36pt !important; }' });
  await documentPage.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), scale: 'css' });
}

module.exports = { capture, captureDocument, expect, getDemoLogin, test };
