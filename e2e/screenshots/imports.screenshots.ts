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
  await saveScreenshot(page, 'import-refused', 'We couldn’t read this file');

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
  await saveScreenshot(page, 'import-renamed', 'Jonas Weber (was Zoë Lindqvist)');
});
