import { useTranslation } from 'react-i18next';
import { useKeepAsCredit } from '../../../hooks/billing/collection/usePostings';
import { useConfirmedAction } from '../../../hooks/common/useConfirmedAction';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import { formatAmount } from '../../../utils/money';
import { Button, ConfirmDialog } from '../../common';

type KeepAsCreditButtonProps = {
  accountId: string;
  /** Without it, the button applies to all of the account's refund due. */
  invoiceId?: string;
  amount: string;
};

export function KeepAsCreditButton({
  accountId,
  invoiceId,
  amount,
}: KeepAsCreditButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const keepAsCredit = useKeepAsCredit(accountId, invoiceId);
  const { openDialog, dialogProps } = useConfirmedAction(keepAsCredit.mutateAsync);
  return (
    <>
      <Button variant="secondary" label={t('collection.keep.action')} onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        title={t('collection.keep.title', { amount: formatAmount(amount, currency) })}
        message={t('collection.keep.message')}
        confirmLabel={t('collection.keep.confirm')}
        confirmVariant="primary"
      />
    </>
  );
}
