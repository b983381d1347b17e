import { useTranslation } from 'react-i18next';
import { RemoveButton, ScreenFallback } from '../../components/common';
import { DiscountForm } from '../../components/schedules/DiscountForm';
import { useDeleteDiscount, useDiscountEditor } from '../../hooks/schedules/useDiscounts';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function EditDiscountScreen({
  route,
  navigation,
}: ScreenProps<'EditDiscount'>): React.JSX.Element {
  const { t } = useTranslation();
  const { discountId } = route.params;
  const { query: discountQuery, remoteChanges, saveRecord } = useDiscountEditor(discountId);
  const deleteDiscount = useDeleteDiscount(discountId);

  async function removeDiscount(): Promise<void> {
    await deleteDiscount.mutateAsync();
    showToast(t('discounts.remove.done'));
    closeScreen(navigation);
  }

  if (!discountQuery.data) {
    return <ScreenFallback title={t('discounts.edit')} query={discountQuery} />;
  }
  const removeButton = (
    <RemoveButton
      label={t('discounts.remove.label')}
      dialog={{
        title: t('discounts.remove.title'),
        message: t('discounts.remove.message'),
        confirmLabel: t('discounts.remove.confirm'),
      }}
      onRemove={removeDiscount}
    />
  );

  return (
    <DiscountForm
      accountId={discountQuery.data.billingAccountId}
      discount={discountQuery.data}
      headerAction={removeButton}
      remoteChanges={remoteChanges}
      onSubmit={async fields => {
        await saveRecord(fields);
        showToast(t('discounts.saved'));
        closeScreen(navigation);
      }}
    />
  );
}
