/* eslint-env browser */
import { expect, test } from '@playwright/test';
import { callFactory } from '../test/support/testServer';
import { clickButton, getVisibleText, signIn } from './support/app';

test.use({ viewport: { width: 1280, height: 900 } });

test('one click on a demo user signs in', async ({ page }) => {
  await page.goto('/');

  await clickButton(page, 'Parent of Mia and Leo');

  await expect(getVisibleText(page, '€1,431.50')).toBeVisible();
});

test('the push script shows a browser notification', async ({ page }) => {
  const user = await callFactory('createUser');
  await callFactory('createNotification', { userId: user.id, subject: 'Museum trip' });
  const alertBodies = [];
  await page.exposeFunction('recordAlertBody', body => alertBodies.push(body));
  await page.addInitScript(() => {
    window.Notification = class extends Notification {
      // Chromium's headless shell reports "denied" even after `grantPermissions`.
      static permission = 'granted';

      constructor(title, options) {
        super(title, options);
        window.recordAlertBody(options.body);
      }
    };
  });
  await signIn(page, user.email);

  await clickButton(page, 'Replay the latest alerts');

  await expect.poll(() => alertBodies).toContain('Museum trip');
});
