import { test, type Page } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { chooseCsvFile } from '../support/imports';
import { saveScreenshot } from '../support/screenshots';

const INVOICE_HEADER = 'Student ID;Title;Due date;Price;Notes';
const STUDENT_LINES = [
  'Student ID,Name,Class,Parent email',
  'S-9001,Zoë Lindqvist,5B,karin.lindqvist@example.org',
  'S-9002,Yusuf Demir,2A,aylin.demir@example.org',
  'S-9003,Valentina Rossi-Montgomery,7C,paolo.rossi-montgomery@example.org',
  'S-1001,Mia Novak,5B,',
];

async function openImport(page: Page, kind: string) {
  await signIn(page, (await callFactory('createManager')).email);
  await page.goto(`/staff/school/import/${kind}`);
}

/** A small import finishes at once, so the states in between are written into the response. */
function overrideImportState(page: Page, state: object) {
  return page.route(/\/imports\/[\da-f-]{36}$/, async route => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...state } });
  });
}

test('invoice import', async ({ page }) => {
  await openImport(page, 'invoices');
  await saveScreenshot(page, 'import-start', 'Use your spreadsheet');
  await chooseCsvFile(page, 'Summer term.csv', ['Student ID;Title']);
  await saveScreenshot(page, 'import-rejected', 'We couldn’t read this file');

  await chooseCsvFile(page, 'Summer term.csv', [
    INVOICE_HEADER,
    'S-1001;Summer term;24/05/2030;1.250,50',
    'S-1002;Summer term;31/02/2030;980,00',
    'S-1030;Summer term;24/05/2030;12.34',
  ]);
  await saveScreenshot(page, 'import-errors', '3 problems in this file');

  await chooseCsvFile(page, 'Summer term.csv', [
    INVOICE_HEADER,
    'S-1001;Summer term;04/05/2030;1.250,50',
    'S-1002;Summer term;04/05/2030;980,00',
    'S-1003;Summer term;04/05/2030;1.310,00',
    'Total;;;3.540,50',
  ]);
  await saveScreenshot(page, 'import-question', 'Answer to continue');
  await page.getByRole('radio', { name: '4 May 2030' }).click();
  await saveScreenshot(page, 'import-preview', 'Issue 3 invoices');
});

test('student import', async ({ page }) => {
  await openImport(page, 'accounts');
  await chooseCsvFile(page, 'New students.csv', STUDENT_LINES);
  await saveScreenshot(page, 'import-students', 'Import 3 students');

  await overrideImportState(page, { status: 'running', progressPercent: 61 });
  await clickButton(page, 'Import 3 students');
  await saveScreenshot(page, 'import-running', '61%');
  await overrideImportState(page, { status: 'failed' });
  await saveScreenshot(page, 'import-failed', 'Nothing was imported');
  await page.unrouteAll({ behavior: 'wait' });
  await clickButton(page, 'Try again');
  await saveScreenshot(page, 'import-completed', 'Import complete');

  await clickButton(page, 'Back');
  await saveScreenshot(page, 'import-recent', 'Your recent imports');
  await chooseCsvFile(page, 'New students.csv', STUDENT_LINES);
  await saveScreenshot(page, 'import-nothing-new', 'Nothing new to import');
  await chooseCsvFile(page, 'New students.csv', ['Student ID,Name', 'S-9001,Jonas Weber']);
  await saveScreenshot(page, 'import-renamed', 'Renamed from Zoë Lindqvist');
});

test('import columns', async ({ page }) => {
  await openImport(page, 'invoices');
  await chooseCsvFile(page, 'Schulgeld Mai.csv', [
    'Kennung;Kind;Betreff;Fällig am;Betrag;Nachlass',
    'S-1001;Mia Novak;Schulgeld Mai;24.05.2030;1.250,50;100,00',
    'S-1002;Leo Novak;Schulgeld Mai;24.05.2030;980,00;',
  ]);
  await saveScreenshot(page, 'import-columns', 'Use these columns');
  await clickButton(page, 'Student ID: Choose');
  await saveScreenshot(page, 'import-columns-sheet', 'Kennung (A)');
  await page.getByRole('radio', { name: 'Kennung' }).click();
  await clickButton(page, /^Nachlass/);
  await page.getByRole('radio', { name: 'Money that is still' }).click();
  await saveScreenshot(page, 'import-columns-answered', 'Use these columns');
  await clickButton(page, 'Use these columns');
  await page.getByRole('button', { name: 'Change columns' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'import-columns-summary', 'Issue 2 invoices');

  await page.goto('/staff/school/import/accounts');
  await chooseCsvFile(page, 'users.csv', [
    'Student ID,role,givenName,familyName,email',
    'S-9011,student,Aino,Salo,aino@example.org',
    'S-9012,teacher,Olga,Berg,olga.berg@example.org',
    'S-9013,guardian,Ilse,Salo,ilse.salo@example.org',
  ]);
  await saveScreenshot(page, 'import-row-filter', /^Import the rows where/);
});

test('import decisions', async ({ page }) => {
  const contactEmails = ['jan.adler@example.org', 'marta.adler-kowalska@example.org'];
  const student = await callFactory('createBillingAccount', {
    externalId: '0701',
    name: 'Nina Adler',
    contactEmails,
  });
  await callFactory('createBillingAccount', { externalId: '0702', name: 'Max Adler' });
  const invoice = { billingAccountId: student.id, dueDate: '2030-03-24' };
  await callFactory('createInvoice', { ...invoice, title: 'Spring term' });
  await callFactory('createInvoice', {
    ...invoice,
    title: 'Ski week',
    amount: '310.00',
    status: 'void',
  });

  await openImport(page, 'accounts');
  await chooseCsvFile(page, 'Students.csv', [
    'Student ID,Name,Class,Parent email',
    '701,Nina Adler,6B,jan.adler@example.org',
    '702,Max Adler,3A,jan.adler@example.org',
  ]);
  await saveScreenshot(page, 'import-similar-ids', 'For all 2');
  await page.getByRole('radio', { name: 'Update existing' }).first().click();
  await page.getByRole('radio', { name: 'Remove' }).click();
  await page.getByText(/^Removes marta/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'import-changes', 'Joins 6B');

  await page.goto('/staff/school/import/invoices');
  await chooseCsvFile(page, 'Spring term.csv', [
    INVOICE_HEADER,
    '701;Spring term;31/03/2030;1.250,50',
    '701;Ski week;24/03/2030;310,00',
  ]);
  await saveScreenshot(page, 'import-similar-account', 'For all 2');
  await page.getByRole('radio', { name: 'Yes, use this ID' }).first().click();
  await page.getByRole('radio', { name: 'Issue again' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'import-likely-duplicates', '1 invoice was voided earlier');
});
