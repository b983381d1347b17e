import Ban from 'lucide-react-native/icons/ban';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { InvoiceBatchSummary } from '../../../components/billing/batches/InvoiceBatchSummary';
import { InvoiceCard } from '../../../components/billing/invoices/InvoiceCard';
import { InvoiceCardFooter } from '../../../components/billing/invoices/InvoiceCardFooter';
import {
  EmptyState,
  IconButton,
  PagedList,
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
  SearchBox,
} from '../../../components/common';
import { useInvoiceBatch } from '../../../hooks/billing/batches/useInvoiceBatches';
import { useRefreshInvoices } from '../../../hooks/billing/invoices/useRefreshInvoices';
import { useSectionInvoices } from '../../../hooks/billing/reports/useBillingReport';
import { useSearchText } from '../../../hooks/common/useSearchText';
import type { ScreenProps } from '../../../types/navigation';
import { getBatchTitle } from '../../../utils/billing/invoiceBatches';
import { isInvoiceOpen } from '../../../utils/billing/invoices';

/** Shows who has paid a batch's invoices. */
export function BatchInvoicesScreen({
  route,
  navigation,
}: ScreenProps<'BatchInvoices'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section, batchId } = route.params;
  const { search, searchBoxProps } = useSearchText();
  const batchQuery = useInvoiceBatch(batchId);
  const invoicesQuery = useSectionInvoices({ section, batchId, search });
  const refreshInvoices = useRefreshInvoices();

  if (!batchQuery.data) {
    return <ScreenFallback title={t('schedules.whoHasPaid')} query={batchQuery} />;
  }
  const batch = batchQuery.data;
  const voidButton = (
    <IconButton
      icon={Ban}
      label={t('billing.batches.action')}
      onPress={() => navigation.navigate('InvoiceBatch', { batchId })}
    />
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={getBatchTitle(batch)}
          subtitle={t('schedules.whoHasPaid')}
          action={batch.voidableCount > 0 && voidButton}
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={invoicesQuery}
        onRefresh={refreshInvoices}
        header={
          <>
            {/* Search results need the summary's space above the keyboard. */}
            {!search && <InvoiceBatchSummary batch={batch} />}
            <SearchBox placeholder={t(`billing.search.${section}`)} {...searchBoxProps} />
          </>
        }
        getGroupTitle={invoice =>
          t(isInvoiceOpen(invoice) ? 'billing.filters.unpaid' : 'schedules.settled')
        }
        renderItem={invoice => (
          <InvoiceCard
            invoice={invoice}
            title={invoice.billingAccountName}
            subtitle={invoice.className ?? ''}
            footer={<InvoiceCardFooter invoice={invoice} />}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('common.noMatchesTitle')}
            message={t('common.noMatchesMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
