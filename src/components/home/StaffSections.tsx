import { useTranslation } from 'react-i18next';
import { SECTION_APPEARANCE } from '../../config/sections';
import type { Home, Section, User } from '../../types/api';
import { getUnreadMessageCounts } from '../../utils/chats/unreadMessages';
import { getStaffSections, isManager } from '../../utils/memberships/memberships';
import { AppText, MenuCard } from '../common';

type StaffSectionsProps = {
  user: User;
  home: Home;
  onSelect: (section: Section) => void;
};

export function StaffSections({ user, home, onSelect }: StaffSectionsProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('staff.title')}
      </AppText>
      <MenuCard
        items={getStaffSections(user).map(section => ({
          ...SECTION_APPEARANCE[section],
          title: t(`sections.${section}`),
          subtitle: t(isManager(user, section) ? 'staff.manager' : 'staff.staff'),
          unreadCount: getUnreadMessageCounts(home, section).inboxCount,
          onPress: () => onSelect(section),
        }))}
      />
    </>
  );
}
