import { useTranslation } from 'react-i18next';
import { ScreenFallback } from '../../components/common';
import { BillingAccountForm } from '../../components/memberships/BillingAccountForm';
import { useBillingAccountEditor } from '../../hooks/memberships/useBillingAccounts';
import type { ScreenProps } from '../../types/navigation';
import { getAccountKind } from '../../utils/memberships/memberships';
import { closeScreen } from '../../utils/navigation';

export function EditBillingAccountScreen({
  route,
  navigation,
}: ScreenProps<'EditBillingAccount'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section, accountId } = route.params;
  const { query: accountQuery, remoteChanges, saveRecord } = useBillingAccountEditor(accountId);

  if (!accountQuery.data) {
    const title = t(`accounts.${getAccountKind(section)}.edit`);
    return <ScreenFallback title={title} query={accountQuery} />;
  }
  return (
    <BillingAccountForm
      section={section}
      account={accountQuery.data}
      remoteChanges={remoteChanges}
      onSubmit={async fields => {
        await saveRecord(fields);
        closeScreen(navigation);
      }}
    />
  );
}
