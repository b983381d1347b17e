import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { InvoiceDetail, InvoiceEvent } from '../../../types/billing';
import type { Tone } from '../../../types/theme';
import { compareDates } from '../../../utils/listFilters/conditions';
import { joinDetails } from '../../../utils/text';
import { Badge, Card, IconTile, ListRow } from '../../common';

type Appearance = { icon: LucideIcon; tone: Tone };

type HistoryRow = {
  key: string;
  appearance: Appearance;
  title: string;
  createdAt: string;
  details: string;
  isRefundDue?: boolean;
};

const EVENT_APPEARANCE: Record<InvoiceEvent['kind'], Appearance> = {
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

type InvoiceHistoryProps = { invoice: InvoiceDetail };

/** The invoice's events and due date extensions, newest first. */
export function InvoiceHistory({ invoice }: InvoiceHistoryProps): React.JSX.Element | null {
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

  const extensionRows = invoice.extensions.map<HistoryRow>(extension => ({
    key: `extension ${extension.id}`,
    appearance: { icon: CalendarClock, tone: 'info' },
    title: t('dueDates.moved', { date: calendar.formatShortDate(extension.dueDate) }),
    createdAt: extension.createdAt,
    details: joinDetails(extension.actorName, extension.note),
  }));
  const eventRows = invoice.history.map<HistoryRow>(event => ({
    key: `event ${event.id}`,
    appearance: EVENT_APPEARANCE[event.kind],
    title: getTitle(event),
    createdAt: event.createdAt,
    details: joinDetails(describeActor(event), event.note),
    isRefundDue: event.refundDue,
  }));
  const rows = [...extensionRows, ...eventRows].sort((left, right) =>
    compareDates(right.createdAt, left.createdAt),
  );

  if (rows.length === 0) {
    return null;
  }
  return (
    <Card title={t('invoices.history')}>
      {rows.map(row => (
        <ListRow
          key={row.key}
          leading={<IconTile {...row.appearance} size="small" />}
          title={row.title}
          titleVariant="label"
          subtitle={joinDetails(calendar.formatDateTime(row.createdAt), row.details)}
          trailing={row.isRefundDue && <Badge label={t('invoices.refundDue')} tone="warning" />}
        />
      ))}
    </Card>
  );
}
