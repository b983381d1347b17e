import { expect, test } from '@playwright/test';
import { clickButton, getVisibleText } from './support/app';

test.use({ viewport: { width: 1280, height: 900 } });

test('one click on a demo user signs in', async ({ page }) => {
  await page.goto('/');

  await clickButton(page, 'Parent of Mia and Leo');

  await expect(getVisibleText(page, '€1,431.50')).toBeVisible();
});
