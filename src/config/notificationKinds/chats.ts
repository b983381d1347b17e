import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { NotificationKind } from './types';

const getThreadPath: NotificationKind['getPath'] = ({ refId }) => `threads/${refId}`;

export const CHAT_NOTIFICATION_KINDS: Record<string, NotificationKind> = {
  message_received: { icon: MessageCircle, tone: 'info', getPath: getThreadPath },
  class_message_received: { icon: MessagesSquare, tone: 'info', getPath: getThreadPath },
  message_reported: {
    icon: Flag,
    tone: 'warning',
    getPath: ({ section }) => `staff/${section}/reported-messages`,
  },
};
