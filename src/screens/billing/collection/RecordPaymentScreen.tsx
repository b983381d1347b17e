import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InvoiceActionForm } from '../../../components/billing/collection/InvoiceActionForm';
import { NoteField } from '../../../components/billing/collection/NoteField';
import { FormDateField, SegmentedControl } from '../../../components/common';
import { useRecordPayment } from '../../../hooks/billing/collection/useCollection';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { RequestBody } from '../../../types/api';
import type { ScreenProps } from '../../../types/navigation';

const METHODS = ['bank_transfer', 'cash'] as const;

export function RecordPaymentScreen({ route }: ScreenProps<'RecordPayment'>): React.JSX.Element {
  const { t } = useTranslation();
  const { invoiceId } = route.params;
  const today = useCalendar().getToday();
  const recordPayment = useRecordPayment(invoiceId);
  const form = useForm<Required<RequestBody<'recordPayment'>>>({
    defaultValues: { method: 'bank_transfer', paidOn: today, note: '' },
  });
  const { field: methodField } = useController({ control: form.control, name: 'method' });

  return (
    <InvoiceActionForm
      action="record"
      invoiceId={invoiceId}
      form={form}
      onSubmit={values =>
        recordPayment.mutateAsync({ ...values, note: values.note.trim() || undefined })
      }
    >
      <SegmentedControl
        label={t('billing.record.method')}
        options={METHODS.map(value => ({ value, label: t(`billing.record.methods.${value}`) }))}
        value={methodField.value}
        onChange={methodField.onChange}
      />
      <FormDateField
        control={form.control}
        name="paidOn"
        label={t('billing.record.paidOn')}
        maxDate={today}
        isRequired
      />
      <NoteField control={form.control} name="note" label={t('billing.record.note')} />
    </InvoiceActionForm>
  );
}
