import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import IdCard from 'lucide-react-native/icons/id-card';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Presentation from 'lucide-react-native/icons/presentation';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { NotificationCategory } from '../types/notifications';
import type { Tone } from '../types/theme';

/** A category's texts are the translations under `notificationCategories.{category}`. */
export const CATEGORY_APPEARANCE: Record<NotificationCategory, { icon: LucideIcon; tone: Tone }> = {
  billing: { icon: ReceiptText, tone: 'info' },
  requests: { icon: ClipboardList, tone: 'warning' },
  announcements: { icon: Megaphone, tone: 'office' },
  messages: { icon: MessageCircle, tone: 'info' },
  bookings: { icon: Presentation, tone: 'office' },
  documents: { icon: FilePenLine, tone: 'warning' },
  memberships: { icon: IdCard, tone: 'success' },
};
