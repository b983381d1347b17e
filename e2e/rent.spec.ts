import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { callApi, callFactory } from '../test/support/testServer';
import { clickButton, getButton, getVisibleText, signIn } from './support/app';

test('a manager issues a rent invoice to a household', async ({ page }) => {
  const accountName = `Household ${randomUUID().slice(0, 8)}`;
  const tenant = await callFactory('createTenant', { accountName });
  await signIn(page, (await callFactory('createManager', { section: 'apartment' })).email);
  await clickButton(page, /^Apartment/);
  await clickButton(page, /^Billing/);
  await clickButton(page, 'New invoice');
  await page.getByLabel('Title').fill('March rent');
  await page.getByLabel('Description, line 1').fill('Rent');
  await page.getByLabel('Price (EUR), line 1').fill('980');
  // The household comes last, because a closing sheet moves the focus and would interrupt typing.
  await clickButton(page, 'Household: Choose');
  await page
    .getByRole('dialog')
    .getByLabel(/^Search|^Name/)
    .fill(accountName);
  await page.getByRole('radio', { name: accountName }).click();

  await clickButton(page, 'Issue invoice');

  await expect(getVisibleText(page, 'Amount due')).toBeVisible();
  const { body } = await callApi(tenant, 'GET', '/invoices');
  expect(body.items).toMatchObject([{ title: 'March rent', amount: '980.00' }]);
});

test('a tenant pays rent from the Apartment hub', async ({ page }) => {
  const { email, billingAccountId } = await callFactory('createTenant');
  await callFactory('createInvoice', {
    billingAccountId,
    section: 'apartment',
    title: 'March rent',
    amount: '980.00',
  });
  await signIn(page, email);
  await clickButton(page, /^Apartment/);
  await clickButton(page, 'March rent');
  await clickButton(page, 'Pay €980.00');

  await clickButton(page, 'Confirm payment');

  await expect(getButton(page, 'View receipt')).toBeVisible();
  await expect(getButton(page, 'Pay €980.00')).toBeHidden();
});
