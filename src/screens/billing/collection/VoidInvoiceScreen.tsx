import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InvoiceActionForm } from '../../../components/billing/collection/InvoiceActionForm';
import { NoteField } from '../../../components/billing/collection/NoteField';
import { useVoidInvoice } from '../../../hooks/billing/collection/useCollection';
import type { ScreenProps } from '../../../types/navigation';

export function VoidInvoiceScreen({ route }: ScreenProps<'VoidInvoice'>): React.JSX.Element {
  const { t } = useTranslation();
  const { invoiceId } = route.params;
  const voidInvoice = useVoidInvoice(invoiceId);
  const form = useForm({ defaultValues: { reason: '' } });

  return (
    <InvoiceActionForm
      action="void"
      invoiceId={invoiceId}
      form={form}
      onSubmit={({ reason }) => voidInvoice.mutateAsync(reason)}
    >
      <NoteField control={form.control} name="reason" label={t('billing.reason')} isRequired />
    </InvoiceActionForm>
  );
}
