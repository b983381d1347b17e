import { test } from '@playwright/test';
import { getCalendar } from '../../test/support/calendar';
import { callApi, callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test("a parent's calendar and reminder", async ({ page, context }) => {
  await context.grantPermissions(['notifications']);
  await signIn(page, (await callFactory('createParent')).email);
  await clickButton(page, 'Events');
  await saveScreenshot(page, 'events-month', 'Book swap');

  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await clickButton(page, 'Parents’ evening');
  await saveScreenshot(page, 'events-detail', 'Add reminder');
  await clickButton(page, 'Add reminder');
  await saveScreenshot(page, 'events-reminder-sheet', 'Remind me');
  await page.getByRole('radio', { name: '1 hour before' }).click();
  await saveScreenshot(page, 'events-reminder-set', 'Remove reminder');
  await clickButton(page, 'Back');
  await saveScreenshot(page, 'events-upcoming', 'Reminder set');
});

test("a guest's calendar", async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await clickButton(page, 'Continue as guest');
  await clickButton(page, 'Events');
  await clickButton(page, 'Next month');
  await saveScreenshot(page, 'events-guest', 'Go to today');

  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await clickButton(page, 'Science and robotics festival');
  await clickButton(page, 'Add reminder');
  await page.getByRole('radio', { name: '1 day before' }).click();
  await saveScreenshot(page, 'events-reminder-denied', 'Notifications are turned off');
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  await context.setOffline(true);
  await saveScreenshot(page, 'events-offline', /^Offline/);
});

test('the Office calendar', async ({ page }) => {
  await signIn(page, (await callFactory('createTenant', { section: 'office' })).email);
  await page.goto('/sections/office/services');
  await saveScreenshot(page, 'events-office-services', 'Events calendar');
  await page.goto('/events/00000000-0000-4000-8000-000000000000');
  await saveScreenshot(page, 'events-missing', /^This event was cancelled/);
});

test('the staff editor', async ({ page }) => {
  await signIn(page, (await callFactory('createManager', { section: 'office' })).email);
  await page.goto('/staff/office/events');
  await saveScreenshot(page, 'events-staff', 'No Office events on this day');
  await clickButton(page, 'New event');
  await clickButton(page, 'Publish event');
  await saveScreenshot(page, 'events-staff-new', 'Fill in this field.');

  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await clickButton(page, 'Demo day');
  await clickButton(page, 'Edit event');
  await saveScreenshot(page, 'events-staff-edit', 'Save');
  await clickButton(page, 'Back');
  await clickButton(page, 'Remove event');
  await saveScreenshot(page, 'events-staff-remove', 'Remove this event?');
});

test('an all-day event that two people edit', async ({ page }) => {
  const calendar = await getCalendar();
  const getMidnight = dayCount =>
    calendar.toTimestamp(calendar.addDays(calendar.getToday(), dayCount), '00:00');
  const manager = await callFactory('createManager', { section: 'expert' });
  const event = await callFactory('createEvent', {
    section: 'expert',
    title: 'Open day',
    start: getMidnight(5),
    end: getMidnight(6),
  });
  await signIn(page, manager.email);
  await page.goto(`/events/${event.id}`);
  await saveScreenshot(page, 'events-all-day', 'All day');

  await clickButton(page, 'Edit event');
  await page.getByLabel('Place').fill('Library');
  await callApi(manager, 'PUT', `/events/${event.id}`, {
    ...event,
    start: getMidnight(19),
    end: getMidnight(20),
  });
  await clickButton(page, 'Save');
  await saveScreenshot(page, 'events-conflict', 'Changed while you were editing');

  await clickButton(page, 'Check the form');
  await clickButton(page, /^Start date/);
  await clickButton(page, 'Previous month');
  await clickButton(page, 'Previous month');
  await page.getByRole('radio', { name: /^15 / }).click();
  await saveScreenshot(page, 'events-past-date', /^This time is in the past/);
});
