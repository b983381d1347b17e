import { BillingAccountForm } from '../../components/memberships/BillingAccountForm';
import { useCreateBillingAccount } from '../../hooks/memberships/useBillingAccounts';
import type { ScreenProps } from '../../types/navigation';
import { replaceScreen } from '../../utils/navigation';

export function NewBillingAccountScreen({
  route,
  navigation,
}: ScreenProps<'NewBillingAccount'>): React.JSX.Element {
  const { section } = route.params;
  const createAccount = useCreateBillingAccount(section);

  return (
    <BillingAccountForm
      section={section}
      onSubmit={async fields => {
        const account = await createAccount.mutateAsync(fields);
        replaceScreen(navigation, 'BillingAccountDetail', { section, accountId: account.id });
      }}
    />
  );
}
