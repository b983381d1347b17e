import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryActionsSheet } from '../../../components/billing/collection/EntryActionsSheet';
import { PayAllSheet } from '../../../components/billing/payments/PayAllSheet';
import { BalanceCard } from '../../../components/billing/statements/BalanceCard';
import { StatementDownloadButton } from '../../../components/billing/statements/StatementDownloadButton';
import { StatementMonthCard } from '../../../components/billing/statements/StatementMonthCard';
import {
  AppText,
  ChipGroup,
  EmptyState,
  PagedList,
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
} from '../../../components/common';
import { useCurrentUser } from '../../../hooks/auth/useCurrentUser';
import { useRefreshInvoices } from '../../../hooks/billing/invoices/useRefreshInvoices';
import {
  useAccountEntries,
  useStatementSummary,
} from '../../../hooks/billing/statements/useStatement';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import type { ScreenProps } from '../../../types/navigation';
import type { AccountEntry } from '../../../types/statements';
import { getStatementPeriod, groupEntriesByMonth } from '../../../utils/billing/statements';
import { getPayerAccounts, isManager } from '../../../utils/memberships/memberships';
import { joinDetails } from '../../../utils/text';

export function StatementScreen({ route }: ScreenProps<'Statement'>): React.JSX.Element {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const user = useCurrentUser();
  const calendar = useCalendar();
  const isOnline = useIsOnline();
  const [year, setYear] = useState<string>();
  const [isPaying, setIsPaying] = useState(false);
  const [selectedEntry, setSelectedEntry] = useState<AccountEntry | null>(null);
  const summaryQuery = useStatementSummary(accountId);
  const entriesQuery = useAccountEntries(accountId, getStatementPeriod(year, calendar));
  const refreshInvoices = useRefreshInvoices();

  if (!summaryQuery.data) {
    const query = { ...summaryQuery, refetch: refreshInvoices };
    return <ScreenFallback title={t('statement.title')} query={query} />;
  }
  const summary = summaryQuery.data;
  const { billingAccountName, invoiceTotals, years } = summary;
  const canPay =
    invoiceTotals.outstandingCount > invoiceTotals.pendingCount &&
    getPayerAccounts(user).some(account => account.id === accountId);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('statement.title')}
          subtitle={joinDetails(billingAccountName, summary.className)}
          action={
            <StatementDownloadButton
              account={{ id: accountId, name: billingAccountName }}
              years={year ? [Number(year)] : years}
            />
          }
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={{
          ...entriesQuery,
          data: entriesQuery.data && groupEntriesByMonth(entriesQuery.data),
        }}
        onRefresh={refreshInvoices}
        header={
          <>
            <BalanceCard
              summary={summary}
              action={
                canPay ? { label: t('statement.pay'), onPress: () => setIsPaying(true) } : undefined
              }
            />
            {years.length > 0 && (
              <ChipGroup
                label={t('statement.period')}
                options={[
                  { value: undefined, label: t('statement.recentPeriod') },
                  ...years.map(String).map(value => ({ value, label: value })),
                ]}
                value={year}
                onChange={setYear}
              />
            )}
            {!isOnline && year !== undefined && (
              <AppText variant="caption" color="mutedText">
                {t('statement.offlineHint')}
              </AppText>
            )}
          </>
        }
        getGroupTitle={month => calendar.formatMonthName(month.id)}
        renderItem={month => (
          <StatementMonthCard
            accountId={accountId}
            entries={month.entries}
            onSelectEntry={isManager(user, summary.section) ? setSelectedEntry : undefined}
          />
        )}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title={t('statement.emptyTitle')}
            message={t('statement.emptyMessage')}
          />
        }
      />
      {isPaying && (
        <PayAllSheet
          scope={{ billingAccountId: accountId }}
          showsAccount={false}
          returnPath={`statements/${accountId}`}
          onDismiss={() => setIsPaying(false)}
        />
      )}
      {selectedEntry && (
        <EntryActionsSheet
          accountId={accountId}
          entry={selectedEntry}
          onDismiss={() => setSelectedEntry(null)}
        />
      )}
    </ScreenLayout>
  );
}
