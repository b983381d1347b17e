import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { InvoiceEvent } from '../../../types/billing';
import type { Tone } from '../../../types/theme';
import { joinDetails } from '../../../utils/text';
import { Badge, Card, IconTile, ListRow } from '../../common';

const EVENT_APPEARANCE: Record<InvoiceEvent['kind'], { icon: LucideIcon; tone: Tone }> = {
  issued: { icon: ReceiptText, tone: 'neutral' },
  voided: { icon: Ban, tone: 'neutral' },
  reminder_sent: { icon: Bell, tone: 'info' },
  refunded: { icon: Undo2, tone: 'success' },
  payment_succeeded: { icon: Check, tone: 'success' },
  payment_declined: { icon: X, tone: 'danger' },
  payment_cancelled: { icon: X, tone: 'neutral' },
  payment_expired: { icon: Clock, tone: 'neutral' },
  payment_recorded: { icon: Check, tone: 'success' },
  payment_reversed: { icon: Undo2, tone: 'warning' },
};

type InvoiceHistoryProps = { events: InvoiceEvent[] };

export function InvoiceHistory({ events }: InvoiceHistoryProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const calendar = useCalendar();

  function getTitle({ kind, paymentMethod }: InvoiceEvent): string {
    const isCashPayment = kind === 'payment_recorded' && paymentMethod === 'cash';
    return isCashPayment ? t('invoices.cashRecorded') : t(`invoices.events.${kind}`);
  }

  /** These events name the payer, even when a manager's action or the timeout ended the payment. */
  function describeActor({ kind, actorName }: InvoiceEvent): string | null {
    const isUnfinishedPayment = kind === 'payment_cancelled' || kind === 'payment_expired';
    return actorName && isUnfinishedPayment
      ? t('invoices.startedBy', { name: actorName })
      : actorName;
  }

  if (events.length === 0) {
    return null;
  }
  return (
    <Card title={t('invoices.history')}>
      {events.map(event => (
        <ListRow
          key={event.id}
          leading={<IconTile {...EVENT_APPEARANCE[event.kind]} size="small" />}
          title={getTitle(event)}
          titleVariant="label"
          subtitle={joinDetails(
            calendar.formatDateTime(event.createdAt),
            describeActor(event),
            event.note,
          )}
          trailing={event.refundDue && <Badge label={t('invoices.refundDue')} tone="warning" />}
        />
      ))}
    </Card>
  );
}
