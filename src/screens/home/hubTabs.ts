import type { ComponentType } from 'react';
import { ThreadList } from '../../components/chats/ThreadList';
import { RENTAL_SECTIONS } from '../../config/sections';
import type { Section, User } from '../../types/api';
import type { HubTabName } from '../../types/navigation';
import type { NotificationCategory } from '../../types/notifications';
import { getPayerAccounts, hasMembership, hasRole } from '../../utils/memberships/memberships';
import { InvoicesTab } from '../billing/invoices/InvoicesTab';
import { ContractsTab } from '../contracts/ContractsTab';
import { DocumentsTab } from '../documents/DocumentsTab';
import { ListingsTab } from '../listings/ListingsTab';
import { NewsTab } from '../news/NewsTab';
import { ServicesTab } from '../requests/ServicesTab';

type HubContext = { section: Section; user: User; requestSections: Section[] };

type HubTab = {
  name: HubTabName;
  Content: ComponentType<{ section: Section }>;
  isAvailable: (context: HubContext) => boolean;
  /** The tab's badge counts the unread items of these categories. */
  categories: NotificationCategory[];
};

function isSectionMember({ section, user }: HubContext): boolean {
  return hasMembership(user, section);
}

function isExpertHub({ section, user }: HubContext): boolean {
  return section === 'expert' && hasRole(user, section, 'member');
}

function isPayer({ section, user }: HubContext): boolean {
  return getPayerAccounts(user, section).length > 0;
}

/** Selected when the route names no tab. A user who lacks it gets the first available one. */
export const DEFAULT_HUB_TAB: HubTabName = 'invoices';

/** In display order. */
export const HUB_TABS: HubTab[] = [
  {
    name: 'services',
    Content: ServicesTab,
    categories: ['requests', 'bookings'],
    isAvailable: ({ section, requestSections }) => requestSections.includes(section),
  },
  { name: 'invoices', Content: InvoicesTab, categories: ['billing'], isAvailable: isPayer },
  {
    name: 'contracts',
    Content: ContractsTab,
    categories: ['documents'],
    isAvailable: context => RENTAL_SECTIONS.includes(context.section) && isPayer(context),
  },
  { name: 'documents', Content: DocumentsTab, categories: ['documents'], isAvailable: isExpertHub },
  { name: 'listings', Content: ListingsTab, categories: [], isAvailable: isExpertHub },
  {
    name: 'news',
    Content: NewsTab,
    categories: ['announcements'],
    isAvailable: context => context.section !== 'expert' && isSectionMember(context),
  },
  { name: 'chat', Content: ThreadList, categories: ['messages'], isAvailable: isSectionMember },
];
