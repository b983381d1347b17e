import type { ComponentType } from 'react';
import type { HubTabName } from '../../navigation/types';
import type { Section, User } from '../../types/api';
import { getOwnAccounts } from '../../utils/memberships';
import { InvoicesTab } from '../invoices/InvoicesTab';
import { ServicesTab } from '../requestForms/ServicesTab';

type HubContext = { section: Section; user: User; requestSections: Section[] };

type HubTab = {
  name: HubTabName;
  Content: ComponentType<{ section: Section }>;
  isAvailable: (context: HubContext) => boolean;
};

/** Selected when the route names no tab. A user who lacks it gets the first available one. */
export const DEFAULT_HUB_TAB: HubTabName = 'invoices';

/** In display order. */
export const HUB_TABS: HubTab[] = [
  {
    name: 'services',
    Content: ServicesTab,
    isAvailable: ({ section, requestSections }) => requestSections.includes(section),
  },
  {
    name: 'invoices',
    Content: InvoicesTab,
    isAvailable: ({ section, user }) => getOwnAccounts(user, section).length > 0,
  },
];
