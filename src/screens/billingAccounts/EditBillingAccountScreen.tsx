import { useTranslation } from 'react-i18next';
import { ScreenFallback } from '../../components/common';
import { BillingAccountForm } from '../../components/memberships/BillingAccountForm';
import {
  useBillingAccount,
  useUpdateBillingAccount,
} from '../../hooks/memberships/useBillingAccounts';
import type { ScreenProps } from '../../navigation/types';
import { getAccountKind } from '../../utils/memberships/memberships';

export function EditBillingAccountScreen({
  route,
  navigation,
}: ScreenProps<'EditBillingAccount'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section, accountId } = route.params;
  const accountQuery = useBillingAccount(accountId);
  const updateAccount = useUpdateBillingAccount(accountId);

  if (!accountQuery.data) {
    const title = t(`accounts.${getAccountKind(section)}.edit`);
    return <ScreenFallback title={title} query={accountQuery} />;
  }
  return (
    <BillingAccountForm
      section={section}
      account={accountQuery.data}
      onSubmit={async fields => {
        await updateAccount.mutateAsync(fields);
        navigation.goBack();
      }}
    />
  );
}
