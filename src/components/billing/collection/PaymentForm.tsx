import { StackActions, useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordPayment } from '../../../hooks/billing/collection/usePostings';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useConfirmation } from '../../../hooks/common/useConfirmation';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { PaymentDefaults, PaymentFormValues, Receivables } from '../../../types/collection';
import { AlreadySavedError, isClientError } from '../../../utils/apiError';
import { describeEarlyPaymentDate } from '../../../utils/billing/paymentDates';
import {
  isSharedPayment,
  listPlannedInvoices,
  listTargetInvoices,
  planPayment,
  readTypedAmount,
} from '../../../utils/billing/paymentPlan';
import { formatAmount, isPositiveAmount } from '../../../utils/money';
import { closeScreen } from '../../../utils/navigation';
import { joinDetails } from '../../../utils/text';
import { showToast } from '../../../utils/toasts';
import { Banner, Card, ConfirmDialog, FormLayout, FormTextField, ScreenHeader } from '../../common';
import { AllocationCard } from './AllocationCard';
import { NoteField } from './NoteField';
import { PaymentFieldsCard } from './PaymentFieldsCard';

type PaymentFormProps = {
  receivables: Receivables;
  /** The invoice that the manager started from. */
  firstInvoiceId?: string;
  /** Has `paidOn` when the manager is recording one payment after another. */
  defaults?: PaymentDefaults;
};

export function PaymentForm({
  receivables: currentReceivables,
  firstInvoiceId,
  defaults,
}: PaymentFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { currency, limits } = useServerConfig();
  const { confirmation, requestConfirmation } = useConfirmation<string>();
  // Until an attempt's outcome is known, the current invoices may already include the payment.
  const [submittedReceivables, setSubmittedReceivables] = useState<Receivables | null>(null);
  const receivables = submittedReceivables ?? currentReceivables;
  const { section, account } = receivables;
  const form = useForm<PaymentFormValues>({
    defaultValues: {
      method: defaults?.method ?? 'bank_transfer',
      amount: receivables.invoices.find(({ id }) => id === firstInvoiceId)?.amountDue ?? '',
      paidOn: defaults?.paidOn ?? calendar.getToday(),
      payerName: '',
      note: '',
      choice: { siblingIds: [], isManual: false, typedAmounts: {} },
    },
  });
  const [amountText, choice] = useWatch({ control: form.control, name: ['amount', 'choice'] });
  const amount = readTypedAmount(amountText);
  const target = { receivables, firstInvoiceId, choice };
  const plan = planPayment(amount, target, limits.paymentMaxInvoiceCount);
  const plannedInvoices = listPlannedInvoices(plan);
  const recordPayment = useRecordPayment(account.id);
  const isInSeries = defaults?.paidOn !== undefined;

  async function savePayment(values: PaymentFormValues): Promise<void> {
    setSubmittedReceivables(receivables);
    try {
      await recordPayment.mutateAsync({
        method: values.method,
        amount,
        paidOn: values.paidOn,
        payerName: values.payerName.trim() || undefined,
        note: values.note.trim() || undefined,
        allocations: plan.explicitAllocations.map(allocation => ({
          invoiceId: allocation.invoice.id,
          amount: allocation.amount,
        })),
      });
    } catch (error) {
      if (isClientError(error) || error instanceof AlreadySavedError) {
        setSubmittedReceivables(null);
      }
      throw error;
    }
  }

  async function submitPayment(values: PaymentFormValues, opensNext: boolean): Promise<void> {
    const { method, paidOn } = values;
    const dateWarning = describeEarlyPaymentDate(paidOn, plannedInvoices, calendar);
    if (dateWarning && !(await requestConfirmation(dateWarning))) {
      return;
    }
    await savePayment(values);
    showToast(t('collection.payment.done', { amount: formatAmount(amount, currency) }));
    if (opensNext && navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('RecordPayments', { section, method, paidOn }));
    } else {
      closeScreen(navigation);
    }
  }

  return (
    <FormLayout
      form={form}
      fieldNames={Object.fromEntries(
        plan.explicitAllocations.map(({ invoice }, index) => [
          `allocations.${index}.amount`,
          `choice.typedAmounts.${invoice.id}` as const,
        ]),
      )}
      header={
        <ScreenHeader
          title={t('collection.payment.title')}
          subtitle={joinDetails(account.name, account.className)}
        />
      }
      submitLabel={
        isPositiveAmount(amount)
          ? t('collection.payment.submit', { amount: formatAmount(amount, currency) })
          : t('collection.payment.title')
      }
      submitVariant="accent"
      onSubmit={values => submitPayment(values, isInSeries)}
      secondarySubmit={
        isInSeries
          ? undefined
          : {
              label: t('collection.payment.submitAndContinue'),
              onSubmit: values => submitPayment(values, true),
            }
      }
    >
      <PaymentFieldsCard control={form.control} firstOpenDate={receivables.firstOpenDate} />
      <AllocationCard
        form={form}
        receivables={receivables}
        invoices={listTargetInvoices(target)}
        plan={plan}
      />
      {plannedInvoices.some(invoice => invoice.hasOpenCheckout) && (
        <Banner icon={Clock} tone="warning" message={t('collection.openCheckout')} />
      )}
      <Card>
        <FormTextField
          control={form.control}
          name="payerName"
          label={t('collection.payment.payerName')}
          hint={t('collection.payment.payerNameHint')}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="done"
          rules={{ maxLength: limits.displayNameMaxLength }}
        />
        <NoteField
          control={form.control}
          name="note"
          label={t('collection.optionalNote')}
          hint={t(
            isSharedPayment(plan, account.id) ? 'collection.sharedNoteHint' : 'collection.noteHint',
          )}
        />
      </Card>
      {confirmation && (
        <ConfirmDialog
          isVisible
          title={t('collection.earlyDate.title', {
            date: calendar.formatDate(form.getValues('paidOn')),
          })}
          message={confirmation.subject}
          confirmLabel={t('collection.earlyDate.confirm')}
          confirmVariant="accent"
          dismissLabel={t('collection.earlyDate.dismiss')}
          onConfirm={() => confirmation.resolve(true)}
          onDismiss={() => confirmation.resolve(false)}
        />
      )}
    </FormLayout>
  );
}
