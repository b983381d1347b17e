import { useTranslation } from 'react-i18next';
import { BILLING_SECTIONS, SECTION_APPEARANCE } from '../../config/sections';
import type { Section, User } from '../../types/api';
import type { UnreadCount } from '../../types/notifications';
import { getOwnAccounts, hasRole } from '../../utils/memberships/memberships';
import { countUnread } from '../../utils/notifications/notifications';
import { joinNames } from '../../utils/text';
import { ServiceTileGrid } from './ServiceTileGrid';

const HUB_SECTIONS: Section[] = [...BILLING_SECTIONS, 'expert'];

type SectionTilesProps = {
  user: User;
  unreadCounts: UnreadCount[];
  onSelect: (section: Section) => void;
};

/** One tile for each section hub in which `user` is an active member or parent. */
export function SectionTiles({
  user,
  unreadCounts,
  onSelect,
}: SectionTilesProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const sections = HUB_SECTIONS.filter(
    section => hasRole(user, section, 'member') || hasRole(user, section, 'parent'),
  );

  function getSubtitle(section: Section): string {
    const accountNames = getOwnAccounts(user, section).map(account => account.shortName);
    return accountNames.length > 0
      ? joinNames(accountNames)
      : t('home.sectionHint', { context: section });
  }

  if (sections.length === 0) {
    return null;
  }
  return (
    <ServiceTileGrid
      title={t('home.services')}
      tiles={sections.map(section => ({
        ...SECTION_APPEARANCE[section],
        title: t(`sections.${section}`),
        subtitle: getSubtitle(section),
        unreadCount: countUnread(unreadCounts, section),
        onPress: () => onSelect(section),
      }))}
    />
  );
}
