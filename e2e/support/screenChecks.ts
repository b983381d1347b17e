/* eslint-env browser */
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function listAccessibilityViolations(page: Page) {
  // AxeBuilder would otherwise send and compile its 1 MB source for every screen of a page.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? '/* already loaded */' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    .disableRules('scrollable-region-focusable')
    .exclude('iframe')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/** Lists the texts that cross the left or right edge of the screen, outside a horizontal scroll view. */
export function listOverflowingTexts(page: Page) {
  return page.evaluate(() => {
    const scrollsHorizontally = element =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsHorizontally(element.parentElement));

    return [...document.querySelectorAll('[dir="auto"]')]
      .filter(element => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1) && !scrollsHorizontally(element);
      })
      .map(element => element.textContent);
  });
}
