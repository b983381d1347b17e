import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InvoiceActionForm } from '../../../components/billing/collection/InvoiceActionForm';
import { NoteField } from '../../../components/billing/collection/NoteField';
import { DetailRow } from '../../../components/common';
import { useVoidInvoice } from '../../../hooks/billing/collection/useCollection';
import type { InvoiceDetail } from '../../../types/billing';
import type { ScreenProps } from '../../../types/navigation';
import { formatAmount, isPositiveAmount, subtractAmount } from '../../../utils/money';

export function VoidInvoiceScreen({ route }: ScreenProps<'VoidInvoice'>): React.JSX.Element {
  const { t } = useTranslation();
  const { invoiceId } = route.params;
  const voidInvoice = useVoidInvoice(invoiceId);
  const form = useForm({ defaultValues: { reason: '' } });

  function renderFields({ amount, amountDue, currency, isVoidable }: InvoiceDetail): ReactNode {
    const settledAmount = subtractAmount(amount, amountDue);
    return (
      <>
        <NoteField control={form.control} name="reason" label={t('billing.reason')} isRequired />
        {isVoidable && isPositiveAmount(settledAmount) && (
          <DetailRow
            label={t('collection.becomesCredit')}
            value={formatAmount(settledAmount, currency)}
          />
        )}
      </>
    );
  }

  return (
    <InvoiceActionForm
      action="void"
      invoiceId={invoiceId}
      form={form}
      submitLabel={t('collection.void.submit')}
      onSubmit={({ reason }) => voidInvoice.mutateAsync(reason)}
      renderFields={renderFields}
    />
  );
}
