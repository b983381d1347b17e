import type { Page } from '@playwright/test';
import { callApi, callFactory } from '../../test/support/testServer';

/** `clientId` names a scenario in server/dev/demo/. */
export async function openDemoRequest(page: Page, section: string, clientId: string) {
  const admin = await callFactory('createAdmin');
  const { body } = await callApi(
    admin,
    'GET',
    `/requests/queue?section=${section}&clientId=${clientId}`,
  );
  await page.goto(`/requests/${body.items[0].id}`);
}
