import { test } from '@playwright/test';
import { callApi, callFactory, getLatestCode } from '../../test/support/testServer';
import { clickButton, getButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

const REPORTED_TITLE = 'Double your savings in 30 days';

test('signed-in phones', async ({ page }) => {
  await signIn(page, 'parent@example.com');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'account-settings', 'Privacy policy');
  await clickButton(page, /^Signed-in phones/);
  await saveScreenshot(page, 'account-phones', 'In use now');
  await clickButton(page, /^Sign out Google Pixel/);
  await saveScreenshot(page, 'account-phones-dialog', 'Yes, sign it out');
  await clickButton(page, 'Cancel');
});

test('changing the email address', async ({ page }) => {
  const user = await callFactory('createParent', { email: 'clara.vogel@example.org' });
  const newEmail = 'clara.vogel-lindqvist@northlight-instruments.example';
  await signIn(page, user.email);
  await page.goto('/settings/phones');
  await clickButton(page, 'Sign out all other phones');
  await clickButton(page, 'Yes, sign them out');
  await saveScreenshot(page, 'account-phones-alone', 'You are not signed in anywhere else.');

  await page.goto('/settings');
  await clickButton(page, /^Email address/);
  await page.getByLabel('New email address').fill(newEmail);
  await saveScreenshot(page, 'account-email', 'Send codes');
  await clickButton(page, 'Send codes');
  await page.getByLabel(`Code sent to ${user.email}`).waitFor({ state: 'attached' });
  await page.getByLabel(`Code sent to ${user.email}`).fill(await getLatestCode(user.email));
  await page.keyboard.type('123');
  await clickButton(page, 'Use the new address');
  await saveScreenshot(page, 'account-email-codes', 'Enter all 6 digits.');
  await page.getByLabel(`Code sent to ${newEmail}`).fill(await getLatestCode(newEmail));
  await clickButton(page, 'Use the new address');
  await saveScreenshot(page, 'account-email-changed', newEmail);
});

test("deleting a guest's data", async ({ page }) => {
  await page.goto('/');
  await saveScreenshot(page, 'account-welcome', 'Terms of use');
  await clickButton(page, 'Continue as guest');
  await clickButton(page, 'Support');
  await saveScreenshot(page, 'account-support', 'Terms of use');
  await clickButton(page, 'Privacy and terms');
  await saveScreenshot(page, 'account-support-options', 'Delete my data');
  await clickButton(page, 'Delete my data');
  await saveScreenshot(page, 'account-guest-deletion', 'Delete everything');
});

test("the server's deletion page", async ({ page }) => {
  const { email } = await callFactory('createParent', { email: 'jonas.brandt@example.org' });
  await page.goto(`${process.env.TEST_API_URL}/delete-account`);
  await saveScreenshot(page, 'account-page', 'Send code');
  await page.getByLabel('Email address').fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill('12');
  await clickButton(page, 'Delete my account');
  await saveScreenshot(page, 'account-page-code', 'Enter the 6 digits from the email.');
  await page.getByLabel('6-digit code').fill(await getLatestCode(email));
  await clickButton(page, 'Delete my account');
  await saveScreenshot(page, 'account-page-deleted', 'Your account is deleted');
});

test('reporting a listing', async ({ page }) => {
  await signIn(page, 'office@example.com');
  await page.goto('/experts');
  await page.getByLabel('Subject or expert’s name').fill('savings');
  await clickButton(page, REPORTED_TITLE);
  await clickButton(page, 'Report listing');
  await page.getByRole('radio', { name: 'Misleading or a scam' }).click();
  await saveScreenshot(page, 'listings-report', 'Send report');
});

test('taking a listing down', async ({ page }) => {
  const { listing } = await callFactory('createExpertWithListing', {
    displayName: 'Felix Sommer',
    title: 'Exam answers in advance',
    field: 'Education',
    description: 'Next week’s test papers, with solutions.',
  });
  await signIn(page, 'manager@example.com');
  await page.goto(`/listings/${listing.id}`);
  await clickButton(page, 'Take down');
  await page.getByLabel('Reason').fill('Selling test papers breaks our terms.');
  await saveScreenshot(page, 'listings-take-down', 'Yes, take it down');
  await clickButton(page, 'Yes, take it down');
  await page.getByRole('tab', { name: 'Home' }).waitFor();

  await page.goto('/staff/expert');
  await clickButton(page, /^Reported listings/);
  await saveScreenshot(page, 'listings-reported', '2 reports');
  await page.getByRole('radio', { name: 'Taken down' }).click();
  await saveScreenshot(page, 'listings-taken-down', 'Allow again');
});

test("an expert's listing that was taken down", async ({ page }) => {
  const { expert, listing } = await callFactory('createExpertWithListing');
  const manager = await callFactory('createManager', { section: 'expert' });
  await callApi(manager, 'POST', `/listings/${listing.id}/take-down`, {
    reason: 'Please state your qualification for legal advice.',
  });
  await signIn(page, expert.email);
  await page.goto('/sections/expert/listings');
  await saveScreenshot(page, 'listings-own-taken-down', 'Taken down');
  await page.goto('/notifications');
  await clickButton(page, /Your listing was taken down/);
  await saveScreenshot(page, 'listings-takedown-reason', /^Please state/);
});
