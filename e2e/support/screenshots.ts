import { expect, type Page } from '@playwright/test';
import { getVisibleText } from './app';
import { listAccessibilityViolations, listOverflowingTexts } from './screenChecks';

// The last variant is the default one, so that a test continues in it.
const VARIANTS = [
  { colorScheme: 'dark', width: 320 },
  { colorScheme: 'light', width: 390 },
] as const;

/** Checks the screen and saves it under `build/screenshots/`, once `expectedText` is visible. */
export async function saveScreenshot(page: Page, name: string, expectedText: string | RegExp) {
  await expect(getVisibleText(page, expectedText)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);

  for (const { colorScheme, width } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 844 });
    // A list measures its rows again after a resize, and a sheet fades in.
    await page.waitForTimeout(300);
    await page.screenshot({ path: `build/screenshots/${colorScheme}-${width}/${name}.png` });
    expect.soft(await listOverflowingTexts(page), `${name} at ${width} dp`).toEqual([]);
  }
  expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
}
