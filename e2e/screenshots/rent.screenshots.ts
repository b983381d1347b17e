import { expect, test } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { chooseCsvFile } from '../support/imports';
import { saveScreenshot } from '../support/screenshots';

const SECTIONS = [
  { section: 'apartment', email: 'tenant@example.com', accountLabel: 'Household' },
  { section: 'office', email: 'office@example.com', accountLabel: 'Company' },
];

for (const { section, email, accountLabel } of SECTIONS) {
  const saveScreen = async (page, name, expectedText) => {
    await saveScreenshot(page, `rent-${section}-${name}`, expectedText);
    expect
      .soft(await page.locator('body').ariaSnapshot())
      .not.toMatch(/student|class|child|parent|school|famil/i);
  };

  test(`${section} invoices, for the tenant`, async ({ page }) => {
    await signIn(page, email);
    await clickButton(page, 'View invoices');
    await saveScreen(page, 'list', 'Outstanding');
    await clickButton(page, 'Pay all');
    await saveScreen(page, 'pay-all', 'Choose what to pay');
    await clickButton(page, 'Close');
    await clickButton(page, /^\w+ rent/);
    await saveScreen(page, 'invoice', 'Amount due');
    await clickButton(page, 'Back');
    await page.getByRole('radio', { name: 'Paid', exact: true }).click();
    await clickButton(page, /^\w+ rent.*Paid/);
    await saveScreen(page, 'paid', 'View receipt');
  });

  test(`${section} invoices, for the manager`, async ({ page }) => {
    await signIn(page, (await callFactory('createManager', { section })).email);
    await page.goto(`/staff/${section}/billing`);
    await saveScreen(page, 'billing', 'Collected');
    await clickButton(page, /rent.*Overdue/);
    await clickButton(page, 'Record payment');
    await saveScreen(page, 'record-payment', 'Received on');
    await page.goto(`/staff/${section}/billing/new`);
    await saveScreen(page, 'new', accountLabel);

    await page.goto(`/staff/${section}/import/invoices`);
    await saveScreen(page, 'import', `${accountLabel} ID`);
    await page.goto(`/staff/${section}/import/accounts`);
    await saveScreen(page, 'import-accounts', 'Contact email');
    await chooseCsvFile(page, 'Tenants.csv', [`${accountLabel} ID,Name`, 'X-1,North', 'X-1,South']);
    await saveScreen(page, 'import-errors', '1 problem in this file');

    await page.goto(`/staff/${section}/invitations`);
    await clickButton(page, 'New invitation');
    await saveScreen(page, 'invitation', 'Create invitation');
  });
}
