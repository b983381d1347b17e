import Megaphone from 'lucide-react-native/icons/megaphone';
import type { NotificationKind } from './types';

export const NEWS_NOTIFICATION_KINDS: Record<string, NotificationKind> = {
  announcement_published: {
    icon: Megaphone,
    tone: 'warning',
    getPath: ({ refId }) => `news/${refId}`,
  },
};
