import { useNavigation } from '@react-navigation/native';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { AccountEntry } from '../../../types/statements';
import { getCreditNoteRoute, getReceiptRoute } from '../../../utils/billing/pdfRoutes';
import { getEntryTitle } from '../../../utils/billing/statements';
import { formatAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { DetailRow, MenuSheet, type MenuItem } from '../../common';

type EntryActionsSheetProps = { accountId: string; entry: AccountEntry; onDismiss: () => void };

/** Shows a manager who made an entry of a statement, with its documents and its reversal. */
export function EntryActionsSheet({
  accountId,
  entry,
  onDismiss,
}: EntryActionsSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const {
    kind,
    invoiceId,
    creditNoteId,
    creditNoteNumber,
    paymentId,
    paymentRef,
    refundId,
    isReversed,
  } = entry;

  const items: MenuItem[] = [];
  if (creditNoteId && creditNoteNumber) {
    const pdfRoute = getCreditNoteRoute({ id: creditNoteId, number: creditNoteNumber });
    items.push({
      icon: FileMinus,
      title: t('collection.entry.viewCreditNote'),
      onPress: () => navigation.navigate('PdfViewer', pdfRoute),
    });
  }
  if (invoiceId) {
    items.push({
      icon: ReceiptText,
      title: t('collection.entry.viewInvoice'),
      onPress: () => navigation.navigate('InvoiceDetail', { invoiceId }),
    });
  }
  if (kind === 'payment' && paymentId && paymentRef && !isReversed) {
    const pdfRoute = getReceiptRoute(accountId, { id: paymentId, reference: paymentRef });
    items.push(
      {
        icon: FileText,
        title: t('invoices.viewReceipt'),
        onPress: () => navigation.navigate('PdfViewer', pdfRoute),
      },
      {
        icon: Undo2,
        tone: 'danger',
        title: t('collection.paymentReversal.title'),
        onPress: () => navigation.navigate('ReversePayment', { accountId, paymentId }),
      },
    );
  }
  if (kind === 'refund' && refundId && !isReversed) {
    items.push({
      icon: Undo2,
      tone: 'danger',
      title: t('collection.refundReversal.title'),
      onPress: () => navigation.navigate('ReverseRefund', { accountId, refundId }),
    });
  }

  return (
    <MenuSheet title={getEntryTitle(entry)} items={items} onDismiss={onDismiss}>
      <DetailRow
        label={t('collection.entry.amount')}
        value={formatAmount(entry.amount.replace('-', ''), currency)}
      />
      <DetailRow
        label={t('collection.method')}
        value={entry.method && t(`collection.methods.${entry.method}`)}
      />
      <DetailRow label={t('invoices.paidBy')} value={entry.payerName} />
      <DetailRow
        label={t('invoices.reference')}
        value={paymentRef ?? creditNoteNumber ?? entry.invoiceNumber}
      />
      <DetailRow
        label={t('collection.entry.entered')}
        value={joinDetails(calendar.formatDateTime(entry.createdAt), entry.actorName)}
      />
      <DetailRow label={t('collection.note')} value={entry.note} />
    </MenuSheet>
  );
}
