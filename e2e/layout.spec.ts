import { expect, test } from '@playwright/test';
import { callFactory } from '../test/support/testServer';
import { getVisibleText, signIn } from './support/app';
import { navigateInPage } from './support/routes';

test.use({ viewport: { width: 320, height: 844 } });

test('a filter scrolls to its preselected chip', async ({ page }) => {
  await signIn(page, 'staff@example.com');

  await navigateInPage(page, '/staff/city/events');

  await expect(page.getByRole('radio', { name: 'City' })).toBeInViewport({ ratio: 1 });
});

test("a row's badge moves below a long title", async ({ page }) => {
  const childName = 'Konstantinos Papadimitrakopoulos-Featherstone';
  await signIn(page, (await callFactory('createParent', { childName })).email);

  await navigateInPage(page, '/memberships');

  const titleBox = await getVisibleText(page, childName).boundingBox();
  const badgeBox = await getVisibleText(page, 'Active').boundingBox();
  expect(badgeBox.y).toBeGreaterThan(titleBox.y + titleBox.height);
});
