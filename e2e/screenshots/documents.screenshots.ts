import { expect, test } from '@playwright/test';
import { callApi, callFactory } from '../../test/support/testServer';
import { clickButton, getButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test("an expert's documents", async ({ page, context }) => {
  await signIn(page, 'expert@example.com');
  await page.goto('/sections/expert/documents');
  await saveScreenshot(page, 'documents-list', 'Mentoring agreement');

  await clickButton(page, 'Workshop series agreement, revised');
  await saveScreenshot(page, 'documents-signed', 'Signed by Amara Okafor');
  await clickButton(page, 'Back');
  await clickButton(page, 'Declined');
  await saveScreenshot(page, 'documents-declined', 'Declined by Amara Okafor');
  await clickButton(page, 'Back');

  await clickButton(page, 'Mentoring agreement');
  await expect(getButton(page, 'Share signed PDF')).toBeVisible();
  await clickButton(page, 'Decline');
  await saveScreenshot(page, 'documents-decline', 'Decline to sign');
  await clickButton(page, 'Back');
  await saveScreenshot(page, 'documents-awaiting', 'Sign');
  await context.setOffline(true);
  await saveScreenshot(page, 'documents-offline', 'Signing needs an internet connection.');
});

test('wrong codes and the lock', async ({ page }) => {
  const expert = await callFactory('createMember', {
    section: 'expert',
    displayName: 'Ida Lund',
    email: 'ida.lund@example.org',
  });
  await signIn(page, expert.email);
  await page.goto('/sections/expert/documents');
  await saveScreenshot(page, 'documents-empty', 'Nothing to sign');

  const { document } = await callFactory('createDocument', { expert });
  await page.goto(`/documents/${document.id}`);
  await clickButton(page, /^Sign$/);
  await saveScreenshot(page, 'documents-code', 'Check your email');
  await clickButton(page, 'Back');
  await clickButton(page, /^Sign$/);
  await saveScreenshot(page, 'documents-code-kept', /^We already sent a code/);
  await page.getByLabel('6-digit code').fill('482913');
  await saveScreenshot(page, 'documents-code-wrong', /^2 attempts left/);

  await callFactory('lockSigning', { expertId: expert.id, durationSeconds: 900 });
  await page.getByLabel('6-digit code').fill('482914');
  await saveScreenshot(page, 'documents-locked', 'Signing is locked for 15 minutes');
});

test('the staff tools', async ({ page }) => {
  await signIn(page, 'manager@example.com');
  await page.goto('/staff/expert/documents');
  await saveScreenshot(page, 'documents-staff-list', 'Demo Day jury declaration');

  await clickButton(page, 'Demo Day jury declaration');
  await expect(getButton(page, 'Share signed PDF')).toBeVisible();
  await saveScreenshot(page, 'documents-staff-awaiting', 'Withdraw');
  await clickButton(page, 'Withdraw');
  await saveScreenshot(page, 'documents-staff-withdraw', 'Withdraw this document?');
  await clickButton(page, 'Keep it');
  await clickButton(page, 'Back');

  await clickButton(page, 'Send a document');
  await clickButton(page, 'Send for signing');
  await saveScreenshot(page, 'documents-staff-send-errors', 'Add a PDF to continue.');
  await clickButton(page, 'Expert: Choose');
  await saveScreenshot(page, 'documents-staff-experts', 'expert@example.com');
  await page.getByRole('radio', { name: 'expert@example.com' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a PDF');
  const file = {
    name: 'Summer school agreement.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(await callFactory('renderPdf')),
  };
  await (await fileChooser).setFiles(file);
  await saveScreenshot(page, 'documents-staff-send', 'Tap to replace');
});

test('a document whose expert has left', async ({ page }) => {
  const { expert, staff } = await callFactory('createDocument');
  await callApi(expert, 'DELETE', '/me');
  await signIn(page, staff.email);
  await page.goto('/notifications');
  await saveScreenshot(page, 'documents-expert-left-notice', /the expert has left/);
  await clickButton(page, /the expert has left/);
  await saveScreenshot(page, 'documents-expert-left', 'Withdrawn before signing');
});

test('a certificate that is about to expire', async ({ page }) => {
  await signIn(page, (await callFactory('createManager', { section: 'expert' })).email);
  // The development certificate expires on 1 January 2049.
  await page.clock.setSystemTime('2048-12-20T09:00:00Z');
  await page.goto('/staff/expert/documents');
  await saveScreenshot(page, 'documents-staff-certificate', /^Signing stops on/);
});
