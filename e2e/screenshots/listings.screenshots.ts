import { test } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

const TITLE = 'Patent strategy for start-ups';

test('finding and contacting an expert', async ({ page }) => {
  await signIn(page, 'office@example.com');
  await clickButton(page, 'Experts');
  await saveScreenshot(page, 'listings-public', TITLE);
  await page.getByRole('radio', { name: 'Law' }).click();
  await page.getByLabel('Subject or expert’s name').fill('okafor pat');
  await saveScreenshot(page, 'listings-search', TITLE);

  await clickButton(page, TITLE);
  await saveScreenshot(page, 'listings-detail', 'Contact');
  await clickButton(page, 'Contact');
  await saveScreenshot(page, 'listings-thread', /^Gladly/);
});

test("an expert's listings and enquiries", async ({ page }) => {
  await signIn(page, 'expert@example.com');
  await saveScreenshot(page, 'home-expert', 'Documents, listings');
  await clickButton(page, 'Documents, listings');
  await page.getByRole('tab', { name: 'Listings' }).click();
  await saveScreenshot(page, 'listings-own', '3 active');
  await clickButton(page, `Options for ${TITLE}`);
  await saveScreenshot(page, 'listings-options', 'Archive');
  await clickButton(page, 'Edit');
  await saveScreenshot(page, 'listings-edit', 'Description');
  await clickButton(page, 'Back');

  await page.getByRole('radio', { name: 'Archived' }).click();
  await clickButton(page, /^Trade mark/);
  await saveScreenshot(page, 'listings-archived', 'Restore');
  await page.goto('/sections/expert/chat');
  await saveScreenshot(page, 'listings-enquiries', 'Sofia Marin');
  await page.goto('/notifications');
  await saveScreenshot(page, 'listings-notification', /^Sofia Marin: /);
});

test('the first listing', async ({ page }) => {
  await signIn(page, (await callFactory('createMember', { section: 'expert' })).email);
  await page.goto('/sections/expert/listings');
  await saveScreenshot(page, 'listings-empty', 'No listings yet');
  await clickButton(page, 'New listing');
  await page.getByLabel('Title').fill('Tax');
  await clickButton(page, 'Publish');
  await saveScreenshot(page, 'listings-new', /at least 5/);
});

test('Home with zero to four sections', async ({ page }) => {
  const user = await callFactory('createUser');
  await signIn(page, user.email);
  await saveScreenshot(page, 'home-sections-0', 'No services yet');

  const accounts = [
    { section: 'school', name: 'Mia Novak' },
    { section: 'apartment', name: 'Linden Court 31' },
    { section: 'office', name: 'Novak Instruments' },
  ];
  for (const [index, { section, name }] of accounts.entries()) {
    const { id: billingAccountId } = await callFactory('createBillingAccount', { section, name });
    await callFactory('createMembership', {
      userId: user.id,
      section,
      role: 'member',
      billingAccountId,
    });
    await page.reload();
    await saveScreenshot(page, `home-sections-${index + 1}`, new RegExp(`^${section}$`, 'i'));
  }

  await callFactory('createMembership', { userId: user.id, section: 'expert', role: 'member' });
  await page.reload();
  await saveScreenshot(page, 'home-sections-4', 'Expert');
});
