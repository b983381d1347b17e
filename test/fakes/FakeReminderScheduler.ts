import type { ReminderScheduler, ScheduledReminder } from '../../src/platform/types';
import { FakeEventSource } from './FakeEventSource';

/** `emit` presses the reminder that has the given id. */
export class FakeReminderScheduler extends FakeEventSource<string> implements ReminderScheduler {
  reminders: ScheduledReminder[] = [];
  /** The id of the reminder that launches the app. */
  initialPressId: string | null = null;

  async scheduleReminder(reminder: ScheduledReminder) {
    await this.cancelReminder(reminder.id);
    this.reminders.push(reminder);
  }

  async cancelReminder(id: string) {
    this.reminders = this.reminders.filter(reminder => reminder.id !== id);
  }

  subscribe(listener: (id: string) => void) {
    if (this.initialPressId) {
      listener(this.initialPressId);
      this.initialPressId = null;
    }
    return super.subscribe(listener);
  }
}
