import MailPlus from 'lucide-react-native/icons/mail-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ScreenHeader,
  ScreenLayout,
  SearchableList,
  UnavailableScreen,
} from '../../components/common';
import { InvitationCard } from '../../components/memberships/InvitationCard';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useInvitations } from '../../hooks/memberships/useInvitations';
import type { ScreenProps } from '../../types/navigation';
import { canInvite } from '../../utils/memberships/memberships';

export function InvitationsScreen({
  route,
  navigation,
}: ScreenProps<'Invitations'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const user = useCurrentUser();
  const { limits } = useServerConfig();
  const searchText = useSearchText();
  const invitationsQuery = useInvitations({ section, search: searchText.search });

  if (!canInvite(user, section)) {
    return <UnavailableScreen title={t('invitations.title')} />;
  }
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('invitations.title')} subtitle={t(`sections.${section}`)} />}
      footer={
        <Button
          icon={Plus}
          label={t('invitations.new')}
          onPress={() => navigation.navigate('NewInvitation', { section })}
        />
      }
      isScrollable={false}
    >
      <SearchableList
        query={invitationsQuery}
        searchText={searchText}
        searchPlaceholder={t('invitations.search')}
        renderItem={invitation => (
          <InvitationCard
            invitation={invitation}
            onPress={() => navigation.navigate('InvitationDetail', { invitationId: invitation.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={MailPlus}
            tone="office"
            title={t('invitations.emptyTitle')}
            message={t('invitations.emptyMessage', { days: limits.invitationLifetimeDays })}
          />
        }
      />
    </ScreenLayout>
  );
}
