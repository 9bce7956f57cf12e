import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { expectYogaLayout } from './yoga/expectYogaLayout';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const MAX_VIEWPORT_HEIGHT = 1400;
const MAX_CAPTURE_COUNT = 10;

/** Only `screenshots.config.ts` sets the directory. */
export function getScreenshotDirectory(): string | undefined {
  return test.info().config.metadata.screenshotDirectory;
}

async function writeStableImage(page: Page, filePath: string) {
  // `Animated` runs in JavaScript, which Playwright cannot fast-forward: repeat until two captures match.
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_CAPTURE_COUNT; attempt++) {
    const image = await page.screenshot({
      path: filePath,
      animations: 'disabled',
    });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

/** Returns how many pixels of content the tallest scroll view hides. */
function measureHiddenHeight(page: Page) {
  return page.evaluate(() => {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    return Math.max(
      0,
      ...[...root.querySelectorAll('div:not([aria-hidden=true] *)')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    );
  });
}

async function expectNoSevereViolation(page: Page, name: string) {
  // The app has no frames, so the default mode's extra page adds nothing.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  expect
    .soft(
      violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
        ),
      `axe violations in ${name}`,
    )
    .toEqual([]);
}

/**
 * Under `npm run screenshots`, checks the page with axe and Yoga, and writes `<name>-390.png`, and `<name>-320.png`,
 * which is as tall as the scrolling content. Does nothing in other runs.
 */
export async function saveScreenshot(page: Page, name: string) {
  const directory = getScreenshotDirectory();
  if (!directory) {
    return;
  }
  const originalViewport = page.viewportSize();
  await page.setViewportSize(REGULAR_VIEWPORT);
  await writeStableImage(page, path.join(directory, `${name}-390.png`));
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.setViewportSize({
    ...SMALL_VIEWPORT,
    height: Math.min(
      SMALL_VIEWPORT.height + (await measureHiddenHeight(page)),
      MAX_VIEWPORT_HEIGHT,
    ),
  });
  await writeStableImage(page, path.join(directory, `${name}-320.png`));
  await expectNoSevereViolation(page, name);
  await expectYogaLayout(page, name);
  await page.setViewportSize(originalViewport);
}
