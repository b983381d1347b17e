import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InvoiceActionForm } from '../../../components/billing/collection/InvoiceActionForm';
import { NoteField } from '../../../components/billing/collection/NoteField';
import { FormDateField } from '../../../components/common';
import { useExtendDueDate } from '../../../hooks/billing/collection/usePostings';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { InvoiceDetail } from '../../../types/billing';
import type { ExtensionFields } from '../../../types/collection';
import type { ScreenProps } from '../../../types/navigation';

export function ExtendDueDateScreen({ route }: ScreenProps<'ExtendDueDate'>): React.JSX.Element {
  const { t } = useTranslation();
  const { invoiceId } = route.params;
  const today = useCalendar().getToday();
  const extendDueDate = useExtendDueDate(invoiceId);
  const form = useForm<ExtensionFields>({ defaultValues: { dueDate: '', note: '' } });

  function renderFields(invoice: InvoiceDetail): ReactNode {
    const issuedDueDate = invoice.extensions.at(-1)?.previousDueDate ?? invoice.dueDate;
    return (
      <>
        <FormDateField
          control={form.control}
          name="dueDate"
          label={t('collection.extension.dueDate')}
          minDate={issuedDueDate > today ? issuedDueDate : today}
          isRequired
        />
        <NoteField control={form.control} name="note" label={t('collection.note')} isRequired />
      </>
    );
  }

  return (
    <InvoiceActionForm
      action="extension"
      invoiceId={invoiceId}
      form={form}
      submitLabel={t('collection.extension.submit')}
      onSubmit={values => extendDueDate.mutateAsync(values)}
      renderFields={renderFields}
    />
  );
}
