import { useTranslation } from 'react-i18next';
import type { InvoiceStatus } from '../../../types/billing';
import { Badge } from '../../common';
import { INVOICE_APPEARANCE } from './invoiceAppearance';

type InvoiceStatusBadgeProps = { status: InvoiceStatus };

export function InvoiceStatusBadge({ status }: InvoiceStatusBadgeProps): React.JSX.Element {
  const { t } = useTranslation();
  return <Badge label={t(`invoices.status.${status}`)} tone={INVOICE_APPEARANCE[status].tone} />;
}
