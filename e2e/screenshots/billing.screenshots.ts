import { test } from '@playwright/test';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

async function openBilling(page, section = 'school') {
  await signIn(page, 'manager@example.com');
  await page.goto(`/staff/${section}/billing`);
}

function chooseOption(page, name) {
  return page.getByRole('radio', { name }).first().click();
}

async function issueZooTrip(page) {
  await clickButton(page, 'New invoice');
  await page.getByRole('tab', { name: 'Whole class' }).click();
  await clickButton(page, 'Class: Choose');
  await chooseOption(page, '2A');
  await page.getByLabel('Title').fill('Zoo trip');
  await page.getByLabel('Description, line 1').fill('Entry and coach');
  await page.getByLabel('Price (EUR), line 1').fill('18');
  await clickButton(page, 'Issue to the class');
  await clickButton(page, /^Issue \d+ invoices/);
}

test('collecting', async ({ page }) => {
  await openBilling(page);
  await saveScreenshot(page, 'billing', 'Collected');
  await clickButton(page, 'Change the period');
  await saveScreenshot(page, 'billing-period', 'All time');
  await clickButton(page, 'Close');

  await chooseOption(page, 'Overdue');
  await saveScreenshot(page, 'billing-overdue', 'Remind all overdue');
  await clickButton(page, 'Dario Conti');
  await saveScreenshot(page, 'billing-invoice', 'Record payment');
  await clickButton(page, 'Record payment');
  await saveScreenshot(page, 'billing-record-payment', 'Received on');
  await clickButton(page, 'Back');
  await clickButton(page, 'More actions');
  await clickButton(page, 'Void invoice');
  await saveScreenshot(page, 'billing-void', 'Void this invoice');

  await page.goto('/staff/school/billing');
  await chooseOption(page, 'To refund');
  await page.getByLabel('Student, class or invoice').fill('5b');
  await saveScreenshot(page, 'billing-search', 'All time');
  await clickButton(page, 'Benedikt Vogel');
  await saveScreenshot(page, 'billing-refund', 'Mark as refunded');
  await clickButton(page, 'More actions');
  await clickButton(page, 'Reverse payment');
  await saveScreenshot(page, 'billing-reverse', 'Reason');

  await page.goto('/staff/apartment/billing');
  await chooseOption(page, 'To refund');
  await saveScreenshot(page, 'billing-empty', 'Nothing to refund');
});

test('issuing', async ({ page }) => {
  await openBilling(page);
  await clickButton(page, 'New invoice');
  await saveScreenshot(page, 'billing-new', 'Issue invoice');

  await page.getByRole('tab', { name: 'Whole class' }).click();
  await clickButton(page, 'Class: Choose');
  await chooseOption(page, '5B');
  await page.getByLabel('Title').fill('Science museum');
  await page.getByLabel('Description, line 1').fill('Entry and coach');
  await page.getByLabel('Price (EUR), line 1').fill('32,50');
  await clickButton(page, 'Add discount');
  await page.getByLabel('Description, line 2').fill('Class fund');
  await page.getByLabel('Amount off (EUR), line 2').fill('5.000');
  await clickButton(page, 'Issue to the class');
  await page.getByRole('button', { name: 'Add item' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'billing-new-lines', /^Write it like/);

  await page.getByLabel('Amount off (EUR), line 2').fill('5');
  await clickButton(page, 'Issue to the class');
  await saveScreenshot(page, 'billing-new-confirm', /^Invoice \d+ students/);
});

test('a measured line', async ({ page }) => {
  await openBilling(page, 'apartment');
  await chooseOption(page, 'Unpaid');
  await saveScreenshot(page, 'billing-unpaid', 'Void several at once');
  await clickButton(page, 'Void several at once');
  await saveScreenshot(page, 'billing-batches-empty', 'Nothing was issued together yet');
  await clickButton(page, 'Back');
  await clickButton(page, 'New invoice');
  await page.getByLabel('Description, line 1').fill('Electricity');
  await page.getByLabel('Price (EUR), line 1').fill('0.3142');
  await page.getByLabel('Quantity, line 1').fill('12,400');
  await page.getByRole('button', { name: 'Add item' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'billing-new-ambiguous', /can be read in two ways/);

  await clickButton(page, '12400');
  await page.getByLabel('Unit (optional), line 1').fill('kWh');
  await saveScreenshot(page, 'billing-new-measured', /^This comes to €3,896.08/);
});

test('a class invoiced by mistake', async ({ page }) => {
  await openBilling(page);
  await issueZooTrip(page);
  await issueZooTrip(page);
  await saveScreenshot(page, 'billing-new-duplicate', 'Already invoiced');

  await page.goto('/staff/school/billing/batches');
  await saveScreenshot(page, 'billing-batches', 'Zoo trip · 2A');
  await clickButton(page, 'Spring term · 7C');
  await saveScreenshot(page, 'billing-batch', /being paid online right now/);

  await page.goto('/staff/school/billing');
  await page.getByLabel('Student, class or invoice').fill('zoo conti');
  await page.getByText('All time').waitFor();
  await clickButton(page, /Dario Conti.*Zoo trip/);
  await clickButton(page, 'More actions');
  await clickButton(page, 'Void invoice');
  await saveScreenshot(page, 'billing-void-related', 'Zoo trip · 2A');
  await clickButton(page, 'Zoo trip · 2A');
  await page.getByLabel('Reason').fill('Meant for 5B');
  await clickButton(page, /^Void \d+ unpaid invoices/);
  await saveScreenshot(page, 'billing-batch-voided', 'Every invoice here is paid or void.');
});

test('reminders in progress', async ({ page }) => {
  // The demo school is too small to need the job.
  await page.route('**/billing/reminder-run?*', async route =>
    route.fulfill({
      response: await route.fetch(),
      json: { isRunning: true, invoiceCount: 20_000, sentCount: 7500 },
    }),
  );
  await openBilling(page);
  await chooseOption(page, 'Overdue');
  await saveScreenshot(page, 'billing-reminding', 'Sending reminders');
});

test('pay all', async ({ page }) => {
  await signIn(page, 'parent@example.com');
  await clickButton(page, 'View invoices');
  await clickButton(page, 'Pay all');
  await page.getByRole('checkbox', { name: 'Swimming lessons' }).click();
  await saveScreenshot(page, 'pay-all', 'Choose what to pay');
});
