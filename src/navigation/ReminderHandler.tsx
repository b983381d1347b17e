import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useResetEventsOnAccessChange } from '../hooks/events/useEvents';
import { useReminderSync } from '../hooks/events/useReminderSync';
import { usePlatform } from '../platform/PlatformContext';

/** Keeps reminders up to date, and opens the event of a pressed one. The navigator must be ready. */
export function ReminderHandler(): null {
  const { reminderScheduler } = usePlatform();
  const navigation = useNavigation();
  useReminderSync();
  useResetEventsOnAccessChange();

  useEffect(
    () => reminderScheduler.subscribe(eventId => navigation.navigate('EventDetail', { eventId })),
    [reminderScheduler, navigation],
  );
  return null;
}
