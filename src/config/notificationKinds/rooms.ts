import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { NotificationKind } from './types';

export const ROOM_NOTIFICATION_KINDS: Record<string, NotificationKind> = {
  booking_cancelled: {
    icon: CalendarX,
    tone: 'danger',
    getPath: ({ refId }) => `bookings/${refId}`,
  },
};
