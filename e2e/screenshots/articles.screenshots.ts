import { test } from '@playwright/test';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('Reference, as a guest', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Continue as guest');
  await clickButton(page, 'Reference');
  await saveScreenshot(page, 'reference', 'Emergency numbers');

  await clickButton(page, 'Emergency numbers');
  await saveScreenshot(page, 'reference-article', '+49 30 23125 100');

  await clickButton(page, 'Back');
  await page.getByLabel('Search articles').fill('zoo');
  await saveScreenshot(page, 'reference-no-matches', 'Nothing found');
  await page.getByLabel('Search articles').fill('market');
  await saveScreenshot(page, 'reference-search', 'Park Café and the Market Hall');
});

test('the article editor', async ({ page }) => {
  await signIn(page, 'manager@example.com');
  await page.goto('/staff/city/articles');
  await saveScreenshot(page, 'reference-manage', 'Emergency numbers');

  await clickButton(page, 'The free shuttle');
  await saveScreenshot(page, 'reference-article-staff', /^Updated/);
  await clickButton(page, 'Edit article');
  await saveScreenshot(page, 'reference-edit', 'Title');

  await page.goto('/articles/new');
  await saveScreenshot(page, 'reference-new', 'Contacts');
});
