import { expect, test } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { createOfficeThread, getUnreadCount, postMessage } from '../../test/support/threads';
import { clickButton, getButton, getVisibleText, signIn } from '../support/app';
import { navigateInPage } from '../support/routes';
import { saveScreenshot } from '../support/screenshots';
import { sendText } from '../support/threads';

test('a manager starts a chat', async ({ page }) => {
  await signIn(page, 'manager@example.com');
  await page.getByRole('tab', { name: 'Chats' }).click();
  await clickButton(page, 'New chat');
  await saveScreenshot(page, 'new-chat', /^Parent of/);

  await page.getByLabel('Search name or class').fill('leo novak');
  await clickButton(page, 'Elena Novak');
  await sendText(page, 'The form is at www.example.org/forms/museum-trip, or call 030 23125 100.');
  await saveScreenshot(page, 'new-chat-links', 'www.example.org/forms/museum-trip');

  await page.goto('/staff/school/inbox');
  await page.getByLabel('Search name or class').fill('5b');
  await saveScreenshot(page, 'new-chat-inbox-search', 'Elena Novak');
  await page.goto('/staff/city/inbox');
  await saveScreenshot(page, 'new-chat-guests', /^Guest \d+$/);
});

test('a mentor starts a chat', async ({ page, context }) => {
  await signIn(page, 'mentor@example.com');
  await page.getByRole('tab', { name: 'Chats' }).click();
  await saveScreenshot(page, 'new-chat-mentor-chats', 'Class 5B');
  await clickButton(page, 'New chat');
  await saveScreenshot(page, 'new-chat-mentor', /^Parent of/);

  await context.setOffline(true);
  await clickButton(page, /Parent of/);
  await saveScreenshot(page, 'new-chat-offline', /^Offline/);
});

test("a student's page and a request's page", async ({ page }) => {
  const { author, staff, request } = await callFactory('createRequest', { type: 'certificate' });
  const { billingAccountId } = author;
  await callFactory('createParent', {
    billingAccountId,
    displayName: 'Maximilian Hohenberg-Lindqvist',
  });
  await signIn(page, staff.email);
  await page.goto(`/staff/school/accounts/${billingAccountId}`);
  await clickButton(page, 'Send a message');
  await saveScreenshot(page, 'new-chat-student', 'Who is it for?');

  await page.goto(`/requests/${request.id}`);
  await saveScreenshot(page, 'new-chat-request', 'Send a message');
});

test('130 unread messages', async ({ page }) => {
  const { parent, manager, thread } = await createOfficeThread();
  const history = { threadId: thread.id, senderId: manager.id };
  await callFactory('createMessageHistory', { ...history, messageCount: 100 });
  await callFactory('markThreadRead', { threadId: thread.id, userId: parent.id });
  await postMessage(manager, thread, 'The trip is on Friday');
  await callFactory('createMessageHistory', { ...history, messageCount: 129 });
  await signIn(page, parent.email);
  await navigateInPage(page, `/threads/${thread.id}`);
  await page.waitForResponse('**/read');
  await expect(getVisibleText(page, 'New messages')).toBeInViewport({ ratio: 1 });
  // A screenshot resizes the list, which can shift it by about a row.
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -80);
  await saveScreenshot(page, 'unread-first', 'New messages');

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await getUnreadCount(parent, thread)).toBe(0);
  }).toPass({ intervals: [100] });
  await saveScreenshot(page, 'unread-end', 'Message 129');
});

test('blocking and unblocking', async ({ page }) => {
  const { threadId, classThreadId, parent, otherParent, mentor } = await callFactory(
    'createMentorThread',
    { name: '3D' },
  );
  await postMessage(mentor, { id: classThreadId }, 'Please send an apron on Monday.');
  await postMessage(otherParent, { id: classThreadId }, 'Half price on phone cases!');
  await signIn(page, parent.email);
  await page.goto('/settings/blocked');
  await saveScreenshot(page, 'block-none', 'You haven’t blocked anyone');

  await page.goto(`/threads/${classThreadId}`);
  await getButton(page, /Half price/).click({ delay: 700 });
  await saveScreenshot(page, 'block-message-options', 'Block Nadia Sharma');
  await clickButton(page, 'Block Nadia Sharma');
  await saveScreenshot(page, 'block-confirm', 'Block Nadia Sharma?');
  await clickButton(page, 'Yes, block');
  await expect(page.getByText('Half price')).toHaveCount(0);

  await page.goto(`/threads/${threadId}`);
  await clickButton(page, 'Chat options');
  await saveScreenshot(page, 'block-chat-options', 'Block Ingrid Larsen');
  await clickButton(page, 'Block Ingrid Larsen');
  await clickButton(page, 'Yes, block');
  await saveScreenshot(page, 'block-thread', 'You blocked Ingrid Larsen');

  await page.goto('/settings/blocked');
  await saveScreenshot(page, 'block-list', 'Nadia Sharma');
});
