import { expect, test } from '@playwright/test';
import { callFactory } from '../test/support/testServer';
import { clickButton, getButton, getVisibleText, signIn } from './support/app';

function readStorage(page) {
  return page.context().storageState({ indexedDB: true }).then(JSON.stringify);
}

test('a paid invoice is paid everywhere after an offline restart', async ({ page }) => {
  const { parent } = await callFactory('createParentWithInvoice');
  await signIn(page, parent.email);
  await clickButton(page, 'View invoices');
  await page.getByRole('radio', { name: 'Unpaid' }).click();
  await clickButton(page, 'Spring term');
  await clickButton(page, 'Pay €1,250.50');
  await clickButton(page, 'Confirm payment');
  await expect(getButton(page, 'View receipt')).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain('payment_succeeded');
  await expect.poll(() => readStorage(page)).not.toMatch(/paidAt\\":null/);

  await page.route('**/api/**', route => route.abort());
  await page.goto('/');

  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
  await expect(getVisibleText(page, '€1,250.50')).toBeHidden();
  await page.goto('/sections/school');
  await expect(getButton(page, 'Spring term')).toContainText('Paid');
  await page.getByRole('radio', { name: 'Unpaid' }).click();
  await expect(getButton(page, 'Spring term')).toBeHidden();
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await expect(getVisibleText(page, 'Nothing overdue')).toBeVisible();
  await page.getByRole('radio', { name: 'Paid', exact: true }).click();
  await clickButton(page, 'Spring term');
  await expect(getButton(page, 'View receipt')).toBeVisible();
});
