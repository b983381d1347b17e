import { test } from '@playwright/test';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

// It comes first, because the development mailer accepts the next email to the rejected address.
test('rejected addresses', async ({ page }) => {
  await signIn(page, 'staff@example.com');
  await page.goto('/staff/school');
  await page.getByText('Rejected addresses').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'rejected-staff-tools', 'Rejected addresses');
  await clickButton(page, 'Rejected addresses');
  await saveScreenshot(page, 'rejected-list', 'karim.rahmna@example.org');
  await clickButton(page, 'karim.rahmna@example.org');
  await saveScreenshot(page, 'rejected-account', /^The mail server rejects/);
});

test('families that have not joined', async ({ page }) => {
  await signIn(page, 'manager@example.com');
  await page.goto('/staff/school/billing');
  await saveScreenshot(page, 'unjoined-billing', 'They get no invoices or reminders');
  await clickButton(page, /^Not joined: /);
  await saveScreenshot(page, 'unjoined-list', 'Get one PDF to print');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Get one PDF to print'),
  ]);
  await download.saveAs('build/screenshots/unjoined-invoices.pdf');
  await clickButton(page, 'Invite again');
  await saveScreenshot(page, 'unjoined-invite', /^Send \d+ invitations\?$/);
  await clickButton(page, /^Send$/);
  await saveScreenshot(page, 'unjoined-invited', /^Nobody can be invited/);
  await page.goto('/staff/office/billing/not-joined');
  await saveScreenshot(page, 'unjoined-no-addresses', 'No email address');
});
