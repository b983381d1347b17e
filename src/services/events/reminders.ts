import type { ReminderScheduler } from '../../platform/types';
import { deleteStoredReminder, listReminders, storeReminder } from '../../stores/reminderStore';
import type { CalendarEvent, LeadTime, Reminder } from '../../types/events';
import type { DistrictCalendar } from '../../utils/dates';
import { formatEventStart, getEventStatus } from '../../utils/events/events';
import { getTriggerTimeMs } from '../../utils/events/reminders';
import { Mutex } from '../../utils/mutex';
import { joinDetails } from '../../utils/text';
import { findEvents } from './eventService';

// Each change writes to both the scheduler and the store, so changes must not interleave.
const reminderMutex = new Mutex();

async function scheduleReminder(
  scheduler: ReminderScheduler,
  calendar: DistrictCalendar,
  { id, title, start, end, place }: CalendarEvent,
  leadTime: LeadTime,
): Promise<void> {
  await scheduler.scheduleReminder({
    id,
    title,
    body: joinDetails(formatEventStart({ start, end }, calendar), place),
    triggerTimeMs: getTriggerTimeMs(start, leadTime),
  });
  await storeReminder({ eventId: id, title, start, place, leadTime });
}

async function cancelReminder(scheduler: ReminderScheduler, eventId: string): Promise<void> {
  await scheduler.cancelReminder(eventId);
  await deleteStoredReminder(eventId);
}

function isOutdated(reminder: Reminder, { title, start, place }: CalendarEvent): boolean {
  return reminder.title !== title || reminder.start !== start || reminder.place !== place;
}

function isPending({ start, leadTime }: Reminder): boolean {
  return getTriggerTimeMs(start, leadTime) > Date.now();
}

export function setReminder(
  scheduler: ReminderScheduler,
  calendar: DistrictCalendar,
  event: CalendarEvent,
  leadTime: LeadTime,
): Promise<void> {
  return reminderMutex.runExclusive(() => scheduleReminder(scheduler, calendar, event, leadTime));
}

export function removeReminder(scheduler: ReminderScheduler, eventId: string): Promise<void> {
  return reminderMutex.runExclusive(() => cancelReminder(scheduler, eventId));
}

export function removeAllReminders(scheduler: ReminderScheduler): Promise<void> {
  return reminderMutex.runExclusive(async () => {
    for (const { eventId } of listReminders()) {
      await cancelReminder(scheduler, eventId);
    }
  });
}

/** Makes every reminder match its event on the server. A failed request changes nothing. */
export async function syncReminders(
  scheduler: ReminderScheduler,
  calendar: DistrictCalendar,
): Promise<void> {
  const requestedReminders = listReminders();
  if (requestedReminders.length === 0) {
    return;
  }
  const events = await findEvents(requestedReminders.map(reminder => reminder.eventId));

  await reminderMutex.runExclusive(async () => {
    // The response does not apply to a reminder that was set or removed during the request.
    const reminders = listReminders().filter(reminder => requestedReminders.includes(reminder));
    for (const reminder of reminders) {
      const event = events.find(({ id }) => id === reminder.eventId);
      if (!event || getEventStatus(event) === 'ended') {
        await cancelReminder(scheduler, reminder.eventId);
      } else if (isOutdated(reminder, event) || isPending(reminder)) {
        // A pending trigger is renewed because iOS stores it as a local time without a time zone.
        await scheduleReminder(scheduler, calendar, event, reminder.leadTime);
      }
    }
  });
}
