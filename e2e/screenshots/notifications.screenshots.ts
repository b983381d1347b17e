import { test } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('notifications and their settings', async ({ page, context }) => {
  await signIn(page, 'parent@example.com');
  await saveScreenshot(page, 'home-unread', 'My services');
  await clickButton(page, 'Notifications');
  await saveScreenshot(page, 'notifications', 'Today');

  await context.setOffline(true);
  await saveScreenshot(page, 'notifications-offline', /^Offline/);
  await context.setOffline(false);

  await clickButton(page, 'Notification settings');
  await page.getByRole('switch', { name: 'Memberships: email' }).click();
  await saveScreenshot(page, 'notification-settings', 'Get alerts on this phone');
  await context.grantPermissions([]);
  await clickButton(page, 'Allow alerts');
  await saveScreenshot(page, 'notification-settings-denied', 'Alerts are off for this phone');
  await context.grantPermissions(['notifications']);
  await page.reload();
  await saveScreenshot(page, 'notification-settings-granted', 'Alerts are on for this phone');
});

test('no notifications, then many', async ({ page }) => {
  const parent = await callFactory('createParent', { displayName: 'Maximiliana Hohenberg' });
  await signIn(page, parent.email);
  await clickButton(page, 'Notifications');
  await saveScreenshot(page, 'notifications-empty', 'No notifications yet');

  await callFactory('createNotificationSeries', {
    userId: parent.id,
    count: 120,
    subject: 'Residential language course and examination fees · Konstantin Hohenberg-Lindqvist',
  });
  await saveScreenshot(page, 'notifications-long', '120 unread');
  await clickButton(page, 'Back');
  await saveScreenshot(page, 'home-unread-many', '99+');
});
