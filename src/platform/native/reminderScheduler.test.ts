import notifee, { EventType, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { localNotifications } from './localNotifications';
import { registerNotificationHandlers } from './notificationPresses';
import { reminderScheduler } from './reminderScheduler';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const reminder = {
  id: 'event-id',
  title: 'Concert',
  body: 'Central Square',
  triggerTimeMs: Date.now() + 3_600_000,
};

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

async function scheduleAndPressReminder() {
  await reminderScheduler.scheduleReminder(reminder);
  const [notification] = notifee.createTriggerNotification.mock.lastCall;
  registerNotificationHandlers();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({ type: EventType.PRESS, detail: { notification } });
}

it('creates a timestamp trigger without an exact alarm', async () => {
  await reminderScheduler.scheduleReminder(reminder);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'event-id', title: 'Concert', body: 'Central Square' }),
    { type: TriggerType.TIMESTAMP, timestamp: reminder.triggerTimeMs },
  );
});

it('uses the Android channel that it creates', async () => {
  await reminderScheduler.scheduleReminder(reminder);

  expect(notifee.createChannel.mock.lastCall[0].id).toBe('reminders');
  expect(notifee.createTriggerNotification.mock.lastCall[0].android.channelId).toBe('reminders');
});

it('replaces the trigger with a displayed notification when its time has passed', async () => {
  await reminderScheduler.scheduleReminder({ ...reminder, triggerTimeMs: Date.now() - 1 });

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('event-id');
  expect(notifee.displayNotification.mock.lastCall[0].id).toBe('event-id');
});

it('shows markup in the title as text', async () => {
  await reminderScheduler.scheduleReminder({ ...reminder, title: 'Q&A <live>' });

  const expectedTitle = Platform.select({ android: 'Q&amp;A &lt;live>', ios: 'Q&A <live>' });
  expect(notifee.createTriggerNotification.mock.lastCall[0].title).toBe(expectedTitle);
});

it('cancels a reminder by its id', async () => {
  await reminderScheduler.cancelReminder('event-id');

  expect(notifee.cancelNotification).toHaveBeenCalledWith('event-id');
});

it('keeps a press for the reminder listener, not the alert listener', async () => {
  const alertListener = jest.fn();
  const reminderListener = jest.fn();
  await scheduleAndPressReminder();

  localNotifications.subscribe(alertListener);
  reminderScheduler.subscribe(reminderListener);

  expect(reminderListener.mock.calls).toEqual([['event-id']]);
  expect(alertListener).not.toHaveBeenCalled();
});
