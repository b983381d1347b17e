import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { BlockedUser } from '../../types/chats';
import { Avatar, Card, ListRow } from '../common';
import { UnblockButton } from './UnblockButton';

export function BlockedUserCard({ user }: { user: BlockedUser }): React.JSX.Element {
  const { t } = useTranslation();
  const date = useCalendar().formatShortDate(user.blockedAt);
  const name = user.name ?? t('chats.guest');
  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t('blocks.since', { date })}
        trailing={<UnblockButton variant="text" userId={user.id} />}
      />
    </Card>
  );
}
