import { test } from '@playwright/test';
import { callFactory, getLatestCode, lockSignIn } from '../../test/support/testServer';
import { clickButton } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('unlocking sign-in', async ({ page }) => {
  const { email } = await callFactory('createParent', {
    displayName: 'Dr. Anna Schmidt',
    email: 'anna.schmidt@example.org',
  });
  const { unlockUrl } = await lockSignIn(email);
  await page.goto('/');
  await page.getByLabel('Email address').fill(email);
  await clickButton(page, 'Send code');
  await saveScreenshot(page, 'unlock-sign-in', 'Too many attempts');
  await page.getByLabel('Unlock key').fill('K7M2-QX9R-TW4D-HB6N');
  await clickButton(page, 'Send code');
  await saveScreenshot(page, 'unlock-sign-in-error', /^This key is mistyped/);

  await page.goto(unlockUrl.replace('quadra://', '/'));
  await saveScreenshot(page, 'unlock-sign-in-link', 'One more step');
  await clickButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor({ state: 'attached' });
  await page.getByLabel('6-digit code').fill(await getLatestCode(email));
  await saveScreenshot(page, 'home-name-with-title', 'Anna');
});
