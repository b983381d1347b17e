import { useTranslation } from 'react-i18next';
import { useBillingAccount } from '../../hooks/memberships/useBillingAccounts';
import { AppText } from '../common';

type TenantNoticeProps = { accountId: string };

/** Shows whether anyone will be notified of a new contract for the account. */
export function TenantNotice({ accountId }: TenantNoticeProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const account = useBillingAccount(accountId).data;

  if (!account) {
    return null;
  }
  return (
    <AppText variant="caption" color="mutedText" align="center">
      {t(account.memberCount > 0 ? 'contracts.notifyHint' : 'contracts.notJoinedHint')}
    </AppText>
  );
}
