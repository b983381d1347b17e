import { test, type Page } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

async function openInvoices(page: Page) {
  const { id: billingAccountId } = await callFactory('createBillingAccount', {
    allowsPartPayments: true,
  });
  const parent = await callFactory('createParent', { billingAccountId });
  await callFactory('createInvoice', { billingAccountId });
  const leo = await callFactory('addChild', { parentId: parent.id });
  await callFactory('createInvoice', {
    billingAccountId: leo.id,
    title: 'Museum trip',
    amount: '85.00',
  });
  await signIn(page, parent.email);
  await clickButton(page, 'View invoices');
}

test('pay by bank transfer', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-write']);
  await openInvoices(page);
  await clickButton(page, 'Spring term');
  await clickButton(page, 'Other ways to pay');
  await saveScreenshot(page, 'transfer-other-ways', 'Pay a part online');
  await clickButton(page, 'Pay by bank transfer');
  await clickButton(page, 'Copy: IBAN');
  await saveScreenshot(page, 'transfer-details', 'IBAN · Copied');
  await clickButton(page, 'Show QR code');
  await saveScreenshot(page, 'transfer-qr-code', 'Scan to pay');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Share QR code'),
  ]);
  await download.saveAs('build/screenshots/transfer-shared-qr-code.png');
  await clickButton(page, 'Close');
  await clickButton(page, 'Pay by standing order');
  await saveScreenshot(page, 'transfer-standing-order', 'Reference for Mia Novak');
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');

  await context.setOffline(true);
  await clickButton(page, 'Pay all');
  await saveScreenshot(page, 'transfer-pay-all-offline', 'Connect to the internet to pay online');
  await clickButton(page, 'Pay by bank transfer');
  await saveScreenshot(page, 'transfer-siblings-offline', 'References');
});

test('pay without a provider', async ({ page }) => {
  await page.route('**/config', async route => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, isOnlinePaymentEnabled: false } });
  });
  await openInvoices(page);
  await clickButton(page, 'Museum trip');
  await saveScreenshot(page, 'transfer-only-invoice', 'Pay by bank transfer');
  await clickButton(page, 'Back');
  await clickButton(page, 'Statement');
  await clickButton(page, /^Leo/);
  await clickButton(page, /^Pay$/);
  await saveScreenshot(page, 'transfer-only-statement', 'Pay by bank transfer');
  await page.goto('/pay-by-transfer/school/unknown');
  await saveScreenshot(page, 'transfer-nothing-payable', 'Nothing to transfer');
});
