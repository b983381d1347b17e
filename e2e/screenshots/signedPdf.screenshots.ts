import { test } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('signed PDF', async ({ page }) => {
  const { staff, document } = await callFactory('createDocument', { status: 'signed' });
  const { document: encryptedDocument } = await callFactory('createEncryptedSignedDocument');
  await signIn(page, staff.email);
  await page.goto(`/documents/${document.id}`);
  await saveScreenshot(page, 'documents-signed-pdf', 'Share signed PDF');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Share signed PDF'),
  ]);
  await download.saveAs('build/screenshots/documents-signed.pdf');
  await page.goto(`/documents/${encryptedDocument.id}`);
  await saveScreenshot(page, 'documents-signed-encrypted', 'Share PDF');
});
