import { useTranslation } from 'react-i18next';
import { ScreenFallback } from '../../components/common';
import { InvitationForm } from '../../components/memberships/InvitationForm';
import { useCreateInvitation, useInvitationOptions } from '../../hooks/memberships/useInvitations';
import type { ScreenProps } from '../../types/navigation';
import { replaceScreen } from '../../utils/navigation';

export function NewInvitationScreen({
  route,
  navigation,
}: ScreenProps<'NewInvitation'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section, accountId } = route.params;
  const optionsQuery = useInvitationOptions(section);
  const createInvitation = useCreateInvitation();

  if (!optionsQuery.data) {
    return <ScreenFallback title={t('invitations.new')} query={optionsQuery} />;
  }
  return (
    <InvitationForm
      {...route.params}
      roles={optionsQuery.data.roles.filter(role => !accountId || role.hasBillingAccount)}
      onSubmit={async body => {
        const invitation = await createInvitation.mutateAsync(body);
        replaceScreen(navigation, 'InvitationDetail', { invitationId: invitation.id });
      }}
    />
  );
}
