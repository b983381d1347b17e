import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useRespondToOffer } from '../../hooks/offers/useOfferMutations';
import type { Invoice } from '../../types/billing';
import type { Offer } from '../../types/offers';
import { formatAmount, isPositiveAmount, subtractAmount } from '../../utils/money';
import { getFirstName } from '../../utils/text';
import { Button, ConfirmDialog } from '../common';

type WithdrawButtonProps = { offer: Offer; invoice: Invoice };

export function WithdrawButton({ offer, invoice }: WithdrawButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const respond = useRespondToOffer(offer.id);
  const { billingAccountId, billingAccountName, amount, amountDue, currency } = invoice;
  const { openDialog, dialogProps } = useConfirmedAction(() =>
    respond.mutateAsync({ action: 'withdraw', billingAccountId }),
  );
  const settledAmount = subtractAmount(amount, amountDue);

  return (
    <>
      <Button
        variant="text"
        label={t('offers.withdrawal.open')}
        isDisabled={!isOnline}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t('offers.withdrawal.title', { name: getFirstName(billingAccountName) })}
        message={
          isPositiveAmount(settledAmount)
            ? t('offers.withdrawal.creditMessage', {
                amount: formatAmount(settledAmount, currency),
              })
            : t('offers.withdrawal.message')
        }
        confirmLabel={t('offers.withdrawal.confirm')}
        dismissLabel={t('offers.withdrawal.dismiss')}
      />
    </>
  );
}
