import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { BlockedUserCard } from '../../components/chats/BlockedUserCard';
import {
  AppText,
  EmptyState,
  PagedList,
  ScreenHeader,
  ScreenLayout,
} from '../../components/common';
import { useBlockedUsers } from '../../hooks/chats/useBlocks';

export function BlockedUsersScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const usersQuery = useBlockedUsers();
  const hasUsers = Boolean(usersQuery.data?.length);

  return (
    <ScreenLayout isScrollable={false} header={<ScreenHeader title={t('blocks.title')} />}>
      <PagedList
        query={usersQuery}
        header={hasUsers && <AppText color="mutedText">{t('blocks.explanation')}</AppText>}
        // Without the key, a recycled row would show another row's pending unblock.
        renderItem={user => <BlockedUserCard key={user.id} user={user} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
