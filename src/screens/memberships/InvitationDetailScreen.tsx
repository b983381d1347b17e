import Ban from 'lucide-react-native/icons/ban';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  ConfirmDialog,
  MenuCard,
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { InvitationContent } from '../../components/memberships/InvitationContent';
import { RejectedAddressBanner } from '../../components/memberships/RejectedAddressBanner';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import {
  useInvitation,
  useShareInvitation,
  useWithdrawInvitation,
} from '../../hooks/memberships/useInvitations';
import type { ScreenProps } from '../../types/navigation';

export function InvitationDetailScreen({
  route,
  navigation,
}: ScreenProps<'InvitationDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { invitationId } = route.params;
  const invitationQuery = useInvitation(invitationId);
  const shareInvitation = useShareInvitation();
  const withdrawInvitation = useWithdrawInvitation(invitationId);
  const { openDialog, dialogProps } = useConfirmedAction(withdrawInvitation.mutateAsync);
  const title = t('invitations.invitation');

  if (!invitationQuery.data) {
    return <ScreenFallback title={title} query={invitationQuery} />;
  }
  const invitation = invitationQuery.data;
  const isOpen = invitation.status === 'open';
  const email = invitation.email ?? '';

  return (
    <ScreenLayout
      header={<ScreenHeader title={title} subtitle={t(`sections.${invitation.section}`)} />}
      footer={
        isOpen && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon={Mail}
              label={t('invitations.email')}
              onPress={() => navigation.navigate('EmailInvitation', { invitationId, email })}
            />
            <Button
              icon={Share}
              label={t('invitations.share')}
              onPress={() => shareInvitation.mutate(invitation)}
            />
          </ButtonRow>
        )
      }
      onRefresh={invitationQuery.refetch}
    >
      <StaleDataBanner query={invitationQuery} />
      <RejectedAddressBanner section={invitation.section} invitationId={invitationId} />
      <InvitationContent invitation={invitation} />
      {isOpen && (
        <MenuCard
          items={[
            {
              icon: Ban,
              tone: 'danger',
              title: t('invitations.withdraw.action'),
              onPress: openDialog,
            },
          ]}
        />
      )}
      <ConfirmDialog
        {...dialogProps}
        title={t('invitations.withdraw.title')}
        message={t('invitations.withdraw.message')}
        confirmLabel={t('invitations.withdraw.confirm')}
      />
    </ScreenLayout>
  );
}
