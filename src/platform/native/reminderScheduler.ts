import notifee, { TriggerType } from '@notifee/react-native';
import { t } from 'i18next';
import type { ReminderScheduler } from '../types';
import { prepareNotification } from './notificationContent';
import { REMINDER_KIND, reminderPresses } from './notificationPresses';

// Notifee rejects a timestamp that has passed, and iOS truncates it to whole seconds.
const MIN_TRIGGER_DELAY_MS = 2000;

export const reminderScheduler: ReminderScheduler = {
  async scheduleReminder({ triggerTimeMs, ...content }) {
    const channel = { id: 'reminders', name: t('events.reminder.channelName'), sound: 'default' };
    const notification = {
      ...(await prepareNotification(channel, content)),
      data: { kind: REMINDER_KIND },
      ios: { sound: 'default' },
    };

    if (triggerTimeMs - Date.now() < MIN_TRIGGER_DELAY_MS) {
      await notifee.cancelTriggerNotification(content.id);
      await notifee.displayNotification(notification);
      return;
    }
    // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerTimeMs,
    });
  },

  cancelReminder: id => notifee.cancelNotification(id),

  subscribe: listener => reminderPresses.subscribe(listener),
};
