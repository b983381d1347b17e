import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Repeat from 'lucide-react-native/icons/repeat';
import School from 'lucide-react-native/icons/school';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { InvoiceBatch } from '../../../types/billing';
import { formatInvoiceCount, getBatchTitle } from '../../../utils/billing/invoiceBatches';
import { joinDetails } from '../../../utils/text';
import { Amount, Badge, Card, IconTile, ListRow } from '../../common';
import { InvoiceStatusBadge } from '../invoices/InvoiceStatusBadge';

const KIND_ICONS = { account: School, class: School, import: FileSpreadsheet, schedule: Repeat };

type InvoiceBatchCardProps = { batch: InvoiceBatch; onPress: () => void };

export function InvoiceBatchCard({ batch, onPress }: InvoiceBatchCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();

  function renderBadge(): ReactNode {
    if (batch.unpaidCount > 0) {
      return (
        <Badge tone="info" label={t('billing.batches.unpaidCount', { count: batch.unpaidCount })} />
      );
    }
    if (batch.voidCount > 0) {
      return (
        <Badge tone="neutral" label={t('billing.batches.voidCount', { count: batch.voidCount })} />
      );
    }
    return <InvoiceStatusBadge status={batch.paidCount > 0 ? 'paid' : 'credited'} />;
  }

  return (
    <Card onPress={onPress}>
      <ListRow
        leading={<IconTile icon={KIND_ICONS[batch.kind]} tone="info" />}
        title={getBatchTitle(batch)}
        subtitle={joinDetails(
          formatInvoiceCount(batch.invoiceCount),
          calendar.formatDateTime(batch.createdAt),
        )}
        isClamped
        trailing={
          <>
            <Amount amount={batch.totalAmount} currency={currency} variant="button" color="link" />
            {renderBadge()}
          </>
        }
      />
    </Card>
  );
}
