import { test, type Page } from '@playwright/test';
import { callApi, callFactory } from '../../test/support/testServer';
import { createOfficeThread, postMessage } from '../../test/support/threads';
import { clickButton, signIn } from '../support/app';
import { choosePhotos, renderPhoto } from '../support/photos';
import { saveScreenshot } from '../support/screenshots';
import { sendText } from '../support/threads';

const GREETING = 'Good morning. How can we help?';

/** Lets the server process the next POST to `url`, and then takes the phone offline. */
async function dropNextResponse(page: Page, url: string) {
  await page.route(
    url,
    async route => {
      await route.fetch();
      await page.context().setOffline(true);
      await route.abort();
    },
    { times: 1 },
  );
}

async function openOfficeThread(page: Page) {
  const { parent, manager, thread } = await createOfficeThread();
  await postMessage(manager, thread, GREETING);
  await callFactory('markThreadRead', { threadId: thread.id, userId: parent.id });
  await signIn(page, parent.email);
  await page.getByRole('tab', { name: 'Chats' }).click();
  const messagesLoaded = page.waitForResponse('**/messages?*');
  await clickButton(page, 'School office');
  await messagesLoaded;
}

test('a message whose response was lost', async ({ page }) => {
  await openOfficeThread(page);
  await dropNextResponse(page, '**/messages');
  await sendText(page, 'Mia is ill today.');
  await saveScreenshot(page, 'queue-message-unconfirmed', /^This may already have been delivered/);
  await clickButton(page, 'Discard');
  await saveScreenshot(page, 'queue-message-discard', 'Discard this message?');

  await clickButton(page, 'Cancel');
  await clickButton(page, 'Back');
  await clickButton(page, 'Support');
  await sendText(page, 'Is the pool open?');
  await clickButton(page, 'Back');
  await saveScreenshot(page, 'queue-chats', 'You: Is the pool open?');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, 'Sign out');
  await saveScreenshot(page, 'queue-sign-out', 'Sign out without sending?');
});

test('a photo whose upload fails', async ({ page }) => {
  await openOfficeThread(page);
  const problem = { status: 500, code: 'unexpected', retryAfterSeconds: 600 };
  await page.route('**/uploads?*', route => route.fulfill({ status: 500, json: problem }));
  await clickButton(page, 'Add a photo');
  await choosePhotos(page, [await renderPhoto('childDrawing')]);
  await sendText(page, 'Mia’s drawing for the fair.');
  await sendText(page, 'Is it big enough?');
  await saveScreenshot(page, 'queue-upload-failed', /^A photo couldn’t be uploaded yet/);
});

test('a taxi order whose response was lost', async ({ page, context }) => {
  const tenant = await callFactory('createTenant');
  await signIn(page, tenant.email);
  await page.goto('/sections/apartment/services');
  await clickButton(page, 'Taxi');
  await page.getByLabel('Pickup', { exact: true }).fill('Linden Court');
  await page.getByLabel('Drop-off', { exact: true }).fill('Technopark');
  await dropNextResponse(page, '**/requests');
  await clickButton(page, 'Order taxi');
  await saveScreenshot(page, 'queue-request-unconfirmed', 'Not confirmed yet');
  await clickButton(page, 'Discard');
  await saveScreenshot(page, 'queue-request-discard', 'Discard this request?');
  await clickButton(page, 'Yes, discard');
  await saveScreenshot(page, 'queue-request-discarding', 'Discarding');

  const { body } = await callApi(tenant, 'GET', '/requests');
  await callApi(await callFactory('createStaff'), 'POST', `/requests/${body.items[0].id}/accept`);
  await context.setOffline(false);
  await saveScreenshot(page, 'queue-request-not-cancelled', 'Not cancelled');
});
