import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createFakePlatform } from '../fakes/platform';
import { setUpApiProxy } from '../support/apiProxy';
import { getCalendar } from '../support/calendar';
import { returnToForeground, setOnline } from '../support/device';
import { waitUntilPushRegistered } from '../support/push';
import { waitUntilCached } from '../support/queryCache';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { pressDay } from '../support/requestForms';
import { callApi, callFactory } from '../support/testServer';

const HOUR_MS = 3_600_000;

const proxy = setUpApiProxy();

function generateTitle() {
  return `Concert ${randomUUID().slice(0, 8)}`;
}

function createEvent(overrides = {}) {
  return callFactory('createEvent', { title: generateTitle(), ...overrides });
}

function createCityStaff() {
  return callFactory('createMember', { section: 'city', role: 'staff' });
}

async function addReminder() {
  await pressButton('Add reminder');
  await pressControl('radio', '1 hour before');
  await screen.findByText('Reminder set');
}

async function addGuestReminder(guest = {}) {
  const event = await createEvent();
  const platform = await renderApp({ guest, initialUrl: `quadra://events/${event.id}` });
  await addReminder();
  return { event, platform, scheduler: platform.reminderScheduler };
}

describe('calendar', () => {
  it("shows a guest today's public events and no section's", async () => {
    const publicEvent = await createEvent({ dayCount: 0 });
    const schoolEvent = await createEvent({ dayCount: 0, section: 'school' });
    await renderApp({ guest: {} });

    await pressButton('Events');

    expect(await screen.findByText(publicEvent.title)).toBeOnTheScreen();
    expect(screen.queryByText(schoolEvent.title)).toBeNull();
  });

  it('opens filtered to Office from the Office hub', async () => {
    const officeEvent = await createEvent({ dayCount: 0, section: 'office' });
    const publicEvent = await createEvent({ dayCount: 0 });
    const user = await callFactory('createTenant', { section: 'office' });
    await renderApp({ user, initialUrl: 'quadra://sections/office/services' });

    await pressButton('Events calendar');

    expect(await screen.findByText(officeEvent.title)).toBeOnTheScreen();
    expect(screen.queryByText(publicEvent.title)).toBeNull();
  });

  it('opens an event from the cached month after an offline restart', async () => {
    const event = await createEvent({ dayCount: 0, section: 'school' });
    const user = await callFactory('createParent');
    const options = { apiBaseUrl: proxy.url, initialUrl: 'quadra://events' };
    const platform = await renderApp({ user, ...options });
    await waitUntilCached(user, event.title);
    proxy.isReachable = false;

    await restartApp(platform, options);
    await pressButton(event.title);

    expect(await screen.findByText('Bring a blanket.')).toBeOnTheScreen();
    expect(await screen.findByText(/^Offline · last updated/)).toBeOnTheScreen();
  });

  it("removes a section's events when the membership is revoked", async () => {
    const event = await createEvent({ dayCount: 0, section: 'school' });
    const user = await callFactory('createParent');
    await renderApp({ user, initialUrl: 'quadra://events' });
    await waitUntilCached(user, event.title);

    await callApi(
      await callFactory('createManager'),
      'POST',
      `/memberships/${user.membershipId}/revoke`,
    );

    await waitFor(() => expect(screen.queryAllByText(event.title).length).toBe(0));
  });
});

