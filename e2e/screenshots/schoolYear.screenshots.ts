import { test } from '@playwright/test';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('leavers', async ({ page }) => {
  await signIn(page, 'manager@example.com');
  await page.goto('/staff/school/accounts');
  await saveScreenshot(page, 'leavers-list', /^Leaves /);
  await clickButton(page, 'Adam Novotný');
  await saveScreenshot(page, 'leavers-leaving', /^Leaves on /);
  await clickButton(page, 'Back');

  await clickButton(page, 'Alma Lindqvist');
  await clickButton(page, 'More options');
  await saveScreenshot(page, 'leavers-options', 'Delete');
  await clickButton(page, /^Archive/);
  await saveScreenshot(page, 'leavers-archive', /is still to pay$/);
  await clickButton(page, 'Back');
  await clickButton(page, 'More options');
  await clickButton(page, /^Delete/);
  await clickButton(page, 'Yes, delete');
  await saveScreenshot(page, 'leavers-delete', /can only be archived/);
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');

  await page.getByRole('radio', { name: 'Archived' }).click();
  await saveScreenshot(page, 'leavers-archived-list', 'Saskia Jansen');
  await clickButton(page, 'Saskia Jansen');
  await saveScreenshot(page, 'leavers-archived', 'Last school lunches');
});

test("a leaver's parent", async ({ page }) => {
  await signIn(page, 'leaver@example.com');
  await saveScreenshot(page, 'leavers-home', 'View invoices');
  await clickButton(page, 'View invoices');
  await saveScreenshot(page, 'leavers-invoices', 'Last school lunches');
  await page.goto('/memberships');
  await saveScreenshot(page, 'leavers-memberships', 'Left');
});

test('moving classes up', async ({ page }) => {
  await signIn(page, 'manager@example.com');
  await page.goto('/staff/school/classes');
  await saveScreenshot(page, 'promotion-classes', '5B');
  await clickButton(page, 'Move classes up');
  await saveScreenshot(page, 'promotion-form', 'Leaves the school');
  await clickButton(page, 'Preview');
  await saveScreenshot(page, 'promotion-preview', 'Yes, move up');
});

test('billing access', async ({ page }) => {
  await signIn(page, 'manager@example.com');
  await page.goto('/staff/office/members');
  await page.getByRole('tab', { name: /^Active/ }).click();
  await clickButton(page, 'Ines Duarte');
  await saveScreenshot(page, 'billing-access-member', 'Sees billing');
  await page.goto('/staff/school/invitations');
  await clickButton(page, 'New invitation');
  await saveScreenshot(page, 'billing-access-invitation', 'Create invitation');
});

test('a member without billing', async ({ page }) => {
  await signIn(page, 'colleague@example.com');
  await clickButton(page, /^Office/);
  await saveScreenshot(page, 'billing-access-hub', 'Guest pass');
});

test('class announcements', async ({ page }) => {
  await signIn(page, 'mentor@example.com');
  await page.goto('/sections/school/news');
  await saveScreenshot(page, 'class-announcement-feed', 'New announcement');
  await clickButton(page, 'New announcement');
  await saveScreenshot(page, 'class-announcement-form', 'Publish and notify');
  await clickButton(page, 'Back');
  await clickButton(page, /forest day/);
  await saveScreenshot(page, 'class-announcement-readership', /^Read by /);
  await clickButton(page, /^Remind \d/);
  await saveScreenshot(page, 'class-announcement-reminder', 'Yes, remind');
});

test('an announcement by staff to chosen classes', async ({ page }) => {
  await signIn(page, 'staff@example.com');
  await page.goto('/staff/school/news/new');
  await page.getByRole('radio', { name: /^To chosen classes/ }).click();
  await clickButton(page, /^Classes: /);
  await page.getByRole('checkbox', { name: /^2A/ }).click();
  await page.getByRole('checkbox', { name: /^7C/ }).click();
  await clickButton(page, /^Done/);
  await saveScreenshot(page, 'class-announcement-staff-form', '2A and 7C');
});
