import { test } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { clickDay, clickSlot } from '../support/rooms';
import { saveScreenshot } from '../support/screenshots';

test('booking a room', async ({ page }) => {
  await signIn(page, 'office@example.com');
  await page.goto('/sections/office/services');
  await saveScreenshot(page, 'rooms-services', 'Meeting rooms');
  await clickButton(page, 'Meeting rooms');
  await saveScreenshot(page, 'rooms-list', /^Next: /);

  await clickButton(page, /^Kepler/);
  await clickDay(page, 4);
  await clickSlot(page, '11:00');
  await clickSlot(page, '12:00');
  await saveScreenshot(page, 'rooms-grid', '11:00–12:30');
  await clickButton(page, 'Confirm booking');
  await saveScreenshot(page, 'rooms-result', 'Room booked');

  await clickButton(page, 'Done');
  await clickButton(page, 'My bookings');
  await saveScreenshot(page, 'rooms-my-bookings', 'Booked');
  await clickButton(page, /11:00–12:30/);
  await clickButton(page, 'Cancel booking');
  await saveScreenshot(page, 'rooms-cancel', 'Cancel this booking?');
  await clickButton(page, 'Yes, cancel it');
  await saveScreenshot(page, 'rooms-cancelled', 'Booking cancelled');
});

test('finding a room for a weekly booking', async ({ page }) => {
  const { id: roomId } = await callFactory('createRoom', { name: 'Meitner', capacity: 6 });
  await callFactory('createBooking', { roomId, dayCount: 9 });
  await signIn(page, (await callFactory('createOfficeTenant')).email);
  await page.goto('/rooms');
  await clickButton(page, 'Find a room');
  await clickDay(page, 2);
  await clickButton(page, /^From/);
  await page.getByRole('radio', { name: '14:00' }).click();
  await page.getByLabel('People').fill('500');
  await saveScreenshot(page, 'rooms-find-empty', 'No room is free then');
  await page.getByLabel('People').fill('6');
  await saveScreenshot(page, 'rooms-find', 'Free 14:00–15:00');

  await clickButton(page, /^Meitner/);
  await saveScreenshot(page, 'rooms-found', '14:00–15:00');
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await page.getByText(/^Not free on/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'rooms-weekly', /^Not free on/);
  await clickButton(page, 'Confirm booking');
  await saveScreenshot(page, 'rooms-weekly-result', 'Was not free');
  await clickButton(page, 'Cancel booking');
  await saveScreenshot(page, 'rooms-weekly-cancel', 'This and all later weeks');
});

test('empty, rejected and offline states', async ({ page, context }) => {
  const tenant = await callFactory('createOfficeTenant');
  await signIn(page, tenant.email);
  await page.goto('/bookings');
  await saveScreenshot(page, 'rooms-my-bookings-empty', 'No upcoming bookings');

  const { id: roomId } = await callFactory('createRoom', {
    name: 'Werner Heisenberg conference suite, third floor',
    capacity: 120,
  });
  await callFactory('createBooking', { roomId });
  await callFactory('createBooking', { roomId, tenant, startTime: '10:00', endTime: '11:00' });
  await page.goto(`/rooms/${roomId}`);
  await clickButton(page, 'Choose a date');
  await saveScreenshot(page, 'rooms-grid-calendar', 'Choose a date');
  await clickButton(page, 'Close');
  await clickDay(page, 1);
  await clickSlot(page, '13:00');
  await clickSlot(page, '15:00');
  await context.setOffline(true);
  await saveScreenshot(page, 'rooms-grid-offline', 'You need a connection to book a room.');
  await context.setOffline(false);
  await clickSlot(page, '14:30');
  await saveScreenshot(page, 'rooms-grid-rejected', /^That time is already booked/);
});

test("a manager's rooms", async ({ page }) => {
  await signIn(page, (await callFactory('createManager', { section: 'office' })).email);
  await page.goto('/staff/office/rooms');
  await saveScreenshot(page, 'rooms-staff-list', 'Kepler');
  await clickButton(page, 'New room');
  await clickButton(page, 'Add room');
  await saveScreenshot(page, 'rooms-staff-new', 'Fill in this field.');
  await clickButton(page, 'Back');

  await clickButton(page, /^Kepler/);
  await clickDay(page, 3);
  await saveScreenshot(page, 'rooms-staff-day', '10:00–11:30');
  await clickButton(page, 'Remove room');
  await clickButton(page, 'Yes, remove');
  await saveScreenshot(page, 'rooms-staff-remove', 'Remove anyway');
  await clickButton(page, 'Keep room');

  await clickButton(page, 'Edit room');
  await clickButton(page, /Closes at/);
  await saveScreenshot(page, 'rooms-staff-hours', '14:00');
  await page.getByRole('radio', { name: '14:00' }).click();
  await clickButton(page, 'Save');
  await saveScreenshot(page, 'rooms-staff-hours-conflict', 'Save and cancel them');
});

test('a booking without a response', async ({ page }) => {
  const room = await callFactory('createRoom', { name: 'Noether' });
  await signIn(page, (await callFactory('createOfficeTenant')).email);
  await page.goto(`/rooms/${room.id}`);
  await clickDay(page, 1);
  await clickSlot(page, '10:00');
  await page.route('**/bookings', route => route.abort(), { times: 1 });
  await clickButton(page, 'Confirm booking');
  await saveScreenshot(page, 'rooms-unconfirmed', /^We have no confirmation/);

  await page.route('**/bookings', route => route.fetch().then(() => route.abort()), { times: 1 });
  await clickButton(page, 'Confirm booking');
  await saveScreenshot(page, 'rooms-unconfirmed-saved', /10:30 went through/);
  await clickSlot(page, '11:00');
  await clickButton(page, 'Confirm booking');
  await saveScreenshot(page, 'rooms-already-booked', 'Open that booking');
  await clickButton(page, 'Open that booking');
  await page.getByText('Room booked').waitFor();
});
