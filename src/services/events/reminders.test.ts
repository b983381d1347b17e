import { createFakePlatform } from '../../../test/fakes/platform';
import { setUpApiProxy } from '../../../test/support/apiProxy';
import { getCalendar } from '../../../test/support/calendar';
import { callFactory } from '../../../test/support/testServer';
import { listReminders } from '../../stores/reminderStore';
import { configureApiClient } from '../apiClient';
import { endSession, startGuestSession, startSession } from '../auth/session';
import { setReminder, syncReminders } from './reminders';

const HOUR_MS = 3_600_000;

const proxy = setUpApiProxy();
let calendar;

beforeAll(async () => {
  calendar = await getCalendar();
});

beforeEach(() => configureApiClient(proxy.url, jest.fn()));

async function createEventWithReminder(overrides = {}) {
  const platform = createFakePlatform();
  const event = await callFactory('createEvent', overrides);
  await setReminder(platform.reminderScheduler, calendar, event, 'hour');
  return { platform, scheduler: platform.reminderScheduler, event };
}

it('updates the text when the place changes', async () => {
  const { scheduler, event } = await createEventWithReminder();
  proxy.respondOnce('/events/batch', 200, { items: [{ ...event, place: 'Library' }] });

  await syncReminders(scheduler, calendar);

  expect(scheduler.reminders[0].body).toMatch(/18:00 · Library$/);
});

it('renews the trigger of a pending reminder', async () => {
  const { scheduler, event } = await createEventWithReminder();
  scheduler.reminders[0].triggerTimeMs += 5 * HOUR_MS;

  await syncReminders(scheduler, calendar);

  expect(scheduler.reminders[0].triggerTimeMs).toBe(Date.parse(event.start) - HOUR_MS);
});

it('does not repeat an unchanged reminder whose time has passed', async () => {
  const start = new Date(Date.now() + HOUR_MS / 2).toISOString();
  const { scheduler } = await createEventWithReminder({ start });
  const [scheduledReminder] = scheduler.reminders;

  await syncReminders(scheduler, calendar);

  expect(scheduler.reminders[0]).toBe(scheduledReminder);
});

it('follows an event that was postponed after its reminder was shown', async () => {
  const { scheduler, event } = await createEventWithReminder({ dayCount: -1 });
  const period = { start: calendar.getFullHour(48), end: calendar.getFullHour(50) };
  proxy.respondOnce('/events/batch', 200, { items: [{ ...event, ...period }] });

  await syncReminders(scheduler, calendar);

  expect(scheduler.reminders[0].triggerTimeMs).toBe(Date.parse(period.start) - HOUR_MS);
});

it('removes the reminder of an ended event', async () => {
  const { scheduler } = await createEventWithReminder({ dayCount: -1 });

  await syncReminders(scheduler, calendar);

  expect(listReminders()).toEqual([]);
});

it("removes the reminder of a section's event after a revocation", async () => {
  const parent = await callFactory('createParent');
  const { platform, scheduler } = await createEventWithReminder({ section: 'school' });
  await startSession(platform, { accessToken: parent.accessToken, user: parent });
  await callFactory('setMembershipStatus', {
    membershipId: parent.membershipId,
    status: 'revoked',
  });

  await syncReminders(scheduler, calendar);

  expect(scheduler.reminders).toEqual([]);
});

it.each([404, 500, 503])('keeps every reminder when the refresh fails with %i', async status => {
  const { scheduler } = await createEventWithReminder();
  proxy.respondOnce('/events/batch', status, {});

  await expect(syncReminders(scheduler, calendar)).rejects.toThrow();

  expect(scheduler.reminders).toHaveLength(1);
});

it('keeps a reminder that is set during a refresh', async () => {
  const { scheduler, event } = await createEventWithReminder();
  const requestHeld = proxy.holdRequest('/events/batch');
  const synchronization = syncReminders(scheduler, calendar);
  const sendResponse = await requestHeld;

  await setReminder(scheduler, calendar, await callFactory('createEvent'), 'day');
  await sendResponse(200, { items: [event] });
  await synchronization;

  expect(scheduler.reminders).toHaveLength(2);
});

it('ignores a response that arrives after sign-out', async () => {
  const { platform, scheduler, event } = await createEventWithReminder();
  const requestHeld = proxy.holdRequest('/events/batch');
  const synchronization = syncReminders(scheduler, calendar);
  const sendResponse = await requestHeld;

  await endSession(platform);
  await sendResponse(200, { items: [{ ...event, place: 'Library' }] });
  await synchronization;

  expect(scheduler.reminders).toEqual([]);
});

it('erases reminders on sign-out', async () => {
  const { platform, scheduler } = await createEventWithReminder();

  await endSession(platform);

  expect(scheduler.reminders).toEqual([]);
  expect(listReminders()).toEqual([]);
});

it("keeps a guest's reminders after sign-in", async () => {
  startGuestSession();
  const { platform, scheduler } = await createEventWithReminder();
  const user = await callFactory('createUser');

  await startSession(platform, { accessToken: user.accessToken, user });
  await syncReminders(scheduler, calendar);

  expect(scheduler.reminders).toHaveLength(1);
  expect(listReminders()).toHaveLength(1);
});
