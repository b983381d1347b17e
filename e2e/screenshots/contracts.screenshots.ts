import { test } from '@playwright/test';
import { callApi, callFactory } from '../../test/support/testServer';
import { clickButton, getButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test("a tenant's contracts", async ({ page, context }) => {
  await signIn(page, 'tenant@example.com');
  await page.goto('/sections/apartment/contracts');
  await saveScreenshot(page, 'contracts-list', 'Parking space P-22');
  await clickButton(page, '14 Linden Court');
  await saveScreenshot(page, 'contracts-detail', 'Read the contract');

  const session = await context.newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: 3000,
    uploadThroughput: -1,
  });
  await clickButton(page, 'Read the contract');
  await saveScreenshot(page, 'contracts-pdf-progress', /KB of/);
  await getButton(page, 'Share').waitFor();
  await session.detach();
  await clickButton(page, 'Back');
  await context.setOffline(true);
  await clickButton(page, 'Read the contract');
  await saveScreenshot(page, 'contracts-pdf-offline', 'Share');
});

test('an office lease', async ({ page }) => {
  await signIn(page, 'office@example.com');
  await page.goto('/sections/office/contracts');
  await clickButton(page, 'suite 207');
  await saveScreenshot(page, 'contracts-office', 'Read the contract');
});

test('a tenant without a contract', async ({ page }) => {
  await signIn(page, (await callFactory('createTenant')).email);
  await page.goto('/sections/apartment/contracts');
  await saveScreenshot(page, 'contracts-empty', 'No contracts yet');
  // The preview has no system text size.
  await page.addStyleTag({ content: '[role="tab"] [dir="auto"] { zoom: 2 }' });
  await saveScreenshot(page, 'contracts-large-tabs', 'No contracts yet');
});

test("a manager's contracts", async ({ page }) => {
  await signIn(page, (await callFactory('createManager', { section: 'apartment' })).email);
  await page.goto('/staff/apartment/contracts');
  await saveScreenshot(page, 'contracts-staff-list', 'Okafor household');
  await clickButton(page, 'Okafor household');
  await clickButton(page, 'End contract early');
  await saveScreenshot(page, 'contracts-staff-end', 'End this contract today?');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Edit contract');
  await getButton(page, 'Tap to replace').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'contracts-staff-edit', 'Signed contract');
  await clickButton(page, 'Last day');
  await saveScreenshot(page, 'contracts-staff-date', 'Next year');

  await page.goto('/staff/apartment/contracts');
  await clickButton(page, 'New contract');
  await clickButton(page, 'Add contract');
  await saveScreenshot(page, 'contracts-staff-errors', 'Fill in this field.');
});

test("a manager's properties", async ({ page }) => {
  await signIn(page, (await callFactory('createManager', { section: 'apartment' })).email);
  await page.goto('/staff/apartment/properties');
  await saveScreenshot(page, 'properties-list', 'No contract');
  await clickButton(page, '14 Linden Court');
  await saveScreenshot(page, 'properties-detail', 'Active');
  await clickButton(page, 'Edit property');
  await saveScreenshot(page, 'properties-form', 'Address');
  await page.goto('/staff/apartment/accounts');
  await clickButton(page, 'Okafor household');
  await saveScreenshot(page, 'properties-account', '3 Linden Court, ground floor');
});

test('a contract that starts later', async ({ page }) => {
  const { tenant } = await callFactory('createTenantWithContract');
  const property = await callFactory('createProperty', { label: '1 Alder Yard, flat 2' });
  await callFactory('createContract', {
    billingAccountId: tenant.billingAccountId,
    propertyId: property.id,
    startDate: '2030-03-01',
    endDate: '2031-02-28',
  });
  await signIn(page, tenant.email);
  await page.goto('/sections/apartment/contracts');
  await saveScreenshot(page, 'contracts-upcoming', 'Starting later');
  await clickButton(page, property.label);
  await saveScreenshot(page, 'contracts-upcoming-detail', 'Read the contract');
});

test('a contract for a tenant who has not joined', async ({ page }) => {
  const account = await callFactory('createBillingAccount', {
    section: 'apartment',
    name: 'Weber household',
  });
  await signIn(page, (await callFactory('createManager', { section: 'apartment' })).email);
  await page.goto(`/staff/apartment/accounts/${account.id}`);
  await clickButton(page, 'Contracts');
  await clickButton(page, 'New contract');
  await page.getByText(/nobody is notified/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'contracts-staff-not-joined', /nobody is notified/);
});

test('a contract that another manager edits', async ({ page }) => {
  const manager = await callFactory('createManager', { section: 'apartment' });
  const { contract } = await callFactory('createTenantWithContract');
  const { billingAccountId } = await callFactory('createTenant', {
    accountName: 'Silva household',
  });
  await signIn(page, manager.email);
  await page.goto(`/contracts/${contract.id}`);
  await clickButton(page, 'Edit contract');
  await page.getByLabel('Contract number').fill('TA-2027-204');
  await callApi(manager, 'PUT', `/contracts/${contract.id}`, { ...contract, billingAccountId });
  await clickButton(page, 'Save');
  await saveScreenshot(page, 'contracts-staff-conflict', 'Check the form');
  await clickButton(page, 'Check the form');
  await saveScreenshot(page, 'contracts-staff-merged', 'See what changed');
});
