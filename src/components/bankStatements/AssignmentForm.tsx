import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { TransferAssignment } from '../../types/bankStatements';
import type { PaymentFormValues, Receivables } from '../../types/collection';
import {
  listPlannedInvoices,
  listTargetInvoices,
  planPayment,
} from '../../utils/billing/paymentPlan';
import { formatAmount } from '../../utils/money';
import { closeScreen } from '../../utils/navigation';
import { AllocationCard } from '../billing/collection/AllocationCard';
import { Banner, FormLayout } from '../common';

type AssignmentFormProps = PropsWithChildren<{
  header: ReactNode;
  amount: string;
  /** Its `siblings` are the other chosen accounts. */
  receivables: Receivables;
  onSubmit: (assignment: TransferAssignment) => Promise<unknown>;
}>;

/** Divides a transfer among the invoices of the chosen accounts, under its `children`. */
export function AssignmentForm({
  header,
  amount,
  receivables: currentReceivables,
  onSubmit,
  children,
}: AssignmentFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency, limits } = useServerConfig();
  // During the request, the current invoices may already include the payment.
  const [submittedReceivables, setSubmittedReceivables] = useState<Receivables | null>(null);
  const receivables = submittedReceivables ?? currentReceivables;
  const siblingIds = receivables.siblings.map(sibling => sibling.id);
  const form = useForm<PaymentFormValues>({
    defaultValues: { choice: { siblingIds, isManual: false, typedAmounts: {} } },
  });
  const choice = useWatch({ control: form.control, name: 'choice' });
  const firstInvoiceId = receivables.invoices.find(invoice => invoice.amountDue === amount)?.id;
  const target = { receivables, firstInvoiceId, choice };
  const plan = planPayment(amount, target, limits.paymentMaxInvoiceCount);

  async function submitAssignment(): Promise<void> {
    const targets = plan.explicitAllocations.map(allocation => ({
      billingAccountId: allocation.invoice.billingAccountId,
      invoiceId: allocation.invoice.id,
      amount: allocation.amount,
    }));
    setSubmittedReceivables(receivables);
    try {
      await onSubmit({ billingAccountId: receivables.account.id, targets });
    } catch (error) {
      setSubmittedReceivables(null);
      throw error;
    }
    closeScreen(navigation);
  }

  return (
    <FormLayout
      form={form}
      header={header}
      submitLabel={t('collection.payment.submit', { amount: formatAmount(amount, currency) })}
      submitVariant="accent"
      onSubmit={submitAssignment}
    >
      {children}
      <AllocationCard
        form={form}
        receivables={receivables}
        invoices={listTargetInvoices(target)}
        plan={plan}
        offersSiblings={false}
      />
      {listPlannedInvoices(plan).some(invoice => invoice.hasOpenCheckout) && (
        <Banner icon={Clock} tone="warning" message={t('collection.openCheckout')} />
      )}
    </FormLayout>
  );
}
