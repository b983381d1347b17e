import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormEmailField, FormLayout, ScreenHeader } from '../../components/common';
import { useSendInvitation } from '../../hooks/memberships/useInvitations';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function EmailInvitationScreen({
  route,
  navigation,
}: ScreenProps<'EmailInvitation'>): React.JSX.Element {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const sendInvitation = useSendInvitation(route.params.invitationId);

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={t('invitations.emailTitle')} />}
      submitLabel={t('invitations.send')}
      onSubmit={async ({ email }) => {
        await sendInvitation.mutateAsync({ email });
        showToast(t('invitations.sent', { email }));
        closeScreen(navigation);
      }}
    >
      <Card>
        <FormEmailField
          control={form.control}
          name="email"
          rules={{ isRequired: true }}
          label={t('invitations.emailLabel')}
          hint={t('invitations.resendHint')}
          autoFocus
        />
      </Card>
    </FormLayout>
  );
}
