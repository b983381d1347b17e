import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePlatform } from '../platform/PlatformContext';

/** Opens the event of a pressed reminder. The navigator must be ready. */
export function ReminderHandler(): null {
  const { reminderScheduler } = usePlatform();
  const navigation = useNavigation();

  useEffect(
    () => reminderScheduler.subscribe(eventId => navigation.navigate('EventDetail', { eventId })),
    [reminderScheduler, navigation],
  );
  return null;
}
