import { test } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

/** These flows change balances, so they use a new family instead of a demo one. */
async function openAccountPage(page, status = 'unpaid') {
  const { parent } = await callFactory('createParentWithInvoice', { amount: '625.25', status });
  const { id: billingAccountId } = await callFactory('addChild', { parentId: parent.id });
  await callFactory('createInvoice', {
    billingAccountId,
    title: 'Museum trip',
    amount: '85.00',
    dueInDays: -3,
  });
  await callFactory('createInvoice', {
    billingAccountId,
    title: 'Swimming lessons',
    amount: '96.00',
    dueInDays: 20,
  });
  await signIn(page, 'manager@example.com');
  await page.goto(`/staff/school/accounts/${parent.billingAccountId}`);
  return parent.billingAccountId;
}

test('recording a payment for siblings', async ({ page }) => {
  await openAccountPage(page);
  await saveScreenshot(page, 'account-billing', 'Allow part payments');
  await clickButton(page, 'All invoices');
  await saveScreenshot(page, 'account-invoices', 'Spring term');
  await clickButton(page, 'Back');

  await clickButton(page, 'Record payment');
  await page.getByLabel('Amount (EUR)').fill('750.00');
  await clickButton(page, 'Add a brother or sister');
  await saveScreenshot(page, 'payment-siblings', 'Leo Novak');
  await page.getByRole('checkbox', { name: 'Leo Novak' }).click();
  await saveScreenshot(page, 'payment-allocations', 'Leo · €56.25 still due');
  await clickButton(page, /^Change$/);
  await page.getByLabel('Amount for Swimming lessons').fill('20');
  await saveScreenshot(page, 'payment-allocations-changed', 'The rest goes towards');

  await clickButton(page, /^Received on/);
  await clickButton(page, 'Previous month');
  await page.getByLabel(/^10 \w+ \d{4}/).click();
  await clickButton(page, 'Record and add another');
  await saveScreenshot(page, 'payment-early-date', 'Change the date');
  await clickButton(page, 'Yes, record it');
  await saveScreenshot(page, 'payment-next', 'Who is the next payment for?');
});

test('crediting and refunding a paid invoice', async ({ page }) => {
  const accountId = await openAccountPage(page, 'paid');
  await clickButton(page, 'All invoices');
  await clickButton(page, 'Spring term');
  await clickButton(page, 'More actions');
  await clickButton(page, 'Issue credit note');
  await page.getByLabel('Amount (EUR)').fill('300');
  await page.getByRole('tab', { name: 'Pay it back' }).click();
  await page.getByLabel('Reason').fill('Left at half term');
  await saveScreenshot(page, 'credit-note-form', '€300.00 of this is already paid');
  await clickButton(page, 'Credit €300.00');
  await saveScreenshot(page, 'credit-note-refund-due', '€300.00 to refund');

  await clickButton(page, 'Record refund');
  await saveScreenshot(page, 'refund-form', 'Can be refunded');
  await clickButton(page, 'Record a refund of €300.00');
  await page.getByText('The refund was recorded.').waitFor();

  await page.goto(`/statements/${accountId}`);
  await clickButton(page, /^Refund/);
  await saveScreenshot(page, 'statement-entry-actions', 'Reverse refund');
  await clickButton(page, 'Reverse refund');
  await saveScreenshot(page, 'refund-reversal', 'Reverse €300.00');
});

test('giving more time', async ({ page }) => {
  await openAccountPage(page);
  await clickButton(page, 'Spring term');
  await clickButton(page, 'More actions');
  await saveScreenshot(page, 'invoice-manager-actions', 'Give more time');
  await clickButton(page, 'Give more time');
  await saveScreenshot(page, 'extension-form', 'New due date');
});
