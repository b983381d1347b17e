import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '../../components/common';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useCancelPayment, useContinuePayment } from '../../hooks/invoices/usePayment';

type OpenPaymentActionsProps = { paymentId: string };

export function OpenPaymentActions({ paymentId }: OpenPaymentActionsProps): React.JSX.Element {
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
        onPress={() => continuePayment.mutate(paymentId)}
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
        message={t('payments.cancelDialog.message')}
        confirmLabel={t('payments.cancelDialog.confirm')}
        dismissLabel={t('payments.cancelDialog.dismiss')}
        isLoading={cancelPayment.isPending}
        onConfirm={() => cancelPayment.mutate(paymentId, { onSettled: closeDialog })}
        onDismiss={closeDialog}
      />
    </>
  );
}
