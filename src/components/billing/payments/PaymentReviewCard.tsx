import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMarkPaymentChecked } from '../../../hooks/billing/payments/usePayment';
import { useConfirmedAction } from '../../../hooks/common/useConfirmedAction';
import type { PaymentReview } from '../../../types/billing';
import { formatAmount } from '../../../utils/money';
import { AppText, Button, Card, ConfirmDialog, IconTile, ListRow } from '../../common';

type PaymentReviewCardProps = { review: PaymentReview; currency: string };

/** Asks a manager to look a payment up at the provider. */
export function PaymentReviewCard({ review, currency }: PaymentReviewCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { paymentId, amount, payerName, reason, reportedAmount, reportedCurrency } = review;
  const markChecked = useMarkPaymentChecked();
  const { openDialog, dialogProps } = useConfirmedAction(() => markChecked.mutateAsync(paymentId));

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Flag} tone="warning" />}
        title={t('payments.review.title', { amount: formatAmount(amount, currency) })}
        subtitle={payerName ?? undefined}
      />
      <AppText variant="caption" color="mutedText">
        {t(`payments.review.reasons.${reason}`, { reportedAmount, reportedCurrency })}{' '}
        {t('payments.review.instruction')}
      </AppText>
      <View>
        <AppText variant="caption" color="mutedText">
          {t('payments.review.providerReference')}
        </AppText>
        <AppText selectable variant="captionMedium">
          {paymentId}
        </AppText>
      </View>
      <Button variant="secondary" label={t('payments.review.action')} onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        title={t('payments.review.dialogTitle')}
        message={t('payments.review.dialogMessage')}
        confirmLabel={t('payments.review.confirm')}
        confirmVariant="primary"
      />
    </Card>
  );
}
