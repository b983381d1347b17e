import { expect, test, type Page } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, getButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

async function openAsManager(page: Page, path: string, section = 'school') {
  await signIn(page, (await callFactory('createManager', { section })).email);
  await page.goto(`/staff/${section}/${path}`);
}

async function importFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Import a statement');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

// Nothing is recorded, so that the other screenshots show the demo invoices unchanged.
test('statement review', async ({ page }) => {
  await openAsManager(page, 'billing');
  await saveScreenshot(page, 'bank-billing', /transfers waiting/);
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await clickButton(page, 'Remind all overdue');
  await saveScreenshot(page, 'bank-remind-all', /waiting to be recorded/);
  await clickButton(page, 'Cancel');
  await clickButton(page, /transfers waiting/);
  await saveScreenshot(page, 'bank-statements', /transfers to check/);

  await importFile(page, 'school.xml', await callFactory('createDemoStatementFile'));
  await saveScreenshot(page, 'bank-review', 'Same name and amount');
  await page.getByRole('radio', { name: /^Matched/ }).click();
  await saveScreenshot(page, 'bank-matched', /“RF/);
  await page.getByRole('radio', { name: /^Skipped/ }).click();
  await saveScreenshot(page, 'bank-skipped', 'Money going out');

  await clickButton(page, 'Remove statement');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove statement' }).click();
  await expect(getButton(page, 'Import a statement')).toBeVisible();
});

test('assigning a transfer', async ({ page }) => {
  await openAsManager(page, 'bank-transfers');
  await clickButton(page, /^Samir Haddad/);
  await saveScreenshot(page, 'bank-transfer-sheet', 'Booked on');
  await clickButton(page, 'Choose a student');
  await saveScreenshot(page, 'bank-choose', 'Alma Lindqvist');
  await clickButton(page, /Alma Lindqvist/);
  await saveScreenshot(page, 'bank-assign', 'Goes towards');
});

test('spreadsheet questions', async ({ page }) => {
  await openAsManager(page, 'bank-statements', 'office');
  await saveScreenshot(page, 'bank-empty', 'No statements yet');
  await importFile(page, 'December.xml', '<Document><BkToCstmrStmt>');
  await saveScreenshot(page, 'bank-rejected', 'We couldn’t read this file');

  const lines = [
    'Buchungstag;Auftraggeber;Verwendungszweck;Betrag;Art',
    '03.12.2026;Größe & Söhne GmbH;Miete Dezember;1.250,50;H',
    '04.12.2026;Stadtwerke;Strom;86,4O;S',
  ];
  await importFile(page, 'December.csv', Buffer.from(lines.join('\r\n'), 'latin1'));
  await saveScreenshot(page, 'bank-encoding', 'Western European');
  await clickButton(page, /^Western European/);
  await saveScreenshot(page, 'bank-columns', 'Use these columns');
  await clickButton(page, 'Use these columns');
  await page.getByRole('radio', { name: '3 Dec 2026' }).click();
  await saveScreenshot(page, 'bank-row-errors', '1 problem in this file');
});
