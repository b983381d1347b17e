import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { Invoice } from '../../types/invoices';
import { describeTimeUntilDue } from '../../utils/invoices/invoices';
import { joinDetails } from '../../utils/text';
import { Amount, Banner, Card, DetailRow, Divider, Overline } from '../common';
import { AccountRow } from './AccountRow';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

type PayableInvoiceSummaryProps = { invoice: Invoice };

/** The summary of an unpaid, overdue or failed invoice. */
export function PayableInvoiceSummary({ invoice }: PayableInvoiceSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { amount, currency, dueDate, status } = invoice;

  return (
    <>
      {status === 'failed' && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={t('payments.declinedTitle')}
          message={t(
            invoice.membershipId ? 'payments.declinedMessage' : 'payments.declinedStaffMessage',
          )}
        />
      )}
      <Card>
        <View>
          <View style={styles.heading}>
            <Overline>{t('invoices.amountDue')}</Overline>
            <InvoiceStatusBadge status={status} />
          </View>
          <Amount amount={amount} currency={currency} variant="display" color="link" />
        </View>
        <Divider />
        <AccountRow invoice={invoice} />
        <DetailRow
          label={t('invoices.due')}
          value={joinDetails(calendar.formatDate(dueDate), describeTimeUntilDue(dueDate, calendar))}
          valueColor={calendar.countDaysUntil(dueDate) < 0 ? 'danger' : 'text'}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
