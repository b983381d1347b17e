import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { syncReminders } from '../../services/events/reminders';
import { MINUTE_MS } from '../../utils/dates';
import { useHasAccessToken } from '../auth/useSessionUser';
import { useCalendar } from '../common/useCalendar';
import { EVENTS_TOPIC } from './useEvents';

/** As a query, it runs on mount, foreground and reconnect, and whenever events are invalidated. */
export function useReminderSync(): void {
  const { reminderScheduler } = usePlatform();
  const calendar = useCalendar();
  const hasAccessToken = useHasAccessToken();
  useQuery({
    queryKey: [EVENTS_TOPIC, 'reminders'],
    queryFn: async () => {
      await syncReminders(reminderScheduler, calendar);
      return null;
    },
    // A guest without a token receives no push messages.
    refetchInterval: hasAccessToken ? false : MINUTE_MS,
    notifyOnChangeProps: [],
    meta: { isPersisted: false },
  });
}
