import { useTranslation } from 'react-i18next';
import { ReversalForm } from '../../../components/billing/collection/ReversalForm';
import { DetailRow, ScreenFallback } from '../../../components/common';
import { useReversePayment } from '../../../hooks/billing/collection/usePostings';
import { usePaymentDetail } from '../../../hooks/billing/collection/useReceivables';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { ScreenProps } from '../../../types/navigation';
import { formatAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

export function ReversePaymentScreen({ route }: ScreenProps<'ReversePayment'>): React.JSX.Element {
  const { t } = useTranslation();
  const { accountId, paymentId } = route.params;
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const paymentQuery = usePaymentDetail(accountId, paymentId);
  const reversePayment = useReversePayment(accountId, paymentId);

  if (!paymentQuery.data) {
    return <ScreenFallback title={t('collection.paymentReversal.title')} query={paymentQuery} />;
  }
  const payment = paymentQuery.data;
  const isShared = payment.shares.length > 1;
  return (
    <ReversalForm
      action="paymentReversal"
      accountId={accountId}
      record={payment}
      isShared={isShared}
      onSubmit={reversePayment.mutateAsync}
    >
      {payment.shares.map(({ billingAccountId, billingAccountName, amount }) => (
        <DetailRow
          key={billingAccountId}
          label={t('invoices.titleLabel')}
          value={joinDetails(billingAccountName, isShared ? formatAmount(amount, currency) : null)}
        />
      ))}
      <DetailRow label={t('invoices.paymentDate')} value={calendar.formatDate(payment.paidOn)} />
      <DetailRow label={t('invoices.paidBy')} value={payment.payerName} />
      <DetailRow label={t('invoices.reference')} value={payment.reference} />
    </ReversalForm>
  );
}
