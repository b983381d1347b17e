import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Building2 from 'lucide-react-native/icons/building-2';
import Landmark from 'lucide-react-native/icons/landmark';
import Repeat from 'lucide-react-native/icons/repeat';
import Ticket from 'lucide-react-native/icons/ticket';
import type { User } from '../types/api';
import type { BillingSection } from '../types/billing';

type BillingTool = {
  /** A route whose only required parameter is `section`. */
  route: 'BankStatements' | 'RecordPayments' | 'Schedules' | 'ManageOffers' | 'Issuer';
  icon: LucideIcon;
  titleKey: ParseKeys;
  /** Undefined for a tool that every manager has, in every section. */
  isAvailable?: (user: User, section: BillingSection) => boolean;
};

/** The rows of Billing's options sheet, the most used first. */
export const BILLING_TOOLS: BillingTool[] = [
  { route: 'BankStatements', icon: Landmark, titleKey: 'bankStatements.title' },
  { route: 'RecordPayments', icon: Banknote, titleKey: 'monthEnd.recordPayments' },
  { route: 'Schedules', icon: Repeat, titleKey: 'schedules.title' },
  {
    route: 'ManageOffers',
    icon: Ticket,
    titleKey: 'offers.title',
    isAvailable: (_user, section) => section === 'school',
  },
  {
    route: 'Issuer',
    icon: Building2,
    titleKey: 'issuers.title',
    isAvailable: user => user.roles.includes('admin'),
  },
];
