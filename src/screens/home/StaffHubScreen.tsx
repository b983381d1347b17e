import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MenuCard,
  Overline,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
} from '../../components/common';
import { RejectedAddressesLink } from '../../components/memberships/RejectedAddressesLink';
import { STAFF_TOOL_GROUPS } from '../../config/staffTools';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCachedHome } from '../../hooks/home/useHome';
import { useMemberTotals } from '../../hooks/memberships/useMembers';
import type { ScreenProps } from '../../types/navigation';
import { getUnreadMessageCounts } from '../../utils/chats/unreadMessages';
import { isStaff } from '../../utils/memberships/memberships';

export function StaffHubScreen({ route, navigation }: ScreenProps<'StaffHub'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const user = useCurrentUser();
  const pendingCount = useMemberTotals(section).data?.pendingCount ?? 0;
  const { inboxCount } = getUnreadMessageCounts(useCachedHome(), section);

  if (!isStaff(user, section)) {
    return <UnavailableScreen title={t('staff.title')} />;
  }

  const groups = STAFF_TOOL_GROUPS.map(({ name, tools }) => ({
    name,
    items: tools
      .filter(tool => tool.sections.includes(section))
      .filter(tool => !tool.hasAccess || tool.hasAccess(user, section))
      .map(tool => ({
        icon: tool.icon,
        tone: tool.tone,
        title:
          tool.route === 'BillingAccounts'
            ? t('staff.tools.BillingAccounts.title', { context: section })
            : t(`staff.tools.${tool.route}.title`),
        subtitle:
          tool.route === 'Members' && pendingCount > 0
            ? t('staff.pendingMembers', { total: pendingCount })
            : t(`staff.tools.${tool.route}.hint`),
        unreadCount: tool.route === 'Inbox' ? inboxCount : 0,
        onPress: () => navigation.navigate(tool.route, { section }),
      })),
  })).filter(group => group.items.length > 0);

  return (
    <ScreenLayout
      header={<ScreenHeader title={t(`sections.${section}`)} subtitle={t('staff.title')} />}
    >
      {groups.map(({ name, items }) => (
        <Fragment key={name}>
          <Overline>{t(`staff.groups.${name}`)}</Overline>
          <MenuCard items={items} />
        </Fragment>
      ))}
      <RejectedAddressesLink section={section} />
    </ScreenLayout>
  );
}
