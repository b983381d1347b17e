import { test, type Page } from '@playwright/test';
import { clickButton, signIn } from '../support/app';
import { openDemoRequest } from '../support/requests';
import { saveScreenshot } from '../support/screenshots';

test('staff work together', async ({ page }) => {
  await signIn(page, 'staff@example.com');
  await saveScreenshot(page, 'desk-home', 'My jobs');
  await clickButton(page, 'My jobs');
  await clickButton(page, 'Water is pouring');
  await saveScreenshot(page, 'desk-urgent', 'Staff notes');
  await clickButton(page, 'More actions');
  await saveScreenshot(page, 'desk-options', 'No longer urgent');
  await page.getByRole('dialog').getByRole('button', { name: 'Add a staff note' }).click();
  await page.getByLabel('Note', { exact: true }).fill('The plumber comes at 15:00.');
  await saveScreenshot(page, 'desk-note', 'Save note');
  await clickButton(page, 'Save note');
  await page.getByRole('button', { name: 'Start work' }).waitFor();

  await openDemoRequest(page, 'city', 'demo-duplicate-pothole');
  await clickButton(page, 'More actions');
  await clickButton(page, 'Not a duplicate');
  await page.getByRole('button', { name: 'Start work' }).waitFor();
  await clickButton(page, 'More actions');
  await clickButton(page, 'Mark as duplicate');
  await saveScreenshot(page, 'desk-duplicate-picker', 'Near the school gate');
  await clickButton(page, 'Near the school gate');
  await saveScreenshot(page, 'desk-duplicate-dialog', 'Yes, it’s a duplicate');
  await clickButton(page, 'Yes, it’s a duplicate');
  await saveScreenshot(page, 'desk-duplicate', /^Duplicate of/);
});

test('the author of a duplicate', async ({ page }) => {
  await signIn(page, 'office@example.com');
  await openDemoRequest(page, 'city', 'demo-duplicate-pothole');
  await saveScreenshot(page, 'desk-duplicate-author', 'We already know about this');
  await openDemoRequest(page, 'office', 'demo-guest Lucas Ferreira');
  await saveScreenshot(page, 'gate-host', /^Arrived at/);
});

test('a manager’s report and targets', async ({ page }) => {
  await signIn(page, 'manager@example.com');
  await page.goto('/staff/apartment/requests');
  await clickButton(page, 'Report and targets');
  await saveScreenshot(page, 'desk-statistics', 'Done within 2 days');
  await clickButton(page, 'Done within 2 days');
  await saveScreenshot(page, 'desk-target', 'Problem report target');
});

test('a tenant’s reports', async ({ page }) => {
  await signIn(page, 'tenant@example.com');
  await page.goto('/requests/new/apartment/problem');
  await page.getByLabel('Place', { exact: true }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'desk-own-address', 'Send report');

  await openDemoRequest(page, 'apartment', 'demo-socket');
  await saveScreenshot(page, 'desk-done', 'It’s not fixed');
  await clickButton(page, 'It’s not fixed');
  await saveScreenshot(page, 'desk-follow-up-form', /^We’re sorry/);
  await page.getByLabel('Description').fill('The socket has come loose again.');
  await clickButton(page, 'Send report');
  await saveScreenshot(page, 'desk-follow-up', /^Follow-up to/);
});

test.describe('the gate', () => {
  async function saveLookup(page: Page, search: string, name: string, expectedText: string) {
    await page.getByLabel('Name, plate or code').fill(search);
    await saveScreenshot(page, `gate-${name}`, expectedText);
  }

  test('a guard’s day', async ({ page, context }) => {
    await signIn(page, 'executor@example.com');
    await clickButton(page, 'Gate');
    await saveScreenshot(page, 'gate', 'Aiko Tanaka');
    await saveLookup(page, 'LD482', 'early', 'Not valid yet');
    await saveLookup(page, 'KM77', 'expired', 'Expired');
    await saveLookup(page, 'XT905', 'revoked', 'Revoked');
    await saveLookup(page, 'ZZ1', 'unknown', 'No pass found');

    await page.getByLabel('Name, plate or code').fill('schonberger');
    await clickButton(page, 'Maximilian');
    await saveScreenshot(page, 'gate-check-in', 'Valid pass');
    await clickButton(page, /^Check in$/);
    await saveScreenshot(page, 'gate-checked-in', 'Aiko Tanaka');

    await context.setOffline(true);
    await saveLookup(page, 'aiko', 'offline', 'Aiko Tanaka');
  });
});
