import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NoteField } from '../../components/billing/NoteField';
import { useVoidInvoice } from '../../hooks/billing/useCollection';
import type { ScreenProps } from '../../navigation/types';
import { InvoiceActionForm } from './InvoiceActionForm';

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
