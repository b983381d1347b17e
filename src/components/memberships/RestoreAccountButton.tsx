import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useRestoreAccount } from '../../hooks/memberships/useAccountArchive';
import type { BillingAccount } from '../../types/memberships';
import { showToast } from '../../utils/toasts';
import { Button, ConfirmDialog } from '../common';

type RestoreAccountButtonProps = { account: BillingAccount };

export function RestoreAccountButton({ account }: RestoreAccountButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { id, name, section } = account;
  const restoreAccount = useRestoreAccount(id);
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await restoreAccount.mutateAsync();
    showToast(t('leavers.restore.done', { name }));
  });

  return (
    <>
      <Button icon={ArchiveRestore} label={t('leavers.restore.action')} onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        title={t('leavers.restore.title', { name })}
        message={t('leavers.restore.message', { context: section })}
        confirmLabel={t('leavers.restore.confirm')}
        confirmVariant="primary"
      />
    </>
  );
}
