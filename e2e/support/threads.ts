import { expect, type Page } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { createOfficeThread } from '../../test/support/threads';
import { clickButton, getVisibleText, signIn } from './app';

/** Signs in as a parent who has read "Message 1" to "Message `messageCount`". */
export async function signInWithHistory(page: Page, messageCount: number) {
  const { parent, manager, thread } = await createOfficeThread();
  const history = { threadId: thread.id, senderId: manager.id, messageCount };
  await callFactory('createMessageHistory', history);
  await callFactory('markThreadRead', { threadId: thread.id, userId: parent.id });
  await signIn(page, parent.email);
  return { parent, manager, thread };
}

export async function sendText(page: Page, text: string) {
  await page.getByLabel('Message', { exact: true }).fill(text);
  await clickButton(page, /^Send$/);
}

export function countMountedMessages(page: Page) {
  return page.getByText(/^Message \d+$/).count();
}

/** Scrolls up until the row with `text` is mounted. */
export async function scrollUpTo(page: Page, text: string) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    expect(await getVisibleText(page, text).isVisible()).toBe(true);
  }).toPass({ intervals: [20] });
}

/** Returns the vertical position of `text` once scrolling has stopped. */
export async function getStableTop(page: Page, text: string) {
  const element = await getVisibleText(page, text).elementHandle();
  await element.waitForElementState('stable');
  return (await element.boundingBox()).y;
}
