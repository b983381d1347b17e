import { test } from '@playwright/test';
import { callFactory, getLatestCode } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('guest Home, and a members-only link', async ({ page }) => {
  const parent = await callFactory('createParent');
  await page.goto('/');
  await clickButton(page, 'Continue as guest');
  await saveScreenshot(page, 'home-guest', 'Open to everyone');

  await page.goto('/notifications');
  await saveScreenshot(page, 'welcome-link', 'Your link opens once you have signed in.');
  await page.getByLabel('Email address').fill(parent.email);
  await clickButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor({ state: 'attached' });
  await page.getByLabel('6-digit code').fill(await getLatestCode(parent.email));
  await page.getByText('No notifications yet').waitFor();
  await clickButton(page, 'Back');
  await saveScreenshot(page, 'home-parent', 'My services');
});

test("an executor's Home", async ({ page }) => {
  await signIn(page, 'executor@example.com');
  await saveScreenshot(page, 'home-executor', 'My work');
});

test("a mentor's Home", async ({ page }) => {
  await signIn(page, 'mentor@example.com');
  await saveScreenshot(page, 'home-mentor', 'My services');
});

test('sign-out with an unsent request', async ({ page, context }) => {
  await signIn(page, 'office@example.com');
  await page.goto('/requests/new/office/guest_pass');
  await page.getByLabel('Guest’s name').fill('Priya Nair');
  await context.setOffline(true);
  await clickButton(page, 'Request pass');
  await page.getByText(/^Saved\./).click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, 'Sign out');
  await saveScreenshot(page, 'sign-out-unsent', 'Sign out without sending?');
});
