import { expect, test, type Page } from '@playwright/test';
import { postMessage } from '../test/support/threads';
import { getButton, getVisibleText } from './support/app';
import { navigateInPage } from './support/routes';
import {
  countMountedMessages,
  getStableTop,
  scrollUpTo,
  sendText,
  signInWithHistory,
} from './support/threads';

test.describe.configure({ mode: 'parallel' });

async function openLongThread(page: Page) {
  const records = await signInWithHistory(page, 5000);
  await navigateInPage(page, `/threads/${records.thread.id}`);
  await expect(getVisibleText(page, 'Message 5000')).toBeInViewport();
  return records;
}

test('a thread of 5,000 messages mounts only the rows near the viewport', async ({ page }) => {
  await openLongThread(page);

  await scrollUpTo(page, 'Message 4800');

  expect(await countMountedMessages(page)).toBeLessThan(40);
});

test('older messages load without moving the visible ones', async ({ page }) => {
  await openLongThread(page);
  const heldRequest = new Promise(resolve =>
    page.route('**/messages?cursor=*', resolve, { times: 1 }),
  );
  await scrollUpTo(page, 'Message 4952');
  await getVisibleText(page, 'Message 4952').scrollIntoViewIfNeeded();
  const topBeforeLoad = await getStableTop(page, 'Message 4955');

  await (await heldRequest).continue();

  await expect(getVisibleText(page, 'Message 4951')).toBeVisible();
  expect(Math.abs((await getStableTop(page, 'Message 4955')) - topBeforeLoad)).toBeLessThanOrEqual(
    1,
  );
});

test('a new message does not move a list that is scrolled up', async ({ page }) => {
  const { manager, thread } = await openLongThread(page);
  await scrollUpTo(page, 'Message 4930');
  const topBeforeMessage = await getStableTop(page, 'Message 4930');

  await postMessage(manager, thread, 'The trip is on Friday');

  await expect(getButton(page, 'Go to 1 new message')).toBeVisible();
  expect(
    Math.abs((await getStableTop(page, 'Message 4930')) - topBeforeMessage),
  ).toBeLessThanOrEqual(1);
});

test('sending from further up scrolls to the new message', async ({ page }) => {
  await openLongThread(page);
  await scrollUpTo(page, 'Message 4930');

  await sendText(page, 'Thank you');

  await expect(getButton(page, /Thank you, .* Sent$/)).toBeInViewport({ ratio: 1 });
});

test('the latest message stays visible when a keyboard shortens the screen', async ({ page }) => {
  await openLongThread(page);

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(getVisibleText(page, 'Message 5000')).toBeInViewport({ ratio: 1 });
});

test('the latest message stays visible when the photo buttons open', async ({ page }) => {
  await openLongThread(page);

  await getButton(page, 'Add a photo').click();

  await expect(getButton(page, 'Choose photos')).toBeVisible();
  await expect(getVisibleText(page, 'Message 5000')).toBeInViewport({ ratio: 1 });
});
