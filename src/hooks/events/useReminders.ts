import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { removeReminder, setReminder } from '../../services/events/reminders';
import { useReminderStore } from '../../stores/reminderStore';
import type { CalendarEvent, LeadTime, Reminder } from '../../types/events';
import { useCalendar } from '../common/useCalendar';
import { useServerConfig } from '../common/useServerConfig';
import {
  useChangeNotificationPermission,
  useNotificationPermission,
} from '../notifications/useNotificationPermission';

export function useReminder(eventId: string): Reminder | undefined {
  return useReminderStore(state => state.reminders.find(reminder => reminder.eventId === eventId));
}

export function useIsReminderLimitReached(): boolean {
  const { limits } = useServerConfig();
  return useReminderStore(state => state.reminders.length >= limits.eventReminderMaxCount);
}

/** Requests the notification permission at first use. Without it, nothing is scheduled. */
export function useSetReminder(
  event: CalendarEvent,
): UseMutationResult<'scheduled' | 'denied', Error, LeadTime> {
  const { localNotifications, reminderScheduler } = usePlatform();
  const calendar = useCalendar();
  const permissionStatus = useNotificationPermission();
  const changePermission = useChangeNotificationPermission();

  return useMutation({
    mutationFn: async (leadTime: LeadTime) => {
      if (permissionStatus === 'undetermined') {
        await changePermission.mutateAsync(permissionStatus);
      }
      if (!(await localNotifications.hasPermission())) {
        return 'denied';
      }
      await setReminder(reminderScheduler, calendar, event, leadTime);
      return 'scheduled';
    },
  });
}

export function useRemoveReminder(eventId: string): UseMutationResult<void, Error, void> {
  const { reminderScheduler } = usePlatform();
  return useMutation({ mutationFn: () => removeReminder(reminderScheduler, eventId) });
}
