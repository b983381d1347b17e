import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { Invoice } from '../../../types/billing';
import { AppText, Card, DetailRow } from '../../common';
import { BankAccountRows } from '../issuers/BankAccountRows';

type BankTransferCardProps = { invoice: Invoice };

/** Appears to a payer, only when the server has no payment provider. */
export function BankTransferCard({ invoice }: BankTransferCardProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { isOnlinePaymentEnabled } = useServerConfig();

  if (isOnlinePaymentEnabled || !invoice.membershipId) {
    return null;
  }
  return (
    <Card title={t('payments.bankTransfer.title')}>
      <BankAccountRows section={invoice.section} />
      <DetailRow label={t('invoices.reference')} value={invoice.number} />
      <AppText variant="caption" color="mutedText">
        {t('payments.bankTransfer.hint')}
      </AppText>
    </Card>
  );
}
