import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { syncReminders } from '../../services/reminders';
import { useCalendar } from '../common/useCalendar';
import { EVENTS_TOPIC } from './useEvents';

/** As a query, it runs on mount, foreground and reconnect, and whenever events are invalidated. */
export function useReminderSync(): void {
  const { reminderScheduler } = usePlatform();
  const calendar = useCalendar();
  useQuery({
    queryKey: [EVENTS_TOPIC, 'reminders'],
    queryFn: async () => {
      await syncReminders(reminderScheduler, calendar);
      return null;
    },
    notifyOnChangeProps: [],
    meta: { isPersisted: false },
  });
}
