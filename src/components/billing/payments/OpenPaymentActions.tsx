import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelPayment, useContinuePayment } from '../../../hooks/billing/payments/usePayment';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import type { OpenPayment } from '../../../types/billing';
import { describeCancellation } from '../../../utils/billing/payments';
import { Button, ConfirmDialog } from '../../common';

type OpenPaymentActionsProps = { payment: OpenPayment; currency: string };

export function OpenPaymentActions({
  payment,
  currency,
}: OpenPaymentActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const continuePayment = useContinuePayment();
  const cancelPayment = useCancelPayment();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <>
      <Button
        label={t('payments.continue')}
        isDisabled={!isOnline}
        isLoading={continuePayment.isPending}
        onPress={() => continuePayment.mutate(payment.id)}
      />
      <Button
        variant="text"
        label={t('payments.cancel')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('payments.cancelDialog.title')}
        message={describeCancellation(payment, currency)}
        confirmLabel={t('payments.cancelDialog.confirm')}
        dismissLabel={t('payments.cancelDialog.dismiss')}
        isLoading={cancelPayment.isPending}
        onConfirm={() => cancelPayment.mutate(payment.id, { onSettled: closeDialog })}
        onDismiss={closeDialog}
      />
    </>
  );
}
