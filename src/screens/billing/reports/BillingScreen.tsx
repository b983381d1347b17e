import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OverdueRemindersButton } from '../../../components/billing/collection/OverdueRemindersButton';
import { BillingNotices } from '../../../components/billing/reports/BillingNotices';
import { BillingSummary } from '../../../components/billing/reports/BillingSummary';
import { ExportButton } from '../../../components/billing/reports/ExportButton';
import { ManagedInvoiceCard } from '../../../components/billing/reports/ManagedInvoiceCard';
import { PeriodPicker } from '../../../components/billing/reports/PeriodPicker';
import {
  Button,
  ButtonRow,
  ChipGroup,
  EmptyState,
  PagedList,
  QueryFallback,
  ScreenHeader,
  ScreenLayout,
  SearchBox,
  UnavailableScreen,
} from '../../../components/common';
import { BILLING_TOOLS } from '../../../config/billingTools';
import { useCurrentUser } from '../../../hooks/auth/useCurrentUser';
import { useRefreshInvoices } from '../../../hooks/billing/invoices/useRefreshInvoices';
import {
  useBillingTotals,
  useInvoiceExport,
  useSectionInvoices,
} from '../../../hooks/billing/reports/useBillingReport';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useSearchText } from '../../../hooks/common/useSearchText';
import type { BillingFilter, BillingSection } from '../../../types/billing';
import type { ScreenProps } from '../../../types/navigation';
import { getMonth } from '../../../utils/dates';
import { isManager } from '../../../utils/memberships/memberships';
import { appendCount, joinDetails } from '../../../utils/text';

const STATUS_FILTERS = [undefined, 'overdue', 'unpaid', 'refund_due', 'paid', 'void'] as const;
const SUMMARY_BLOCK_HEIGHTS = [128, 70];

export function BillingScreen({ route, navigation }: ScreenProps<'Billing'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const calendar = useCalendar();
  // The staff hub links here only from a billing section, and the server rejects any other.
  const section = route.params.section as BillingSection;
  const [month, setMonth] = useState<string | undefined>(getMonth(calendar.getToday()));
  const [status, setStatus] = useState<BillingFilter['status']>();
  const { search, searchBoxProps } = useSearchText();

  const ignoresMonth = search !== undefined || status === 'refund_due';
  const filter = { section, status, search, month: ignoresMonth ? undefined : month };
  const totalsQuery = useBillingTotals({ section, month });
  const invoicesQuery = useSectionInvoices(filter);
  const invoiceExport = useInvoiceExport(filter);
  const refreshInvoices = useRefreshInvoices();
  const totals = totalsQuery.data;
  const emptyKey = search ? 'search' : (status ?? 'all');
  const canRemindAll = status === 'overdue' && !search && Boolean(totals?.overdueCount);
  const offersBatches = (status === 'unpaid' || status === 'void') && !search;

  const statusOptions = STATUS_FILTERS.map(value => ({
    value,
    label: appendCount(
      t(`billing.filters.${value ?? 'all'}`),
      value === 'refund_due' ? totals?.refundDueCount : undefined,
    ),
  }));

  const otherActions = BILLING_TOOLS.filter(
    ({ isAvailable }) => user && (isAvailable?.(user, section) ?? true),
  ).map(tool => ({
    icon: tool.icon,
    title: t(tool.titleKey),
    onPress: () => navigation.navigate(tool.route, { section }),
  }));

  function renderSummary(): ReactNode {
    if (totals) {
      const period = { section, month: month ?? getMonth(calendar.getToday()) };
      return (
        <BillingSummary
          totals={totals}
          onReportPress={() => navigation.navigate('MonthReport', period)}
          onStatusPress={setStatus}
        />
      );
    }
    // When both queries fail, the list's retry refetches both.
    return (
      !invoicesQuery.isLoadingError && (
        <QueryFallback query={totalsQuery} blockHeights={SUMMARY_BLOCK_HEIGHTS} />
      )
    );
  }

  if (!isManager(user, section)) {
    return <UnavailableScreen title={t('billing.title')} />;
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('billing.title')}
          subtitle={joinDetails(
            t(`sections.${section}`),
            month ? calendar.formatShortMonthAndYear(month) : t('billing.allTime'),
          )}
          action={
            <>
              <PeriodPicker month={month} onChange={setMonth} />
              <ExportButton
                label={t('billing.export')}
                otherActions={otherActions}
                {...invoiceExport}
              />
            </>
          }
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Upload}
            label={t('billing.import')}
            onPress={() => navigation.navigate('Import', { section, kind: 'invoices' })}
          />
          <Button
            icon={Plus}
            label={t('billing.issue.title')}
            onPress={() => navigation.navigate('NewInvoice', { section })}
          />
        </ButtonRow>
      }
      isScrollable={false}
    >
      <PagedList
        query={invoicesQuery}
        onRefresh={refreshInvoices}
        header={
          <>
            {/* Search results need the summary's space above the keyboard. */}
            {!search && renderSummary()}
            {!search && <BillingNotices section={section} />}
            <SearchBox placeholder={t(`billing.search.${section}`)} {...searchBoxProps} />
            <ChipGroup
              label={t('invoices.filterByStatus')}
              options={statusOptions}
              value={status}
              onChange={setStatus}
            />
            {canRemindAll && <OverdueRemindersButton section={section} />}
            {offersBatches && (
              <Button
                variant="secondary"
                icon={Layers}
                label={t('billing.batches.action')}
                onPress={() => navigation.navigate('InvoiceBatches', { section })}
              />
            )}
          </>
        }
        getGroupTitle={ignoresMonth ? () => t('billing.allTime') : undefined}
        renderItem={invoice => (
          <ManagedInvoiceCard
            invoice={invoice}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={search ? SearchX : ReceiptText}
            title={t(`billing.empty.${emptyKey}.title`)}
            message={t(`billing.empty.${emptyKey}.message`)}
          />
        }
      />
    </ScreenLayout>
  );
}
