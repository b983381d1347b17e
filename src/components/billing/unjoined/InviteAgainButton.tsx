import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useTranslation } from 'react-i18next';
import { useInviteAgain } from '../../../hooks/billing/unjoined/useUnjoinedAccounts';
import { useConfirmedAction } from '../../../hooks/common/useConfirmedAction';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import type { BillingSection } from '../../../types/billing';
import { showToast } from '../../../utils/toasts';
import { Button, ConfirmDialog } from '../../common';

type InviteAgainButtonProps = { section: BillingSection; invitableCount: number };

export function InviteAgainButton({
  section,
  invitableCount,
}: InviteAgainButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const inviteAgain = useInviteAgain(section);
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    const { invitationCount } = await inviteAgain.mutateAsync();
    showToast(t('unjoined.invite.done', { count: invitationCount }));
  });

  return (
    <>
      <Button
        icon={MailPlus}
        label={t('unjoined.invite.action')}
        isDisabled={invitableCount === 0 || !isOnline}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t('unjoined.invite.title', { count: invitableCount })}
        message={t('unjoined.invite.message')}
        confirmLabel={t('unjoined.invite.confirm')}
        confirmVariant="primary"
      />
    </>
  );
}
