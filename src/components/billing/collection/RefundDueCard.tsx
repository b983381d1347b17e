import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkRefunded } from '../../../hooks/billing/collection/useCollection';
import type { InvoiceDetail } from '../../../types/billing';
import { formatAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { AppText, Button, Card, ConfirmDialog, IconTile, ListRow } from '../../common';

type RefundDueCardProps = { invoice: InvoiceDetail };

/** Shows the latest payment with a refund due, or nothing. */
export function RefundDueCard({ invoice }: RefundDueCardProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const markRefunded = useMarkRefunded(invoice.id);
  const [paymentIdToConfirm, setPaymentIdToConfirm] = useState<string | null>(null);
  const event = invoice.history.find(({ refundDue }) => refundDue);
  const amount = formatAmount(invoice.amount, invoice.currency);

  if (!event) {
    return null;
  }

  function confirmRefund(paymentId: string): void {
    setPaymentIdToConfirm(null);
    markRefunded.mutate(paymentId);
  }

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Undo2} tone="warning" />}
        title={t('billing.refund.title', { amount })}
        subtitle={joinDetails(event.actorName, event.paymentRef)}
      />
      <AppText variant="caption" color="mutedText">
        {t('billing.refund.explanation')}
      </AppText>
      <Button
        label={t('billing.refund.action')}
        isLoading={markRefunded.isPending}
        onPress={() => setPaymentIdToConfirm(event.paymentId)}
      />
      {paymentIdToConfirm !== null && (
        <ConfirmDialog
          isVisible
          title={t('billing.refund.dialogTitle', { amount })}
          message={t('billing.refund.dialogMessage')}
          confirmLabel={t('billing.refund.confirm')}
          confirmVariant="accent"
          onConfirm={() => confirmRefund(paymentIdToConfirm)}
          onDismiss={() => setPaymentIdToConfirm(null)}
        />
      )}
    </Card>
  );
}
