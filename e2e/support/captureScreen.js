const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');

const FRAME_INTERVAL_MS = 200;
// A looping animation never settles, so the last frame is used.
const MAX_FRAME_COUNT = 8;
const FAILING_IMPACTS = ['serious', 'critical'];
// These rules concern a browser's Tab key. On a phone, aria-hidden alone makes the screen behind a
// sheet unreachable.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

/** Reanimated and Skia animate outside the Web Animations API, so consecutive frames are compared. */
async function takeSettledScreenshot(page) {
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
    );
}

/** A violation fails the test at its end, so that the scenario still captures its other screens. */
async function captureScreen(page, filePath) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await takeSettledScreenshot(page));
  const violations = await findAccessibilityViolations(page);
  expect.soft(violations, `Accessibility violations in ${path.basename(filePath)}`).toEqual([]);
}

module.exports = { captureScreen };
