import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { InvoiceDetail } from '../../../types/billing';
import type { InvoiceCreditNote } from '../../../types/statements';
import { getCreditNoteRoute } from '../../../utils/billing/pdfRoutes';
import { formatAmount, isPositiveAmount, subtractAmount, sumAmounts } from '../../../utils/money';
import { AppText, Button, Card } from '../../common';
import { EntryRow } from '../statements/EntryRow';

type InvoiceCreditNoteListProps = { invoice: InvoiceDetail };

export function InvoiceCreditNoteList({
  invoice,
}: InvoiceCreditNoteListProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { billingAccountId: accountId, creditNotes, currency } = invoice;
  const isOwnNote = (note: InvoiceCreditNote): boolean => note.invoiceId === invoice.id;
  const unappliedAmount = sumAmounts(
    creditNotes.filter(isOwnNote).map(note => subtractAmount(note.amount, note.appliedAmount)),
  );

  if (creditNotes.length === 0) {
    return null;
  }
  return (
    <Card title={t('invoices.creditNotes')}>
      {creditNotes.map(note => (
        <EntryRow
          key={note.id}
          kind="credit_note"
          title={isOwnNote(note) ? note.reason : t('invoices.earlierCredit')}
          subtitle={calendar.formatShortDate(note.issueDate)}
          amount={isOwnNote(note) ? note.amount : note.appliedAmount}
          linkHint={t('invoices.creditNoteHint')}
          onPress={() => navigation.navigate('PdfViewer', getCreditNoteRoute(note))}
        />
      ))}
      {isPositiveAmount(unappliedAmount) && (
        <>
          <AppText variant="caption" color="mutedText">
            {t('invoices.creditRemainder', { amount: formatAmount(unappliedAmount, currency) })}
          </AppText>
          <Button
            variant="text"
            label={t('statement.open')}
            onPress={() => navigation.navigate('Statement', { accountId })}
          />
        </>
      )}
    </Card>
  );
}
