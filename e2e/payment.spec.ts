import { expect, test } from '@playwright/test';
import { callFactory } from '../test/support/testServer';
import { clickButton, getButton, getVisibleText, signIn } from './support/app';

async function openCheckout(page) {
  const { parent } = await callFactory('createParentWithInvoice');
  await signIn(page, parent.email);
  await clickButton(page, 'View invoices');
  await clickButton(page, 'Spring term');
  await clickButton(page, 'Pay €1,250.50');
}

test('confirming on the checkout page returns to a paid invoice', async ({ page }) => {
  await openCheckout(page);

  await clickButton(page, 'Confirm payment');

  await expect(getVisibleText(page, 'Paid')).toBeVisible();
  await expect(getButton(page, 'Pay €1,250.50')).toBeHidden();
});

test('declining on the checkout page returns to a payable failed invoice', async ({ page }) => {
  await openCheckout(page);

  await clickButton(page, 'Decline payment');

  await expect(getVisibleText(page, 'Failed')).toBeVisible();
  await expect(getButton(page, 'Pay €1,250.50')).toBeEnabled();
});

test('a delayed confirmation changes the invoice from pending to paid', async ({ page }) => {
  await openCheckout(page);

  await clickButton(page, 'Confirm after 10 seconds');

  await expect(getVisibleText(page, 'Payment pending')).toBeVisible();
  await expect(getVisibleText(page, 'Paid')).toBeVisible();
});
