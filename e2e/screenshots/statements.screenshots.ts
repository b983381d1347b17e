import { expect, test } from '@playwright/test';
import {
  createSeparatedParents,
  issueCreditNote,
  postAsManager,
  recordCashPayment,
} from '../../test/support/statements';
import { callFactory } from '../../test/support/testServer';
import { clickButton, getButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

async function openSpringTerm(page, { email }) {
  await signIn(page, email);
  await clickButton(page, 'View invoices');
  await clickButton(page, 'Spring term');
}

test('two parents pay half each', async ({ page, browser }) => {
  const { parent, otherParent } = await createSeparatedParents();
  const otherPage = await browser.newPage();
  await openSpringTerm(page, parent);
  await openSpringTerm(otherPage, otherParent);

  await clickButton(otherPage, 'Other ways to pay');
  await saveScreenshot(otherPage, 'part-payment', '€625.25 will still be due.');
  await clickButton(otherPage, 'Pay €625.25');
  await saveScreenshot(page, 'part-payment-pending', /^Daniel Weber started paying €625.25/);
  await clickButton(otherPage, 'Confirm payment');
  await expect(getButton(otherPage, /^Daniel Weber.*€625.25/)).toBeVisible();
  await otherPage.close();

  await saveScreenshot(page, 'invoice-part-paid', '€625.25 of €1,250.50 paid');
  await clickButton(page, 'Pay €625.25');
  await clickButton(page, 'Confirm payment');
  await saveScreenshot(page, 'invoice-paid-in-parts', 'Paid');
  await expect(getButton(page, /^Daniel Weber.*€625.25/)).toBeVisible();
  await clickButton(page, /^Elena Novak.*€625.25/);
  await expect(getButton(page, /^Share$/)).toBeVisible();
});

test('statement', async ({ page }) => {
  await signIn(page, 'parent@example.com');
  await clickButton(page, 'View invoices');
  await clickButton(page, 'Statement');
  await saveScreenshot(page, 'statement-accounts', 'Whose statement?');
  await page.getByRole('dialog').getByRole('button', { name: 'Mia' }).click();
  await saveScreenshot(page, 'statement', 'Refund');
  await clickButton(page, 'Winter camp');
  await saveScreenshot(page, 'invoice-credit-note', 'Credit notes');
});

test('credit', async ({ page }) => {
  const { parent, invoice } = await callFactory('createParentWithInvoice');
  const previousYear = Number(invoice.issueDate.slice(0, 4)) - 1;
  await issueCreditNote(invoice, '1250.50', { reason: 'Covered by a scholarship' });
  await recordCashPayment(invoice, '15.00', { paidOn: `${previousYear}-12-31` });

  await openSpringTerm(page, parent);
  await saveScreenshot(page, 'invoice-credited', 'Credit notes');
  await clickButton(page, 'Back');
  await clickButton(page, 'Statement');
  await saveScreenshot(page, 'statement-credit', 'Credit note');
  await clickButton(page, 'Download the statement of a year');
  await saveScreenshot(page, 'statement-years', 'Statement as a PDF');
});

test("a year's invoices", async ({ page }) => {
  const { parent, invoice } = await callFactory('createParentWithInvoice', { dueInDays: -2 });
  const { billingAccountId } = parent;
  await recordCashPayment(invoice, '500.00');
  await callFactory('createInvoice', { billingAccountId, title: 'Museum trip', amount: '85.00' });
  await callFactory('createInvoice', { billingAccountId, title: 'Summer term', dueInDays: 97 });
  await callFactory('createInvoice', { billingAccountId, title: 'Autumn term', dueInDays: 240 });

  await signIn(page, parent.email);
  await saveScreenshot(page, 'home-due-later', /is due later/);
  await clickButton(page, 'View invoices');
  await saveScreenshot(page, 'invoice-list-due-later', 'Due later');
  await clickButton(page, 'Pay all');
  await saveScreenshot(page, 'pay-all-due-later', 'Select all');
});

test('extended invoice', async ({ page }) => {
  const { parent, invoice } = await callFactory('createParentWithInvoice', {
    amount: '1250500.50',
    dueInDays: -3,
  });
  await recordCashPayment(invoice, '1000000.00', {
    payerName: 'Maximiliane von Hohenberg-Waldenstein',
  });
  await issueCreditNote(invoice, '500.50');
  await postAsManager(`/invoices/${invoice.id}/extensions`, {
    dueDate: invoice.issueDate,
    note: 'Agreed by phone',
  });

  await openSpringTerm(page, parent);
  await saveScreenshot(page, 'invoice-extended', 'Extended from');
});

test("a tenant's statement", async ({ page, context }) => {
  await signIn(page, 'tenant@example.com');
  await clickButton(page, 'View invoices');
  await clickButton(page, 'Statement');
  await saveScreenshot(page, 'rent-statement', /^.* · Sofia Marin$/);
  await context.setOffline(true);
  await saveScreenshot(page, 'statement-offline', /offline/i);
});
