import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { getVisibleText } from './controls';
import { ROOT_DIRECTORY } from './settings';

// A virtualised list can grow without end.
const MAX_HEIGHT = 3_200;

/** Saves screenshots/<project>/<name>.png with all scrollable content, then checks it with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize();
  if (!viewport) {
    throw new Error('captureScreen needs a page with a fixed viewport');
  }

  await page.evaluate(() => document.fonts.ready);
  const height = Math.min(viewport.height + (await measureScrollOverflow(page)), MAX_HEIGHT);
  await resizeViewport(page, { width: viewport.width, height });
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', test.info().project.name, `${name}.png`),
    animations: 'disabled',
  });
  await resizeViewport(page, viewport);

  expect.soft(await findSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
}

export async function captureWhenVisible(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, name);
}

/** Returns how many pixels the longest scroll view in the foreground hides. */
function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const foreground = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document;
    const overflows = [...foreground.querySelectorAll('div')]
      .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function resizeViewport(page: Page, size: { width: number; height: number }): Promise<void> {
  await page.setViewportSize(size);
  // One frame reports the new layout, and the next paints what React renders from it.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the second page that axe opens to merge cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A sheet below another sheet is out of reach, and react-native-web drops its role.
    .exclude('[aria-modal="true"]:not([role])')
    .options({ resultTypes: ['violations'], iframes: false })
    // This rule visits every node, and its impact is only moderate.
    .disableRules('region')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
