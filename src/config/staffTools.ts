import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Contact from 'lucide-react-native/icons/contact';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Presentation from 'lucide-react-native/icons/presentation';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import School from 'lucide-react-native/icons/school';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { Section, User } from '../types/api';
import type { Tone } from '../types/theme';
import { canInvite, isManager } from '../utils/memberships/memberships';
import { BILLING_SECTIONS, INBOX_SECTIONS, RENTAL_SECTIONS, SECTIONS } from './sections';

type StaffTool = {
  /** A route whose only required parameter is `section`. */
  route:
    | 'Billing'
    | 'Members'
    | 'Invitations'
    | 'BillingAccounts'
    | 'Classes'
    | 'ManageArticles'
    | 'ManageContracts'
    | 'ManageDocuments'
    | 'ManageEvents'
    | 'ManageNews'
    | 'ManageRooms'
    | 'Inbox'
    | 'PassCheck'
    | 'Properties'
    | 'ReportedListings'
    | 'ReportedMessages'
    | 'RequestQueue';
  icon: LucideIcon;
  tone: Tone;
  sections: Section[];
  /** Undefined for a tool that all of the section's staff have. */
  hasAccess?: (user: User, section: Section) => boolean;
};

type StaffToolGroup = { name: 'work' | 'premises' | 'people' | 'content'; tools: StaffTool[] };

export const STAFF_TOOL_GROUPS: StaffToolGroup[] = [
  {
    name: 'work',
    tools: [
      {
        route: 'Billing',
        icon: ReceiptText,
        tone: 'success',
        sections: BILLING_SECTIONS,
        hasAccess: isManager,
      },
      {
        route: 'RequestQueue',
        icon: ClipboardList,
        tone: 'info',
        sections: [...BILLING_SECTIONS, 'city'],
      },
      { route: 'PassCheck', icon: ShieldCheck, tone: 'warning', sections: BILLING_SECTIONS },
      { route: 'ManageDocuments', icon: FilePenLine, tone: 'warning', sections: ['expert'] },
      { route: 'Inbox', icon: Inbox, tone: 'office', sections: INBOX_SECTIONS },
      {
        route: 'ReportedListings',
        icon: Flag,
        tone: 'warning',
        sections: ['expert'],
        hasAccess: isManager,
      },
      {
        route: 'ReportedMessages',
        icon: Flag,
        tone: 'neutral',
        sections: SECTIONS,
        hasAccess: isManager,
      },
    ],
  },
  {
    name: 'premises',
    tools: [
      { route: 'ManageContracts', icon: FileText, tone: 'info', sections: RENTAL_SECTIONS },
      { route: 'Properties', icon: DoorOpen, tone: 'success', sections: RENTAL_SECTIONS },
      { route: 'ManageRooms', icon: Presentation, tone: 'office', sections: ['office'] },
    ],
  },
  {
    name: 'people',
    tools: [
      { route: 'Members', icon: UsersRound, tone: 'info', sections: SECTIONS },
      {
        route: 'Invitations',
        icon: MailPlus,
        tone: 'office',
        sections: SECTIONS,
        hasAccess: canInvite,
      },
      { route: 'BillingAccounts', icon: Contact, tone: 'warning', sections: BILLING_SECTIONS },
      { route: 'Classes', icon: School, tone: 'success', sections: ['school'] },
    ],
  },
  {
    name: 'content',
    tools: [
      {
        route: 'ManageNews',
        icon: Newspaper,
        tone: 'info',
        sections: [...BILLING_SECTIONS, 'city'],
      },
      { route: 'ManageEvents', icon: CalendarDays, tone: 'office', sections: SECTIONS },
      { route: 'ManageArticles', icon: BookOpen, tone: 'warning', sections: ['city'] },
    ],
  },
];
