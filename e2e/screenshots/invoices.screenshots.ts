import { test } from '@playwright/test';
import { callApi, callFactory } from '../../test/support/testServer';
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
  await saveScreenshot(page, 'invoice-offline', 'Connect to the internet to pay online');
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

test('unfinished payments', async ({ page }) => {
  const { parent } = await callFactory('createParentWithInvoice', { status: 'disputed' });
  const { billingAccountId } = parent;
  const createInvoice = overrides =>
    callFactory('createInvoice', { billingAccountId, ...overrides });
  await createInvoice({ title: 'Museum trip', amount: '85.00', status: 'expired' });
  await createInvoice({ title: 'Winter camp', amount: '240.00', status: 'refund_due' });
  const lessons = await createInvoice({ title: 'Swimming lessons', amount: '96.00' });
  const otherParent = await callFactory('createParent', {
    billingAccountId,
    displayName: 'Daniel Weber',
  });
  await callApi(otherParent, 'POST', `/invoices/${lessons.id}/pay`);

  await signIn(page, parent.email);
  await clickButton(page, 'Notifications');
  await saveScreenshot(page, 'payment-notifications', 'Checkout expired, not paid');
  await clickButton(page, 'Back');
  await clickButton(page, 'View invoices');
  await clickButton(page, 'Spring term');
  await saveScreenshot(page, 'invoice-unconfirmed', 'We couldn’t check an earlier payment.');
  await clickButton(page, 'Back');
  await clickButton(page, 'Museum trip');
  await saveScreenshot(page, 'invoice-expired', /^The checkout expired/);
  await clickButton(page, 'Back');
  await clickButton(page, 'Winter camp');
  await saveScreenshot(page, 'invoice-overpaid', '€240.00 will be refunded.');
  await clickButton(page, 'Back');
  await clickButton(page, 'Swimming lessons');
  await saveScreenshot(page, 'invoice-pending-by-other', /^Daniel Weber started paying/);
  await clickButton(page, 'Back');
  await clickButton(page, 'Pay all');
  await saveScreenshot(page, 'pay-all-unconfirmed', /^You may already have been charged/);
  await clickButton(page, 'Pay €1,335.50');
  await page.getByRole('link', { name: 'Return to Quadra' }).click();
  await clickButton(page, 'Museum trip');
  await clickButton(page, 'Cancel payment');
  await saveScreenshot(page, 'pay-all-cancel', 'Cancel this payment?');
});

test('payment review', async ({ page }) => {
  const manager = await callFactory('createManager');
  await callFactory('createParentWithInvoice', { status: 'disputed' });
  await signIn(page, manager.email);
  await clickButton(page, 'Notifications');
  await clickButton(page, 'Payment to check');
  await saveScreenshot(page, 'payment-review', 'Mark as checked');
});

test('render error', async ({ page }) => {
  const { parent, invoice } = await callFactory('createParentWithInvoice');
  await signIn(page, parent.email);
  // The database row has no `history`, which the screen reads.
  await page.route(`**/api/invoices/${invoice.id}`, route => route.fulfill({ json: invoice }));
  await clickButton(page, 'View invoices');
  await clickButton(page, 'Spring term');
  await saveScreenshot(page, 'crash', 'Try again');
});
