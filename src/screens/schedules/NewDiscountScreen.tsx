import { useTranslation } from 'react-i18next';
import { DiscountForm } from '../../components/schedules/DiscountForm';
import { useCreateDiscount } from '../../hooks/schedules/useDiscounts';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function NewDiscountScreen({
  route,
  navigation,
}: ScreenProps<'NewDiscount'>): React.JSX.Element {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const createDiscount = useCreateDiscount(accountId);

  return (
    <DiscountForm
      accountId={accountId}
      onSubmit={async fields => {
        await createDiscount.mutateAsync(fields);
        showToast(t('discounts.added'));
        closeScreen(navigation);
      }}
    />
  );
}
