import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Play from 'lucide-react-native/icons/play';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketX from 'lucide-react-native/icons/ticket-x';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import X from 'lucide-react-native/icons/x';
import type { NotificationKind } from './types';

const getPath: NotificationKind['getPath'] = ({ refId }) => `requests/${refId}`;

export const REQUEST_NOTIFICATION_KINDS: Record<string, NotificationKind> = {
  request_submitted: { icon: ClipboardList, tone: 'info', getPath },
  request_accepted: { icon: Check, tone: 'info', getPath },
  request_started: { icon: Play, tone: 'warning', getPath },
  request_completed: { icon: Check, tone: 'success', getPath },
  request_rejected: { icon: X, tone: 'danger', getPath },
  request_cancelled: { icon: Ban, tone: 'neutral', getPath },
  request_assigned: { icon: UserRoundCheck, tone: 'info', getPath },
  request_unassigned: { icon: UserRoundX, tone: 'warning', getPath },
  request_commented: { icon: MessageCircle, tone: 'info', getPath },
  request_attached: { icon: FileText, tone: 'success', getPath },
  request_pass_issued: { icon: Ticket, tone: 'success', getPath },
  request_pass_revoked: { icon: TicketX, tone: 'danger', getPath },
  job_assigned: { icon: ClipboardCheck, tone: 'warning', getPath },
  // A former assignee can no longer open the request.
  job_unassigned: { icon: UserRoundX, tone: 'neutral', getPath: () => 'jobs' },
};
