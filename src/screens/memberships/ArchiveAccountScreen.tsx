import { useTranslation } from 'react-i18next';
import { ImmediateIssuesDialog } from '../../components/billing/issuing/ImmediateIssuesDialog';
import { ScreenFallback, UnavailableScreen } from '../../components/common';
import { ArchiveAccountForm } from '../../components/memberships/ArchiveAccountForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useIssueConfirmation } from '../../hooks/billing/issuing/useIssueConfirmation';
import { useLeavingDatePreview } from '../../hooks/contracts/useRent';
import { useArchiveAccount, useRestoreAccount } from '../../hooks/memberships/useAccountArchive';
import { useBillingAccount } from '../../hooks/memberships/useBillingAccounts';
import type { ScreenProps } from '../../types/navigation';
import { isManager } from '../../utils/memberships/memberships';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function ArchiveAccountScreen({
  route,
  navigation,
}: ScreenProps<'ArchiveAccount'>): React.JSX.Element {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const user = useCurrentUser();
  const accountQuery = useBillingAccount(accountId);
  const archiveAccount = useArchiveAccount(accountId);
  const restoreAccount = useRestoreAccount(accountId);
  const leavingDatePreview = useLeavingDatePreview(accountId);
  const { confirmIssues, issueDialogProps } = useIssueConfirmation();

  if (!accountQuery.data) {
    return <ScreenFallback title={t('leavers.archive')} query={accountQuery} />;
  }
  const account = accountQuery.data;

  /** A tenant's later or removed last day can issue the rent that the saved one has stopped. */
  async function confirmLeavingDate(leavingOn: string | null): Promise<boolean> {
    return (
      account.leavingOn === null || confirmIssues(await leavingDatePreview.mutateAsync(leavingOn))
    );
  }

  async function saveLeavingDate(leavingOn: string): Promise<void> {
    if (await confirmLeavingDate(leavingOn)) {
      const { name, isArchived } = await archiveAccount.mutateAsync(leavingOn);
      showToast(t(isArchived ? 'leavers.now.done' : 'leavers.later.done', { name }));
      closeScreen(navigation);
    }
  }

  async function cancelLeaving(): Promise<void> {
    if (await confirmLeavingDate(null)) {
      await restoreAccount.mutateAsync();
      showToast(t('leavers.leavingCancelled'));
      closeScreen(navigation);
    }
  }

  if (!isManager(user, account.section)) {
    return <UnavailableScreen title={t('leavers.archive')} />;
  }
  return (
    <>
      <ArchiveAccountForm
        account={account}
        initialDate={account.leavingOn ?? route.params.leavingOn}
        onSubmit={saveLeavingDate}
        onCancelLeaving={cancelLeaving}
      />
      {issueDialogProps && <ImmediateIssuesDialog {...issueDialogProps} />}
    </>
  );
}
