import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InvoiceActionForm } from '../../../components/billing/collection/InvoiceActionForm';
import { NoteField } from '../../../components/billing/collection/NoteField';
import { useReversePayment } from '../../../hooks/billing/collection/useCollection';
import type { ScreenProps } from '../../../types/navigation';

export function ReversePaymentScreen({ route }: ScreenProps<'ReversePayment'>): React.JSX.Element {
  const { t } = useTranslation();
  const { invoiceId, paymentId } = route.params;
  const reversePayment = useReversePayment(invoiceId);
  const form = useForm({ defaultValues: { reason: '' } });

  return (
    <InvoiceActionForm
      action="reverse"
      invoiceId={invoiceId}
      form={form}
      onSubmit={({ reason }) => reversePayment.mutateAsync({ paymentId, reason })}
    >
      <NoteField control={form.control} name="reason" label={t('billing.reason')} isRequired />
    </InvoiceActionForm>
  );
}
