import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/billing/collection/AmountField';
import { InvoiceActionForm } from '../../../components/billing/collection/InvoiceActionForm';
import { NoteField } from '../../../components/billing/collection/NoteField';
import { DetailRow, Field, SegmentedControl } from '../../../components/common';
import { useIssueCreditNote } from '../../../hooks/billing/collection/usePostings';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { InvoiceDetail } from '../../../types/billing';
import type { ScreenProps } from '../../../types/navigation';
import { getCreditableAmount } from '../../../utils/billing/creditNotes';
import { readTypedAmount } from '../../../utils/billing/paymentPlan';
import { formatAmount, isPositiveAmount, subtractAmount } from '../../../utils/money';

const SURPLUS_OPTIONS = ['credit', 'refund'] as const;

type CreditNoteFormValues = {
  amount: string;
  reason: string;
  surplus: (typeof SURPLUS_OPTIONS)[number];
};

export function IssueCreditNoteScreen({
  route,
}: ScreenProps<'IssueCreditNote'>): React.JSX.Element {
  const { t } = useTranslation();
  const { invoiceId } = route.params;
  const { currency } = useServerConfig();
  const issueCreditNote = useIssueCreditNote(invoiceId);
  const form = useForm<CreditNoteFormValues>({
    defaultValues: {
      amount: route.params.amount ?? '',
      reason: route.params.reason ?? '',
      surplus: 'credit',
    },
  });
  const { field: surplusField } = useController({ control: form.control, name: 'surplus' });
  const amount = readTypedAmount(useWatch({ control: form.control, name: 'amount' }));

  function renderOutcome({ amountDue }: InvoiceDetail): ReactNode {
    const surplusAmount = subtractAmount(amount, amountDue);
    if (!isPositiveAmount(surplusAmount)) {
      return (
        <DetailRow
          label={t('collection.creditNote.leftToPay')}
          value={formatAmount(subtractAmount(amountDue, amount), currency)}
        />
      );
    }
    const label = t('collection.creditNote.surplus', {
      amount: formatAmount(surplusAmount, currency),
    });
    return (
      <Field label={label} hint={t(`collection.creditNote.${surplusField.value}.hint`)}>
        <SegmentedControl
          label={label}
          options={SURPLUS_OPTIONS.map(value => ({
            value,
            label: t(`collection.creditNote.${value}.option`),
          }))}
          value={surplusField.value}
          onChange={surplusField.onChange}
        />
      </Field>
    );
  }

  function renderFields(invoice: InvoiceDetail): ReactNode {
    const maxAmount = getCreditableAmount(invoice);
    const isInRange =
      isPositiveAmount(amount) && !isPositiveAmount(subtractAmount(amount, maxAmount));
    return (
      <>
        <AmountField
          control={form.control}
          name="amount"
          hint={t('collection.maxAmount', { amount: formatAmount(maxAmount, currency) })}
        />
        {isInRange && renderOutcome(invoice)}
        <NoteField control={form.control} name="reason" label={t('billing.reason')} isRequired />
      </>
    );
  }

  return (
    <InvoiceActionForm
      action="creditNote"
      invoiceId={invoiceId}
      form={form}
      submitLabel={
        isPositiveAmount(amount)
          ? t('collection.creditNote.submit', { amount: formatAmount(amount, currency) })
          : t('collection.creditNote.title')
      }
      onSubmit={({ reason, surplus }) =>
        issueCreditNote.mutateAsync({ amount, reason, isRefundDue: surplus === 'refund' })
      }
      renderFields={renderFields}
    />
  );
}
