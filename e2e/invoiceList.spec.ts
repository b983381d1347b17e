import { expect, test } from '@playwright/test';
import { callFactory } from '../test/support/testServer';
import { clickButton, getVisibleText, signIn } from './support/app';

test('scrolling loads every page of the invoice list', async ({ page }) => {
  const parent = await callFactory('createParent');
  await callFactory('createInvoiceSeries', {
    billingAccountId: parent.billingAccountId,
    count: 45,
  });
  await signIn(page, parent.email);
  await clickButton(page, 'View invoices');

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getVisibleText(page, 'Lesson 45')).toBeVisible({ timeout: 200 });
  }).toPass();
});
