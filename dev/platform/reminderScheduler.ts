import type { ReminderScheduler, ScheduledReminder } from '../../src/platform/types';

// setTimeout runs its callback at once for a longer delay.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const pressListeners = new Set<(id: string) => void>();
const timers = new Map<string, number>();

function showReminder({ id, title, body }: ScheduledReminder): void {
  new Notification(title, { body, tag: id }).onclick = () => {
    window.focus();
    pressListeners.forEach(listener => listener(id));
  };
}

/** A page cannot schedule a notification, so a reminder appears only while the page is open. */
export const reminderScheduler: ReminderScheduler = {
  async scheduleReminder(reminder) {
    const delayMs = reminder.triggerTimeMs - Date.now();
    window.clearTimeout(timers.get(reminder.id));
    if (delayMs <= MAX_TIMEOUT_MS) {
      timers.set(
        reminder.id,
        window.setTimeout(() => showReminder(reminder), delayMs),
      );
    }
  },

  async cancelReminder(id) {
    window.clearTimeout(timers.get(id));
  },

  subscribe(listener) {
    pressListeners.add(listener);
    return () => void pressListeners.delete(listener);
  },
};
