import { test } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test("a parent's chats", async ({ page, context }) => {
  await signIn(page, 'parent@example.com');
  await page.getByRole('tab', { name: 'Chats' }).click();
  await saveScreenshot(page, 'chats', 'Class 5B');

  await context.setOffline(true);
  await saveScreenshot(page, 'chats-offline', /^Offline/);
  await context.setOffline(false);

  await page.goto('/sections/school/chat');
  await saveScreenshot(page, 'chats-hub', 'Class 5B');
});

test("unread counts on a hub's five tabs", async ({ page }) => {
  const tenant = await callFactory('createTenant');
  const scope = { userId: tenant.id, section: 'apartment' };
  await callFactory('createNotificationSeries', { ...scope, count: 12 });
  await callFactory('createNotification', { ...scope, category: 'announcements' });
  const thread = await callFactory('createThread', { ...scope, kind: 'manager' });
  const staff = await callFactory('createStaff');
  await callFactory('createMessageHistory', {
    threadId: thread.id,
    senderId: staff.id,
    messageCount: 150,
  });
  await signIn(page, tenant.email);
  await page.goto('/sections/apartment/chat');
  await saveScreenshot(page, 'chats-hub-badges', 'Message 150');
});

test('a parent without chats', async ({ page }) => {
  const parent = await callFactory('createParent');
  await signIn(page, parent.email);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await saveScreenshot(page, 'chats-empty', 'No chats yet');
});

test("a manager's inboxes and reports", async ({ page }) => {
  await signIn(page, 'manager@example.com');
  await page.getByRole('tab', { name: 'Chats' }).click();
  await saveScreenshot(page, 'chats-staff', 'School inbox');
  await clickButton(page, 'School inbox');
  await saveScreenshot(page, 'chats-inbox', 'Elena Novak');

  await page.goto('/staff/school/reported-messages');
  await saveScreenshot(page, 'chats-reported', '2 reports');
  await clickButton(page, 'Remove');
  await saveScreenshot(page, 'chats-reported-remove', 'Remove this message?');
});

test('long names and many unread messages', async ({ page }) => {
  const { threadId, parent, mentor } = await callFactory('createClassThread', {
    name: '11 International Baccalaureate',
  });
  const sender = await callFactory('createParent', {
    displayName: 'Maximiliana Hohenberg-Lindqvist',
    billingAccountId: parent.billingAccountId,
  });
  const thread = await callFactory('createThread', {
    userId: sender.id,
    kind: 'mentor',
    mentorId: mentor.id,
  });
  await callFactory('createMessage', {
    threadId: thread.id,
    senderId: sender.id,
    text: '',
    picture: 'childDrawing',
  });
  await callFactory('createMessageHistory', { threadId, senderId: sender.id, messageCount: 150 });

  await signIn(page, mentor.email);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await saveScreenshot(page, 'chats-long', 'Maximiliana: Message 150');
});
