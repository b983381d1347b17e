import { randomUUID } from 'node:crypto';
import { test } from '@playwright/test';
import { callApi, callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test("a parent's Home and news", async ({ page, context }) => {
  await signIn(page, 'parent@example.com');
  await saveScreenshot(page, 'news-home', 'Latest news');

  await clickButton(page, 'See all news');
  await saveScreenshot(page, 'news-all', 'The library stays open until 21:00');

  await clickButton(page, 'Science fair entries are open');
  await saveScreenshot(page, 'news-detail', 'the names of your team');

  await clickButton(page, 'Back');
  await context.setOffline(true);
  await clickButton(page, 'Drop-off moves to the gym entrance');
  await saveScreenshot(page, 'news-detail-offline', /^Offline/);
});

test("a tenant's News tab, and a removed item", async ({ page }) => {
  await signIn(page, 'tenant@example.com');
  await page.goto('/sections/apartment/news');
  await saveScreenshot(page, 'news-tab', 'Announcements');

  await page.goto(`/news/${randomUUID()}`);
  await saveScreenshot(page, 'news-removed', 'No longer available');
});

test('the news editor', async ({ page }) => {
  await signIn(page, 'manager@example.com');
  await saveScreenshot(page, 'news-home-staff', 'Staff tools');
  await clickButton(page, 'School');
  await saveScreenshot(page, 'news-staff-hub', 'Inbox');
  await clickButton(page, 'Publish news and announcements');
  await saveScreenshot(page, 'news-manage', 'Robotics club reaches the regional final');

  await clickButton(page, 'Drop-off moves to the gym entrance');
  await clickButton(page, 'Edit post');
  await saveScreenshot(page, 'news-edit', 'Headline');
  await clickButton(page, 'Back');
  await clickButton(page, 'Remove post');
  await saveScreenshot(page, 'news-remove', 'Remove this post?');

  await page.goto('/staff/school/news/new');
  await page.getByRole('radio', { name: 'Announcement' }).click();
  await page.getByLabel('Headline').fill('School closes at 13:00 on Friday');
  await clickButton(page, 'Publish and notify');
  await saveScreenshot(page, 'news-new', 'Fill in this field.');
});

test('a post that a colleague has changed meanwhile', async ({ page }) => {
  const staff = await callFactory('createMember', { section: 'office', role: 'staff' });
  const item = await callFactory('createNewsItem', {
    section: 'office',
    title: 'Power test on Monday',
  });
  await signIn(page, staff.email);
  await page.goto(`/news/${item.id}/edit`);
  await page.getByLabel('Text').fill('The lifts will not run between 7:00 and 8:00.');
  await callApi(staff, 'PUT', `/news/${item.id}`, {
    title: 'Power test on Tuesday',
    body: 'The test has moved to Tuesday morning. Please save your work before you leave on Monday.',
  });

  await clickButton(page, 'Save');
  await saveScreenshot(page, 'news-changed', 'Changed while you were editing');
  await clickButton(page, 'Check the form');
  await saveScreenshot(page, 'news-changed-form', 'See what changed');
  await callApi(staff, 'DELETE', `/news/${item.id}`);
});

test('a post whose response was lost', async ({ page }) => {
  await signIn(page, 'manager@example.com');
  await page.goto('/staff/office/news/new');
  await page.getByLabel('Headline').fill('The car park closes on Friday');
  await page.getByLabel('Text').fill('Please use the north gate.');
  await page.route('**/api/news', route => route.fetch().then(() => route.abort()), { times: 1 });
  await clickButton(page, 'Publish');
  await saveScreenshot(page, 'news-outcome-unknown', /^The connection dropped/);

  await page.getByRole('radio', { name: 'Announcement' }).click();
  await clickButton(page, 'Publish and notify');
  await saveScreenshot(page, 'news-already-saved', 'Your earlier version went through');
});
