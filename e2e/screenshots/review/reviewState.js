const path = require('node:path');
const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');
const { ROOT_DIRECTORY } = require('../../../dev/scripts/paths');
const { listLayoutFaults } = require('./layoutFaults');
const { lengthenNames, restoreNames } = require('./longNames');

const REVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data/review');
const SERIOUS_IMPACTS = ['serious', 'critical'];
const LAYOUT_SETTLE_MS = 200;
// A sheet slides to its new position after a resize.
const SHEET_SETTLE_MS = 700;
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };

// scrollFraction spreads the pictures over the length of a screen that scrolls.
const VARIANTS = [
  { viewport: REGULAR_VIEWPORT, colorScheme: 'light', isAxeChecked: true },
  { viewport: SMALL_VIEWPORT, colorScheme: 'light', hasLongNames: true },
  { viewport: SMALL_VIEWPORT, colorScheme: 'dark', isAxeChecked: true, scrollFraction: 0.5 },
  { viewport: REGULAR_VIEWPORT, colorScheme: 'dark', hasLongNames: true, scrollFraction: 1 },
];

async function setAppearance(page, { viewport, colorScheme }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  const hasSheet = (await page.getByRole('dialog').count()) > 0;
  await page.waitForTimeout(hasSheet ? SHEET_SETTLE_MS : LAYOUT_SETTLE_MS);
}

/** Scrolls every visible list and page, and returns a handle of their previous offsets. */
async function scrollContent(page, fraction) {
  const previousOffsets = await page.evaluateHandle((scrollFraction) => {
    const { document, getComputedStyle } = globalThis;
    return [...document.querySelectorAll('div')]
      .filter((element) => element.scrollHeight > element.clientHeight)
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => {
        const { scrollTop, scrollHeight, clientHeight } = element;
        element.scrollTop = scrollFraction * (scrollHeight - clientHeight);
        return { element, scrollTop };
      });
  }, fraction);
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  return previousOffsets;
}

function restoreScrollOffsets(previousOffsets) {
  return previousOffsets.evaluate((offsets) =>
    offsets.forEach(({ element, scrollTop }) => Object.assign(element, { scrollTop })),
  );
}

async function listAccessibilityFaults(page) {
  // Legacy mode runs axe in the page itself, instead of opening a second page for every check.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0].failureSummary} ${nodes[0].html}`);
}

async function reviewVariant(page, variant, { name, demoNames }) {
  const fileName = `${name}.${variant.viewport.width}-${variant.colorScheme}.png`;
  await setAppearance(page, variant);
  const faults = variant.isAxeChecked ? await listAccessibilityFaults(page) : [];
  const offsets = variant.scrollFraction && (await scrollContent(page, variant.scrollFraction));
  if (variant.hasLongNames) await lengthenNames(page, demoNames);

  await page.screenshot({ path: path.join(REVIEW_DIRECTORY, fileName) });
  faults.push(...(await listLayoutFaults(page)));

  if (variant.hasLongNames) await restoreNames(page);
  if (offsets) await restoreScrollOffsets(offsets);
  return faults.map((fault) => `${fileName}: ${fault}`);
}

/** Saves what is on screen in every variant, and fails the test on axe and layout findings. */
async function reviewState(page, { name, demoNames }) {
  const faults = [];
  for (const variant of VARIANTS) {
    faults.push(...(await reviewVariant(page, variant, { name, demoNames })));
  }
  await setAppearance(page, VARIANTS[0]);
  expect.soft(faults).toEqual([]);
}

module.exports = { REVIEW_DIRECTORY, reviewState };
