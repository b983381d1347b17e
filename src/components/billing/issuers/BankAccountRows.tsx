import { useTranslation } from 'react-i18next';
import { useIssuer } from '../../../hooks/billing/issuers/useIssuer';
import type { Section } from '../../../types/api';
import { DetailRow, QueryFallback } from '../../common';

const SKELETON_BLOCK_HEIGHTS = [84];

type BankAccountRowsProps = { section: Section };

/** The section's current bank account, which can be newer than the invoice. */
export function BankAccountRows({ section }: BankAccountRowsProps): React.JSX.Element {
  const { t } = useTranslation();
  const issuerQuery = useIssuer(section);

  if (!issuerQuery.data) {
    return <QueryFallback query={issuerQuery} blockHeights={SKELETON_BLOCK_HEIGHTS} />;
  }
  const { name, iban, bic } = issuerQuery.data;
  return (
    <>
      <DetailRow label={t('payments.bankTransfer.holder')} value={name} />
      <DetailRow label={t('payments.bankTransfer.iban')} value={iban ?? t('issuers.noIban')} />
      <DetailRow label={t('payments.bankTransfer.bic')} value={bic} />
    </>
  );
}
