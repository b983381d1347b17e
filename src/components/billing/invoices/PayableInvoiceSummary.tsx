import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { Invoice } from '../../../types/billing';
import { getCurrentStatus } from '../../../utils/billing/invoices';
import { Amount, Banner, Card, Divider, Overline } from '../../common';
import { InvoiceDetailRows } from './InvoiceDetailRows';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

type PayableInvoiceSummaryProps = { invoice: Invoice };

/** The summary of an unpaid, overdue or failed invoice. */
export function PayableInvoiceSummary({ invoice }: PayableInvoiceSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { isOnlinePaymentEnabled } = useServerConfig();
  const { amount, currency, status } = invoice;
  const canPayOnline = isOnlinePaymentEnabled && invoice.membershipId !== null;

  return (
    <>
      {status === 'failed' && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={t('payments.declinedTitle')}
          message={t(canPayOnline ? 'payments.declinedRetryMessage' : 'payments.declinedMessage')}
        />
      )}
      <Card>
        <View>
          <View style={styles.heading}>
            <Overline>{t('invoices.amountDue')}</Overline>
            <InvoiceStatusBadge status={getCurrentStatus(invoice, calendar)} />
          </View>
          <Amount amount={amount} currency={currency} variant="display" color="link" />
        </View>
        <Divider />
        <InvoiceDetailRows invoice={invoice} />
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
