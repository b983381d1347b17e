import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useSectionInvoices } from '../../../hooks/billing/reports/useBillingReport';
import { useStatementSummary } from '../../../hooks/billing/statements/useStatement';
import type { BillingSection } from '../../../types/billing';
import { isInvoiceOpen } from '../../../utils/billing/invoices';
import { isPositiveAmount } from '../../../utils/money';
import { MenuCard, QueryFallback, type MenuItem } from '../../common';
import { RefundActionsCard } from '../collection/RefundActionsCard';
import { BalanceCard } from '../statements/BalanceCard';
import { AccountInvoiceCard } from './AccountInvoiceCard';

const MAX_LISTED_INVOICE_COUNT = 3;
const BLOCK_HEIGHTS = [128, 140];

type AccountBillingProps = { section: BillingSection; accountId: string };

/** The money on an account's page: the balance, the invoices that are due first, and the statement. */
export function AccountBilling({ section, accountId }: AccountBillingProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaryQuery = useStatementSummary(accountId);
  const { data: invoices = [] } = useSectionInvoices({ section, billingAccountId: accountId });

  if (!summaryQuery.data) {
    return <QueryFallback query={summaryQuery} blockHeights={BLOCK_HEIGHTS} />;
  }
  const summary = summaryQuery.data;

  const items: MenuItem[] = [
    {
      icon: ReceiptText,
      title: t('collection.account.allInvoices'),
      onPress: () => navigation.navigate('AccountInvoices', { section, accountId }),
    },
    {
      icon: ScrollText,
      title: t('statement.title'),
      onPress: () => navigation.navigate('Statement', { accountId }),
    },
  ];
  if (isPositiveAmount(summary.creditAmount) && !isPositiveAmount(summary.refundDueAmount)) {
    items.push({
      icon: Undo2,
      title: t('collection.refund.title'),
      onPress: () => navigation.navigate('RecordRefund', { accountId }),
    });
  }

  return (
    <>
      <BalanceCard
        summary={summary}
        action={{
          label: t('collection.payment.title'),
          onPress: () => navigation.navigate('RecordAccountPayment', { accountId }),
        }}
      />
      <RefundActionsCard accountId={accountId} amount={summary.refundDueAmount} />
      {invoices
        .filter(isInvoiceOpen)
        .slice(0, MAX_LISTED_INVOICE_COUNT)
        .map(invoice => (
          <AccountInvoiceCard key={invoice.id} invoice={invoice} />
        ))}
      <MenuCard items={items} />
    </>
  );
}
