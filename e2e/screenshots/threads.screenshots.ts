import { test } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { createOfficeThread, postMessage } from '../../test/support/threads';
import { clickButton, getButton, signIn } from '../support/app';
import { choosePhotos, renderPhoto } from '../support/photos';
import { saveScreenshot } from '../support/screenshots';
import { scrollUpTo, sendText, signInWithHistory } from '../support/threads';

const QUESTION = 'Hello, does invoice SCH-2027-0142 include lunches for February?';
const REPLY_TEXT = 'Good morning. Yes, it covers 35 lunches, up to 26 February.';
const LONG_PRESS = { delay: 700 };

async function createConversation() {
  const { parent, manager, thread } = await createOfficeThread();
  const question = await postMessage(parent, thread, QUESTION);
  await callFactory('markThreadRead', { threadId: thread.id, userId: manager.id });
  await postMessage(manager, thread, REPLY_TEXT);
  return { parent, manager, thread, question };
}

test('queued, failed and overlong messages', async ({ page, context }) => {
  const { parent, thread } = await createConversation();
  await signIn(page, parent.email);
  await page.goto(`/threads/${thread.id}`);
  await page.getByText(REPLY_TEXT).waitFor();
  await context.setOffline(true);
  await sendText(page, 'Thank you, I will pay it today.');
  await saveScreenshot(page, 'thread-offline', 'Queued');

  const problem = { status: 400, code: 'unexpected' };
  await page.route('**/messages', route => route.fulfill({ status: 400, json: problem }));
  await context.setOffline(false);
  await clickButton(page, 'Edit');
  await saveScreenshot(page, 'thread-failed', 'Editing message');

  await clickButton(page, 'Cancel');
  await page.getByLabel('Message', { exact: true }).fill(`${QUESTION} `.repeat(64));
  await saveScreenshot(page, 'thread-too-long', /up to 4,000 characters/);
});

test('a class thread with photos', async ({ page }) => {
  const { threadId, mentor, parent, otherParent } = await callFactory('createClassThread', {
    name: '4C',
  });
  const thread = { id: threadId };
  await postMessage(mentor, thread, 'From this morning’s art lesson.', 'childDrawing');
  await postMessage(mentor, thread, 'Please send an apron on Monday.');
  await postMessage(otherParent, thread, 'Lovely! We have a spare one.');
  await postMessage(parent, thread, 'Could Mia borrow it?');
  await signIn(page, parent.email);
  await page.goto(`/threads/${threadId}`);
  await saveScreenshot(page, 'thread-class', 'Could Mia borrow it?');

  await clickButton(page, 'Add a photo');
  await choosePhotos(page, [await renderPhoto('childDrawing'), await renderPhoto('pothole')]);
  await clickButton(page, 'Add a photo');
  await saveScreenshot(page, 'thread-photos', 'Take a photo');
});

test("a manager's options, and a closed thread", async ({ page }) => {
  const { parent, manager, thread, question } = await createConversation();
  await callFactory('reportMessage', { messageId: question.id, userId: manager.id });
  await signIn(page, manager.email);
  await page.goto(`/threads/${thread.id}`);
  await getButton(page, QUESTION).click(LONG_PRESS);
  await saveScreenshot(page, 'thread-options', 'Message options');
  await clickButton(page, 'Remove message');
  await saveScreenshot(page, 'thread-remove', 'Remove this message?');

  const { membershipId } = parent;
  await callFactory('setMembershipStatus', { membershipId, status: 'revoked' });
  await clickButton(page, 'Yes, remove');
  await saveScreenshot(page, 'thread-closed', /^You can no longer write/);
});

test("a former mentor's thread", async ({ page, context }) => {
  const { parent, mentor, schoolClass } = await callFactory('createClassThread');
  const target = { kind: 'mentor', mentorId: mentor.id };
  const thread = await callFactory('createThread', { userId: parent.id, ...target });
  await postMessage(mentor, thread, 'Mia did very well today.');
  await signIn(page, parent.email);
  await page.goto(`/threads/${thread.id}`);
  await page.getByText('Mia did very well today.').waitFor();
  await context.setOffline(true);
  await sendText(page, 'Mia is ill today.');
  await callFactory('replaceMentor', schoolClass);
  await context.setOffline(false);
  await saveScreenshot(page, 'thread-former-mentor', /^Your unsent message moves/);

  await clickButton(page, 'Write to Samuel Okafor');
  await saveScreenshot(page, 'thread-new-mentor', 'No messages yet');
});

test('a question about an invoice', async ({ page }) => {
  const { parent, invoice } = await callFactory('createParentWithInvoice');
  await signIn(page, parent.email);
  await page.goto(`/invoices/${invoice.id}`);
  await saveScreenshot(page, 'thread-invoice', 'Ask about this invoice');
  await clickButton(page, 'Ask about this invoice');
  await saveScreenshot(page, 'thread-invoice-draft', 'No messages yet');
});

test("a guest's support thread", async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Continue as guest');
  await clickButton(page, 'Support');
  await saveScreenshot(page, 'thread-support', 'How can we help?');
});

test('the demo class thread', async ({ page }) => {
  await signIn(page, 'parent@example.com');
  await page.getByRole('tab', { name: 'Chats' }).click();
  await clickButton(page, 'Class 5B');
  await saveScreenshot(page, 'thread-demo', /^\d+ members$/);
});

test('a new message while the list is scrolled up', async ({ page }) => {
  const { manager, thread } = await signInWithHistory(page, 40);
  await page.goto(`/threads/${thread.id}`);
  await page.getByText('Message 40').waitFor();
  await scrollUpTo(page, 'Message 15');
  await postMessage(manager, thread, REPLY_TEXT);
  await getButton(page, /new message/).waitFor();
  await saveScreenshot(page, 'thread-scrolled', 'Administration');
});
