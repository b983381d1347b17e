import { test } from '@playwright/test';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('the month report', async ({ page }) => {
  await signIn(page, 'manager@example.com');
  await page.goto('/staff/school/billing');
  await saveScreenshot(page, 'month-overview', 'Collected');
  await clickButton(page, 'Report');
  await saveScreenshot(page, 'month-running', 'Debts by age');
  await clickButton(page, 'Who owes');
  await saveScreenshot(page, 'month-debtors', /^Mia Novak/);
  await clickButton(page, 'Back');

  await clickButton(page, 'Change the period');
  await page.getByRole('radio').nth(1).click();
  await saveScreenshot(page, 'month-finished', 'Debts by age');
  await clickButton(page, 'Export the entries');
  await saveScreenshot(page, 'month-export', 'Excel workbook');
});
