import { useTranslation } from 'react-i18next';
import { ScreenFallback, UnavailableScreen } from '../../components/common';
import { ArchiveAccountForm } from '../../components/memberships/ArchiveAccountForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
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

  if (!accountQuery.data) {
    return <ScreenFallback title={t('leavers.archive')} query={accountQuery} />;
  }
  const account = accountQuery.data;

  if (!isManager(user, account.section)) {
    return <UnavailableScreen title={t('leavers.archive')} />;
  }
  return (
    <ArchiveAccountForm
      account={account}
      initialDate={account.leavingOn ?? route.params.leavingOn}
      onSubmit={async leavingOn => {
        const { name, isArchived } = await archiveAccount.mutateAsync(leavingOn);
        showToast(t(isArchived ? 'leavers.now.done' : 'leavers.later.done', { name }));
        closeScreen(navigation);
      }}
      onCancelLeaving={async () => {
        await restoreAccount.mutateAsync();
        showToast(t('leavers.leavingCancelled'));
        closeScreen(navigation);
      }}
    />
  );
}
