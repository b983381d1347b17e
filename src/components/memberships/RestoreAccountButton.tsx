import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useLeavingDatePreview } from '../../hooks/contracts/useRent';
import { useRestoreAccount } from '../../hooks/memberships/useAccountArchive';
import type { BillingAccount } from '../../types/memberships';
import { showErrorToast, showToast } from '../../utils/toasts';
import { ImmediateIssueList } from '../billing/issuing/ImmediateIssueList';
import { Button, ConfirmDialog } from '../common';

type RestoreAccountButtonProps = { account: BillingAccount };

export function RestoreAccountButton({ account }: RestoreAccountButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { id, name, section } = account;
  const restoreAccount = useRestoreAccount(id);
  const leavingDatePreview = useLeavingDatePreview(id);
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await restoreAccount.mutateAsync();
    showToast(t('leavers.restore.done', { name }));
  });

  function openRestoreDialog(): void {
    leavingDatePreview.mutate(null, {
      onSuccess: openDialog,
      onError: error => showErrorToast(error),
    });
  }

  return (
    <>
      <Button
        icon={ArchiveRestore}
        label={t('leavers.restore.action')}
        isLoading={leavingDatePreview.isPending}
        onPress={openRestoreDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t('leavers.restore.title', { name })}
        message={t('leavers.restore.message', { context: section })}
        confirmLabel={t('leavers.restore.confirm')}
        confirmVariant="primary"
      >
        <ImmediateIssueList preview={leavingDatePreview.data} />
      </ConfirmDialog>
    </>
  );
}
