import { test } from '@playwright/test';
import { clickButton, requestCode, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await saveScreenshot(page, 'welcome', 'Send code');
  await requestCode(page, 'mira@example.org');
  await page.getByLabel('6-digit code').fill('004');
  await saveScreenshot(page, 'code-entry', 'Check your email');
});

test('invoice payment', async ({ page, context }) => {
  await signIn(page, 'parent@example.com');
  await saveScreenshot(page, 'home', 'My services');
  await clickButton(page, 'View invoices');
  await saveScreenshot(page, 'invoice-list', 'Outstanding');
  await clickButton(page, 'Museum trip');
  await saveScreenshot(page, 'invoice-overdue', 'Amount due');
  await clickButton(page, 'Back');
  await clickButton(page, 'Theatre visit');
  await saveScreenshot(page, 'invoice-void', 'Reason');
  await clickButton(page, 'Back');
  await clickButton(page, 'Spring term');
  await saveScreenshot(page, 'invoice-unpaid', 'Amount due');

  await context.setOffline(true);
  await saveScreenshot(page, 'invoice-offline', 'Connect to the internet to pay');
  await context.setOffline(false);

  await clickButton(page, 'Pay €1,250.50');
  await page.getByRole('link', { name: 'Return to Quadra' }).click();
  await saveScreenshot(page, 'invoice-pending', 'Payment pending');
  await clickButton(page, 'Continue payment');
  await clickButton(page, 'Decline payment');
  await saveScreenshot(page, 'invoice-failed', 'Failed');
  await clickButton(page, 'Pay €1,250.50');
  await clickButton(page, 'Confirm payment');
  await saveScreenshot(page, 'invoice-paid', 'View receipt');
});
