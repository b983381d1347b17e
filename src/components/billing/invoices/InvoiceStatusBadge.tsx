import { useTranslation } from 'react-i18next';
import type { DisplayStatus } from '../../../utils/billing/invoices';
import { Badge } from '../../common';
import { INVOICE_APPEARANCE } from './invoiceAppearance';

type InvoiceStatusBadgeProps = { status: DisplayStatus };

export function InvoiceStatusBadge({ status }: InvoiceStatusBadgeProps): React.JSX.Element {
  const { t } = useTranslation();
  return <Badge label={t(`invoices.status.${status}`)} tone={INVOICE_APPEARANCE[status].tone} />;
}
