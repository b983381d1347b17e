import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Translations } from '../locales/en';
import type { Tone } from '../types/theme';

export type PublicService = {
  name: keyof Translations['publicServices'];
  icon: LucideIcon;
  tone: Tone;
  route: 'Reference' | 'Events' | 'MyReports' | 'Support';
};

/** What everyone can use, in display order: a guest's tiles, and a row on a member's Home. */
export const PUBLIC_SERVICES: PublicService[] = [
  { name: 'reference', icon: BookOpen, tone: 'info', route: 'Reference' },
  { name: 'events', icon: CalendarDays, tone: 'office', route: 'Events' },
  { name: 'cityReport', icon: MapPin, tone: 'warning', route: 'MyReports' },
  { name: 'support', icon: LifeBuoy, tone: 'success', route: 'Support' },
];
