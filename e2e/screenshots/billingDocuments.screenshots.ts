import { test } from '@playwright/test';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('issuer details', async ({ page }) => {
  await signIn(page, 'admin@example.com');
  await page.goto('/staff/school/billing/issuer');
  await saveScreenshot(page, 'issuer', 'On documents');

  await page.getByLabel('IBAN').fill('de89370400440532013001');
  await clickButton(page, 'Save');
  await saveScreenshot(page, 'issuer-confirmation', 'Change the bank account?');
  await clickButton(page, 'Change account');
  await page.getByLabel('BIC').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'issuer-invalid-iban', /^This IBAN/);
});

test('tax rates', async ({ page }) => {
  await signIn(page, 'admin@example.com');
  await page.goto('/staff/office/billing/new');
  await clickButton(page, /: Choose$/);
  await page.getByRole('radio').last().click();
  await page.getByLabel('Title').fill('Conference floor');
  await page.getByLabel('Description, line 1').fill('Rent');
  await page.getByLabel('Price (EUR), line 1').fill('3470');
  await clickButton(page, 'Add tax rates');
  await page.getByLabel('Tax rate (%), line 1').fill('19');
  await page.getByRole('button', { name: 'Remove tax rates' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'tax-form', 'Remove tax rates');

  await clickButton(page, 'Issue invoice');
  await page.getByText('Included tax at 19%').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'tax-invoice', 'Included tax at 19%');
});

test('billing address', async ({ page }) => {
  await signIn(page, 'admin@example.com');
  await page.goto('/staff/office/accounts');
  await clickButton(page, 'New company');
  await clickButton(page, 'Add billing address');
  await page.getByLabel('Billing address').fill('Accounts payable\n3 Mill Road\n10115 Berlin');
  await page.getByLabel('Tax ID').fill('DE123456789');
  await saveScreenshot(page, 'account-billing-address', 'On documents');
});