describe('reminders', () => {
  it('schedules a notification for the chosen lead time', async () => {
    const { event, scheduler } = await addGuestReminder();

    expect(scheduler.reminders).toMatchObject([
      { title: event.title, triggerTimeMs: Date.parse(event.start) - HOUR_MS },
    ]);
  });

  it('removes a reminder', async () => {
    const { scheduler } = await addGuestReminder();

    await pressButton('Remove reminder');

    expect(await screen.findByText('Add reminder')).toBeOnTheScreen();
    expect(scheduler.reminders).toEqual([]);
  });

  it('explains a denied permission and schedules nothing', async () => {
    const event = await createEvent();
    const platform = await renderApp({ guest: {}, initialUrl: `quadra://events/${event.id}` });
    platform.localNotifications.isPromptAccepted = false;

    await pressButton('Add reminder');
    await pressControl('radio', '1 hour before');

    expect(await screen.findByText('Notifications are turned off')).toBeOnTheScreen();
    expect(platform.reminderScheduler.reminders).toEqual([]);
  });

  it('follows a moved event when the app returns to the foreground on Home', async () => {
    const { event, platform, scheduler } = await addGuestReminder();
    await pressButton('Back');
    const { start, end } = await createEvent({ dayCount: 70 });
    await callApi(await createCityStaff(), 'PUT', `/events/${event.id}`, { ...event, start, end });

    await returnToForeground(platform);

    await waitFor(() =>
      expect(scheduler.reminders).toMatchObject([{ triggerTimeMs: Date.parse(start) - HOUR_MS }]),
    );
  });

  it('follows a moved event while the app is open', async () => {
    const { event, platform, scheduler } = await addGuestReminder(await callFactory('createGuest'));
    await waitUntilPushRegistered(platform);
    const { start, end } = await createEvent({ dayCount: 70 });

    await callApi(await createCityStaff(), 'PUT', `/events/${event.id}`, { ...event, start, end });

    await waitFor(() =>
      expect(scheduler.reminders).toMatchObject([{ triggerTimeMs: Date.parse(start) - HOUR_MS }]),
    );
  });

  it('removes a member’s reminder of an event that is cancelled while the app is open', async () => {
    const event = await createEvent({ section: 'school' });
    const user = await callFactory('createParent');
    const platform = await renderApp({ user, initialUrl: `quadra://events/${event.id}` });
    await addReminder();
    await waitUntilPushRegistered(platform);

    await callApi(await callFactory('createManager'), 'DELETE', `/events/${event.id}`);

    await waitFor(() => expect(platform.reminderScheduler.reminders).toEqual([]));
  });

  it('removes the reminder of a cancelled event at launch', async () => {
    const { event, platform, scheduler } = await addGuestReminder();
    await callApi(await createCityStaff(), 'DELETE', `/events/${event.id}`);

    await restartApp(platform);

    await waitFor(() => expect(scheduler.reminders).toEqual([]));
  });

  it.each([
    ['guest', async () => ({ guest: {} })],
    ['member', async () => ({ user: await callFactory('createParent') })],
  ])("opens the event when a %s's reminder launches the app", async (_role, createSession) => {
    const event = await createEvent();
    const platform = createFakePlatform();
    platform.reminderScheduler.initialPressId = event.id;

    await renderApp({ ...(await createSession()), platform });

    expect(await screen.findByRole('heading', { name: event.title })).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('shows a new event in the calendar', async () => {
    const title = generateTitle();
    const user = await callFactory('createMember', { section: 'expert', role: 'staff' });
    await renderApp({ user, initialUrl: 'quadra://staff/expert/events' });

    await pressButton('Next month');
    await pressButton('New event');
    await fillField('Title', title);
    await fillField('Place', 'Library');
    await pressButton('Publish event');
    await screen.findByText('Add reminder');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: title })).toBeOnTheScreen();
  });

  it('saves an edit', async () => {
    const event = await createEvent();
    await renderApp({ user: await createCityStaff(), initialUrl: `quadra://events/${event.id}` });

    await pressButton('Edit event');
    await fillField('Place', 'Library');
    await pressButton('Save');

    expect(await screen.findByText('Library')).toBeOnTheScreen();
  });

  /** Opens the edit form, and then lets a colleague save `changes`. */
  async function editConcurrently(changes) {
    const event = await createEvent();
    const user = await createCityStaff();
    await renderApp({ user, initialUrl: `quadra://events/${event.id}/edit` });
    await screen.findByLabelText('Place');
    await callApi(await createCityStaff(), 'PUT', `/events/${event.id}`, { ...event, ...changes });
    return event;
  }

  async function saveAfterConflict(event) {
    await pressButton('Save');
    await pressButton('Check the form');
    await pressButton('Save');
    await screen.findByText('Event saved');
    return (await callApi(await createCityStaff(), 'GET', `/events/${event.id}`)).body;
  }

  it('does not move back an event that a colleague has moved', async () => {
    const { start, end } = await createEvent({ dayCount: 17 });
    const event = await editConcurrently({ start, end });

    await fillField('Place', 'Library');

    expect(await saveAfterConflict(event)).toMatchObject({ start, end, place: 'Library' });
  });

  it('keeps a moved start and its end after a colleague’s edit', async () => {
    const { start, end } = await createEvent({ dayCount: 17 });
    const event = await editConcurrently({ place: 'Library' });

    await pressButton(/^Start date: /);
    await pressDay(await getCalendar(), 17);

    expect(await saveAfterConflict(event)).toMatchObject({ start, end, place: 'Library' });
  });

  it('publishes one event with the values that were corrected after a lost response', async () => {
    const title = generateTitle();
    const user = await callFactory('createMember', { section: 'apartment', role: 'staff' });
    const platform = await renderApp({
      user,
      initialUrl: 'quadra://staff/apartment/events/new',
      apiBaseUrl: proxy.url,
    });
    await fillField('Title', title);
    await fillField('Place', 'Library');
    void proxy.disconnectBeforeResponse('POST /events');
    await pressButton('Publish event');
    await screen.findByText(/can’t tell whether this went through/);
    await setOnline(platform, proxy, true);

    await fillField('Place', 'Gym');
    await pressButton('Publish event');

    await screen.findByText('Event published');
    const { body } = await callApi(user, 'GET', '/events?section=apartment');
    expect(body.items).toMatchObject([{ title, place: 'Gym' }]);
  });

  it('warns about a date in the past', async () => {
    await renderApp({
      user: await createCityStaff(),
      initialUrl: 'quadra://staff/city/events/new',
    });

    await pressButton(/^Start date: /);
    await pressButton('Previous month');
    await pressControl('radio', /^15 /);

    expect(await screen.findByText(/^This time is in the past/)).toBeOnTheScreen();
  });

  it('removes an event after a confirmation', async () => {
    const event = await createEvent();
    const user = await createCityStaff();
    await renderApp({ user, initialUrl: `quadra://events/${event.id}` });

    await pressButton('Remove event');
    await pressButton('Yes, remove');
    await screen.findByText('Event removed');

    expect((await callApi(user, 'GET', `/events/${event.id}`)).status).toBe(404);
  });
});
