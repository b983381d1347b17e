import { useTranslation } from 'react-i18next';
import { SECTION_APPEARANCE } from '../../config/sections';
import type { Section } from '../../types/api';
import type { UnreadMessages } from '../../types/chats';
import { IconTile, Overline } from '../common';
import { ChatLinkCard } from './ChatLinkCard';

type InboxLinksProps = {
  sections: Section[];
  unreadMessages: UnreadMessages | undefined;
  onSelect: (section: Section) => void;
};

export function InboxLinks({
  sections,
  unreadMessages,
  onSelect,
}: InboxLinksProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <Overline>{t('chats.inboxes')}</Overline>
      {sections.map(section => (
        <ChatLinkCard
          key={section}
          icon={<IconTile {...SECTION_APPEARANCE[section]} />}
          title={t('chats.inbox.sectionTitle', { section: t(`sections.${section}`) })}
          unreadCount={
            unreadMessages?.sections.find(counts => counts.section === section)?.inboxCount
          }
          onPress={() => onSelect(section)}
        />
      ))}
    </>
  );
}
