import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../types/invoices';
import { joinDetails } from '../../utils/text';
import { DetailRow } from '../common';

type AccountRowProps = { invoice: Invoice };

export function AccountRow({ invoice }: AccountRowProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <DetailRow
      label={t(`invoices.accountLabel.${invoice.section}`)}
      value={joinDetails(invoice.billingAccountName, invoice.className)}
    />
  );
}
