import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceCard } from '../../../components/billing/invoices/InvoiceCard';
import { InvoiceFilters } from '../../../components/billing/invoices/InvoiceFilters';
import { OutstandingCard } from '../../../components/billing/invoices/OutstandingCard';
import { PayAllSheet } from '../../../components/billing/payments/PayAllSheet';
import { StatementAccountSheet } from '../../../components/billing/statements/StatementAccountSheet';
import { EmptyState, PagedList } from '../../../components/common';
import { OpenOffersCard } from '../../../components/offers/OpenOffersCard';
import { useCurrentUser } from '../../../hooks/auth/useCurrentUser';
import { useInvoices, useInvoiceTotals } from '../../../hooks/billing/invoices/useInvoices';
import { usePaymentHorizon } from '../../../hooks/billing/invoices/usePaymentHorizon';
import { useRefreshInvoices } from '../../../hooks/billing/invoices/useRefreshInvoices';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { Section } from '../../../types/api';
import type { Invoice, InvoiceFilter } from '../../../types/billing';
import {
  describeOwnInvoice,
  getInvoiceListPath,
  isInvoiceOpen,
} from '../../../utils/billing/invoices';
import { getPayerAccounts } from '../../../utils/memberships/memberships';

type InvoicesTabProps = {
  /** Without it, the list covers every section. */
  section?: Section;
};

export function InvoicesTab({ section }: InvoicesTabProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const user = useCurrentUser();
  const [filter, setFilter] = useState<InvoiceFilter>({ section });
  const [isPayingAll, setIsPayingAll] = useState(false);
  const [isChoosingStatement, setIsChoosingStatement] = useState(false);
  const { isDueLater } = usePaymentHorizon();
  const scope = { section, billingAccountId: filter.billingAccountId };
  const invoicesQuery = useInvoices(filter);
  const totals = useInvoiceTotals(scope);
  const refreshInvoices = useRefreshInvoices();
  const accounts = getPayerAccounts(user, section);
  const selectedAccount = accounts.find(account => account.id === filter.billingAccountId);
  const showsAccount = accounts.length > 1;
  const statusKey = filter.status ?? 'all';

  function openStatement(): void {
    const account = showsAccount ? selectedAccount : accounts[0];
    if (account) {
      navigation.navigate('Statement', { accountId: account.id });
    } else {
      setIsChoosingStatement(true);
    }
  }

  function getGroupTitle(invoice: Invoice): string {
    if (!isInvoiceOpen(invoice)) {
      return t('invoices.closedGroup');
    }
    return t(isDueLater(invoice) ? 'dueDates.later' : 'invoices.openGroup');
  }

  return (
    <>
      <PagedList
        query={invoicesQuery}
        onRefresh={refreshInvoices}
        header={
          <>
            {totals && (
              <OutstandingCard
                totals={totals}
                accountName={selectedAccount?.shortName}
                onPayAll={() => setIsPayingAll(true)}
                onOpenStatement={accounts.length > 0 ? openStatement : undefined}
              />
            )}
            {section === 'school' && <OpenOffersCard includesAnswered />}
            <InvoiceFilters
              filter={filter}
              totals={totals}
              accounts={accounts}
              onChange={setFilter}
            />
          </>
        }
        getGroupTitle={getGroupTitle}
        renderItem={invoice => (
          <InvoiceCard
            invoice={invoice}
            title={invoice.title}
            subtitle={describeOwnInvoice(invoice, calendar, showsAccount)}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={
              selectedAccount
                ? t(`invoices.empty.${statusKey}.accountTitle`, { name: selectedAccount.shortName })
                : t(`invoices.empty.${statusKey}.title`)
            }
            message={t(`invoices.empty.${statusKey}.message`)}
          />
        }
      />
      {isPayingAll && (
        <PayAllSheet
          scope={scope}
          showsAccount={showsAccount}
          returnPath={getInvoiceListPath(section)}
          onDismiss={() => setIsPayingAll(false)}
        />
      )}
      {isChoosingStatement && (
        <StatementAccountSheet
          accounts={accounts}
          onDismiss={() => setIsChoosingStatement(false)}
        />
      )}
    </>
  );
}
