import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { BookingPhase } from '../../types/rooms';
import type { Tone } from '../../types/theme';

export const BOOKING_APPEARANCE: Record<BookingPhase, { icon: LucideIcon; tone: Tone }> = {
  upcoming: { icon: Check, tone: 'success' },
  inProgress: { icon: Clock, tone: 'warning' },
  ended: { icon: CalendarCheck, tone: 'neutral' },
  cancelled: { icon: CalendarX, tone: 'neutral' },
};
