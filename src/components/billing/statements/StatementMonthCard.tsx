import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../config/theme';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { AccountEntry } from '../../../types/statements';
import { getCreditNoteRoute, getReceiptRoute } from '../../../utils/billing/pdfRoutes';
import { describeEntry, getEntryTitle } from '../../../utils/billing/statements';
import { Card, Divider } from '../../common';
import { EntryRow } from './EntryRow';

type StatementMonthCardProps = {
  accountId: string;
  entries: AccountEntry[];
  /** Without it, an entry opens its receipt, credit note or invoice, if it has one. */
  onSelectEntry?: (entry: AccountEntry) => void;
};

export function StatementMonthCard({
  accountId,
  entries,
  onSelectEntry,
}: StatementMonthCardProps): React.JSX.Element {
  const navigation = useNavigation();
  const calendar = useCalendar();

  function getPressHandler(entry: AccountEntry): (() => void) | undefined {
    const { kind, paymentId, paymentRef, creditNoteId, creditNoteNumber, invoiceId } = entry;
    if (onSelectEntry) {
      return () => onSelectEntry(entry);
    }
    if (kind === 'payment' && !entry.isReversed && paymentId && paymentRef) {
      const payment = { id: paymentId, reference: paymentRef };
      return () => navigation.navigate('PdfViewer', getReceiptRoute(accountId, payment));
    }
    if (creditNoteId && creditNoteNumber) {
      const creditNote = { id: creditNoteId, number: creditNoteNumber };
      return () => navigation.navigate('PdfViewer', getCreditNoteRoute(creditNote));
    }
    return invoiceId ? () => navigation.navigate('InvoiceDetail', { invoiceId }) : undefined;
  }

  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => (
        <Fragment key={entry.id}>
          {index > 0 && <Divider />}
          <EntryRow
            kind={entry.kind}
            title={getEntryTitle(entry)}
            subtitle={describeEntry(entry, calendar)}
            amount={entry.amount}
            onPress={getPressHandler(entry)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
});
