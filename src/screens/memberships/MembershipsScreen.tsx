import Clock from 'lucide-react-native/icons/clock';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  EmptyState,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
  StatusCard,
} from '../../components/common';
import { InvitationCodeForm } from '../../components/memberships/InvitationCodeForm';
import { MembershipGroup } from '../../components/memberships/MembershipGroup';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useHome } from '../../hooks/home/useHome';
import { useLinkMembership } from '../../hooks/memberships/useMembers';

export function MembershipsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { memberships } = useCurrentUser();
  // Home's query keeps the current user's memberships up to date.
  const homeQuery = useHome();
  const linkMembership = useLinkMembership();

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('memberships.title')} />}
      onRefresh={homeQuery.refetch}
    >
      <StaleDataBanner query={homeQuery} />
      <InvitationCodeForm onSubmit={linkMembership.mutateAsync} />
      {memberships.some(({ status }) => status === 'pending') && (
        <StatusCard icon={Clock} tone="warning">
          <AppText role="heading" variant="heading" align="center">
            {t('memberships.pendingTitle')}
          </AppText>
          <AppText variant="caption" color="mutedText" align="center">
            {t('memberships.pendingMessage')}
          </AppText>
        </StatusCard>
      )}
      <MembershipGroup
        title={t('memberships.own')}
        memberships={memberships.filter(({ status }) => status !== 'revoked')}
      />
      <MembershipGroup
        title={t('memberships.past')}
        memberships={memberships.filter(({ status }) => status === 'revoked')}
      />
      {memberships.length === 0 && (
        <EmptyState
          icon={IdCard}
          title={t('memberships.emptyTitle')}
          message={t('memberships.emptyMessage')}
        />
      )}
    </ScreenLayout>
  );
}
