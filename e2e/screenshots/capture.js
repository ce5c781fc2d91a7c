const path = require('node:path');
const { ROOT_DIRECTORY } = require('../../dev/scripts/paths');
const { expect, test: baseTest } = require('../support/fixtures');
const { listDemoNames } = require('./review/longNames');
const { visitRequestStates } = require('./review/requestStates');
const { REVIEW_DIRECTORY, reviewState } = require('./review/reviewState');

const DEMO_FLEET_TIME = '2027-03-01T11:20:00+11:00';
const DEMO_PASSWORD = 'haulbook-demo';
const ANIMATION_SETTLE_MS = 600;
const DOCS_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/screenshots');

// The "screenshots" project saves one picture per screen. The "review" project checks every state.
const isReview = () => baseTest.info().project.name === 'review';

let demoNames = [];

const test = baseTest.extend({
  demoFleetTime: [DEMO_FLEET_TIME, { scope: 'worker' }],

  /** openDemoPhone('mia') opens the app as mia@example.com; with no name, at sign-in. */
  async openDemoPhone({ openPhone, server }, use) {
    if (isReview()) demoNames = await listDemoNames(await server.connectAs(getDemoLogin('admin')));
    await use((name) => openPhone(name && getDemoLogin(name), { scale: isReview() ? 1 : 1.5 }));
  },
});

function getDemoLogin(name) {
  return { email: `${name}@example.com`, password: DEMO_PASSWORD };
}

async function waitForText(phone, expectedText) {
  await expect(phone.getText(expectedText)).toBeVisible();
  await phone.page.waitForTimeout(ANIMATION_SETTLE_MS);
}

/** Reviews a secondary state of a screen, such as a sheet, once expectedText shows. */
async function captureState(phone, name, expectedText) {
  await waitForText(phone, expectedText);
  if (isReview()) await reviewState(phone.page, { name, demoNames });
}

/**
 * Captures a screen's main state, which is its one picture in docs/screenshots.
 *
 * @param {() => Promise<void>} [openScreen] Navigates to a screen that fetches data. The review
 *   then also covers its loading, error and offline states.
 */
async function captureScreen(phone, name, expectedText, openScreen) {
  if (openScreen && isReview()) {
    await visitRequestStates(phone, {
      openScreen,
      waitUntilLoaded: () => waitForText(phone, expectedText),
      async onState(stateName) {
        await phone.page.waitForTimeout(ANIMATION_SETTLE_MS);
        await reviewState(phone.page, { name: `${name}-${stateName}`, demoNames });
      },
    });
  } else {
    await openScreen?.();
  }
  await captureState(phone, name, expectedText);
  if (!isReview()) await phone.page.screenshot({ path: path.join(DOCS_DIRECTORY, `${name}.png`) });
}

/** Saves a shared document at A4 size as <name>.png. */
async function captureDocument(documentPage, name) {
  const directory = isReview() ? REVIEW_DIRECTORY : DOCS_DIRECTORY;
  await documentPage.setViewportSize({ width: 794, height: 1123 });
  await documentPage.emulateMedia({ media: 'print' });
  await documentPage.addStyleTag({ content: 'body { margin: 36pt !important; }' });
  await documentPage.screenshot({ path: path.join(directory, `${name}.png`), scale: 'css' });
}

module.exports = { captureDocument, captureScreen, captureState, expect, getDemoLogin, test };
