import { test, type Page } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

async function openSchoolTool(page: Page, toolName: RegExp) {
  await signIn(page, 'manager@example.com');
  await clickButton(page, /^School/);
  await clickButton(page, toolName);
}

test('own memberships and account deletion', async ({ page }) => {
  const user = await callFactory('createUser', {
    displayName: 'Nora Falk',
    email: 'nora.falk@example.org',
  });
  const { code } = await callFactory('createInvitation', { childName: 'Ida Falk' });
  await signIn(page, user.email);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, /^Memberships/);

  await page.getByLabel('Invitation code', { exact: true }).fill('K7M2Q-X9RTW');
  await clickButton(page, 'Link membership');
  await saveScreenshot(page, 'memberships-code-error', /recognise that code/);
  await callFactory('createMembership', {
    userId: user.id,
    section: 'expert',
    role: 'member',
    status: 'revoked',
  });
  await page.getByLabel('Invitation code', { exact: true }).fill(code);
  await clickButton(page, 'Link membership');
  await saveScreenshot(page, 'memberships-pending', 'Waiting for approval');

  await clickButton(page, 'Back');
  await clickButton(page, 'Delete account');
  await saveScreenshot(page, 'delete-account', 'What happens');
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Yes, delete');
  await page.getByLabel('Email address').waitFor();
});

test('members', async ({ page }) => {
  await openSchoolTool(page, /^Members/);
  await clickButton(page, 'Select all');
  await saveScreenshot(page, 'members-pending', 'Clear selection');
  await clickButton(page, /^Approve \d/);
  await saveScreenshot(page, 'members-bulk-approval', 'Yes, approve');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Emre Arslan');
  await saveScreenshot(page, 'member-pending', 'Invited as');
  await clickButton(page, 'Close');

  await page.getByRole('tab', { name: /^Active/ }).click();
  await page.getByLabel('Name, email or phone').fill('novak');
  await saveScreenshot(page, 'members-active', 'Daniel Weber');
  await clickButton(page, 'Daniel Weber');
  await clickButton(page, 'Revoke access');
  await saveScreenshot(page, 'member-revocation', 'Yes, revoke');
});

test('invitations', async ({ page }) => {
  await openSchoolTool(page, /^Invitations/);
  await saveScreenshot(page, 'invitations', 'Service worker');
  await clickButton(page, 'New invitation');
  await clickButton(page, 'Invite as');
  await saveScreenshot(page, 'invitation-roles', 'Mentor');
  await page.getByRole('radio', { name: /^Parent/ }).click();
  await clickButton(page, 'Student: Choose');
  await saveScreenshot(page, 'account-picker', 'Anika Sharma');
  await page.getByRole('radio', { name: /^Anika Sharma/ }).click();
  await saveScreenshot(page, 'invitation-form', 'Create invitation');
  await clickButton(page, 'Create invitation');
  await saveScreenshot(page, 'invitation-open', 'Withdraw invitation');

  await clickButton(page, /^Email$/);
  await saveScreenshot(page, 'invitation-email', 'Send email');
  await clickButton(page, 'Back');
  await clickButton(page, 'Withdraw invitation');
  await clickButton(page, 'Yes, withdraw');
  await saveScreenshot(page, 'invitation-withdrawn', 'Invitation withdrawn');
});

test('billing accounts', async ({ page }) => {
  await openSchoolTool(page, /^Students/);
  await saveScreenshot(page, 'accounts', 'Anika Sharma');
  await page.getByLabel('Name, class or student ID').fill('ekberg');
  await clickButton(page, 'Tilda Ekberg');
  await saveScreenshot(page, 'account-detail', 'Open invitations');
  await clickButton(page, 'Edit student');
  await saveScreenshot(page, 'account-form', 'Add another email');
});

test('a conflicting edit of an account', async ({ page }) => {
  await openSchoolTool(page, /^Students/);
  await clickButton(page, 'Anika Sharma');
  await clickButton(page, 'Edit student');
  await page.getByLabel('Email 1').fill('meera.sharma@example.org');
  // A colleague's save arrives just before this one.
  await page.route(
    '**/billing-accounts/*',
    async route => {
      const postData = {
        ...route.request().postDataJSON(),
        contactEmails: ['raj.sharma@example.org'],
      };
      await route.fetch({ postData });
      await route.continue();
    },
    { times: 1 },
  );

  await clickButton(page, 'Save');
  await saveScreenshot(page, 'account-conflict', 'Changed while you were editing');
  await clickButton(page, 'Check the form');
  await saveScreenshot(page, 'account-merged', 'Email 2');
});

test('classes', async ({ page }) => {
  await openSchoolTool(page, /^Classes/);
  await saveScreenshot(page, 'classes', '5B');
  await clickButton(page, 'New class');
  await page.getByLabel('Class name').fill('10A');
  await clickButton(page, 'Mentor: No mentor');
  await page.getByRole('radio', { name: /^Ingrid Larsen/ }).click();
  await saveScreenshot(page, 'class-form', 'Class name');
  await clickButton(page, 'Add class');
  await clickButton(page, /^10A/);
  await saveScreenshot(page, 'class-empty', '10A');
  await clickButton(page, 'Remove class');
  await clickButton(page, 'Yes, remove');
  await page.getByRole('button', { name: 'New class' }).waitFor();
});
