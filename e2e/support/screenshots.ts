import { expect, type Page } from '@playwright/test';
import { getVisibleText } from './app';

/** Saves `docs/screenshots/{name}.png` once `expectedText` is visible and nothing is loading. */
export async function saveScreenshot(page: Page, name: string, expectedText: string | RegExp) {
  await expect(getVisibleText(page, expectedText)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.screenshot({ path: `docs/screenshots/${name}.png`, animations: 'disabled' });
}
