import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { InvoiceDetail } from '../../../types/billing';
import { Amount, Banner, Card, Divider, Overline } from '../../common';
import { InvoiceDetailRows } from './InvoiceDetailRows';
import { InvoiceStatusBadges } from './InvoiceStatusBadges';
import { SettlementProgress } from './SettlementProgress';

type PayableInvoiceSummaryProps = { invoice: InvoiceDetail };

/** The summary of an unpaid, overdue or failed invoice. */
export function PayableInvoiceSummary({ invoice }: PayableInvoiceSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const { isOnlinePaymentEnabled } = useServerConfig();
  const { amountDue, currency, status } = invoice;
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
            <View style={styles.badges}>
              <InvoiceStatusBadges invoice={invoice} />
            </View>
          </View>
          <Amount amount={amountDue} currency={currency} variant="display" color="link" />
          <SettlementProgress invoice={invoice} />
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
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
});
