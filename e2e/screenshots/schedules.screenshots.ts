import { test } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, getButton, signIn } from '../support/app';
import { navigateInPage } from '../support/routes';
import { saveScreenshot } from '../support/screenshots';

test('repeating invoices', async ({ page }) => {
  await signIn(page, (await callFactory('createManager')).email);
  await navigateInPage(page, '/staff/school/billing/schedules');
  await saveScreenshot(page, 'schedules-list', 'Homework club');
  await clickButton(page, /^Tuition/);
  await clickButton(page, 'Preview');
  await saveScreenshot(page, 'schedules-preview', /^And \d+ more$/);
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');

  await clickButton(page, 'Homework club');
  await saveScreenshot(page, 'schedules-detail', 'Preview');
  await clickButton(page, '6 of 8 paid');
  await saveScreenshot(page, 'schedules-period', 'Adam Novotný');
  await clickButton(page, 'Back');
  await clickButton(page, 'Pause');
  await clickButton(page, 'Yes, pause');
  await saveScreenshot(page, 'schedules-paused', 'Resume');
  await clickButton(page, 'Edit repeating invoice');
  await saveScreenshot(page, 'schedules-edit', 'Individual students');
  await clickButton(page, /^Classes/);
  await page.getByRole('checkbox', { name: '7C' }).click();
  await saveScreenshot(page, 'schedules-classes', 'Done · 1 chosen');
});

test('a failed run, and the same page offline', async ({ page, context }) => {
  await signIn(page, (await callFactory('createManager')).email);
  await page.route(/billing-schedules\/[\w-]+$/, async route => {
    const response = await route.fetch();
    const schedule = await response.json();
    schedule.periods[0].status = 'failed';
    await route.fulfill({ response, json: schedule });
  });
  await navigateInPage(page, '/staff/school/billing/schedules');
  await clickButton(page, /^Tuition/);
  await saveScreenshot(page, 'schedules-failed', 'Waiting to go out');
  await page.unrouteAll();
  await context.setOffline(true);
  await saveScreenshot(page, 'schedules-offline', /^Offline/);
});

test('a new repeating invoice', async ({ page }) => {
  await signIn(page, (await callFactory('createManager', { section: 'office' })).email);
  await navigateInPage(page, '/staff/office/billing/schedules');
  await saveScreenshot(page, 'schedules-empty', 'No repeating invoices yet');
  await clickButton(page, 'New repeating invoice');
  await saveScreenshot(page, 'schedules-new', 'All companies');
  await page.getByLabel('Title').fill('Server room');
  await page.getByLabel('Days to pay').fill('60');
  await page.getByRole('radio', { name: 'A total to divide' }).click();
  await page.getByLabel('Description, line 1').fill('Rack space');
  await page.getByLabel('Price (EUR), line 1').fill('5000');
  await saveScreenshot(page, 'schedules-new-prices', '€5,000.00');
  await page.getByRole('tab', { name: 'Only some' }).click();
  await clickButton(page, /^Companies/);
  await page.getByRole('checkbox', { name: 'Kestrel Optics' }).click();
  await clickButton(page, /^Done/);
  await page.getByRole('tab', { name: 'Chosen dates' }).click();
  await clickButton(page, 'Add a date');
  await page.getByRole('dialog').getByRole('radio', { disabled: false }).last().click();
  await saveScreenshot(page, 'schedules-new-dates', 'Due dates');
  await page.getByRole('tab', { name: 'Every month' }).click();
  await clickButton(page, 'Save');
  await saveScreenshot(page, 'schedules-confirm', 'Save and issue');
  await clickButton(page, 'Save and issue');
  await saveScreenshot(page, 'schedules-issued', '0 of 1 paid');
});

test('standing discounts', async ({ page }) => {
  await signIn(page, (await callFactory('createManager')).email);
  await navigateInPage(page, '/staff/school/accounts');
  await page.getByLabel(/^Name, class/).fill('Leo Novak');
  await clickButton(page, /Leo Novak/);
  await getButton(page, 'Add a standing discount').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'discounts-student', 'Sibling discount');
  await clickButton(page, /^Sibling discount/);
  await saveScreenshot(page, 'discounts-form', 'Percent off');
});

test("a tenant's rent", async ({ page }) => {
  await signIn(page, 'tenant@example.com');
  await navigateInPage(page, '/sections/apartment/contracts');
  await clickButton(page, '14 Linden Court');
  await saveScreenshot(page, 'contracts-rent', 'Next payment');
  await clickButton(page, 'All months');
  await saveScreenshot(page, 'contracts-rent-months', '€1,010.00');
});

test('rent for the manager', async ({ page }) => {
  await signIn(page, 'manager@example.com');
  await navigateInPage(page, '/staff/apartment/contracts?tab=ending');
  await saveScreenshot(page, 'contracts-ending', 'Ending soon');
  await page.getByRole('tab', { name: 'Ended' }).click();
  await clickButton(page, 'Sandoval household');
  await getButton(page, 'Reopen contract').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'contracts-ended-early', 'Archive Sandoval household');
  await clickButton(page, /^Credit/);
  await saveScreenshot(page, 'contracts-rent-credit', 'Reason');
  await clickButton(page, 'Back');
  await clickButton(page, /^Archive/);
  await saveScreenshot(page, 'contracts-archive', /Sandoval household/);

  await navigateInPage(page, '/staff/apartment/contracts?tab=active');
  await clickButton(page, '14 Linden Court');
  await clickButton(page, 'Edit rent');
  await saveScreenshot(page, 'contracts-rent-form', 'Due on day');
});
