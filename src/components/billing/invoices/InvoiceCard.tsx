import type { ReactNode } from 'react';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { Invoice } from '../../../types/billing';
import { getDisplayStatus, isInvoiceOpen } from '../../../utils/billing/invoices';
import { Amount, Card, IconTile, ListRow } from '../../common';
import { INVOICE_APPEARANCE } from './invoiceAppearance';
import { InvoiceStatusBadges } from './InvoiceStatusBadges';

type InvoiceCardProps = {
  invoice: Invoice;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  onPress?: () => void;
};

export function InvoiceCard({
  invoice,
  title,
  subtitle,
  footer,
  onPress,
}: InvoiceCardProps): React.JSX.Element {
  const { amount, amountDue, currency } = invoice;
  const status = getDisplayStatus(invoice, useCalendar());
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
              amount={isInvoiceOpen(invoice) ? amountDue : amount}
              currency={currency}
              variant="button"
              color={status === 'void' ? 'mutedText' : 'link'}
            />
            <InvoiceStatusBadges invoice={invoice} />
          </>
        }
      />
      {footer}
    </Card>
  );
}
