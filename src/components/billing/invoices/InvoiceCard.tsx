import { useCalendar } from '../../../hooks/common/useCalendar';
import type { Invoice } from '../../../types/billing';
import { getCurrentStatus } from '../../../utils/billing/invoices';
import { Amount, Card, IconTile, ListRow } from '../../common';
import { INVOICE_APPEARANCE } from './invoiceAppearance';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

type InvoiceCardProps = {
  invoice: Invoice;
  title: string;
  subtitle: string;
  onPress?: () => void;
};

export function InvoiceCard({
  invoice,
  title,
  subtitle,
  onPress,
}: InvoiceCardProps): React.JSX.Element {
  const { amount, currency } = invoice;
  const status = getCurrentStatus(invoice, useCalendar());
  return (
    <Card onPress={onPress}>
      <ListRow
        leading={<IconTile {...INVOICE_APPEARANCE[status]} />}
        title={title}
        subtitle={subtitle}
        isClamped
        trailing={
          <>
            <Amount
              amount={amount}
              currency={currency}
              variant="button"
              color={status === 'void' ? 'mutedText' : 'link'}
            />
            <InvoiceStatusBadge status={status} />
          </>
        }
      />
    </Card>
  );
}
