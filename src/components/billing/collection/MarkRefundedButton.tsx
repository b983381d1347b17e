import { useTranslation } from 'react-i18next';
import { useMarkRefunded } from '../../../hooks/billing/collection/useCollection';
import { useConfirmedAction } from '../../../hooks/common/useConfirmedAction';
import type { InvoiceDetail } from '../../../types/billing';
import { formatAmount } from '../../../utils/money';
import { Button, ConfirmDialog } from '../../common';

type MarkRefundedButtonProps = {
  invoice: InvoiceDetail;
  /** The payment that all of the invoice's refund due comes from. */
  paymentId: string;
};

export function MarkRefundedButton({
  invoice,
  paymentId,
}: MarkRefundedButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const markRefunded = useMarkRefunded(invoice.id);
  const { openDialog, dialogProps } = useConfirmedAction(() => markRefunded.mutateAsync(paymentId));
  return (
    <>
      <Button label={t('collection.markRefunded.action')} onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        title={t('collection.markRefunded.title', {
          amount: formatAmount(invoice.refundDueAmount, invoice.currency),
        })}
        message={t('collection.markRefunded.message')}
        confirmLabel={t('collection.markRefunded.confirm')}
        confirmVariant="accent"
      />
    </>
  );
}
