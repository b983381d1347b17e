import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getStatementSummary, listEntries } from '../../../services/billing/statementService';
import type { AccountEntry, StatementPeriod, StatementSummary } from '../../../types/statements';
import { createEntryFilter } from '../../../utils/billing/statements';
import { usePagedQuery, type PagedQuery } from '../../common/usePagedQuery';
import { getTotalsPollInterval } from '../invoices/polling';
import { INVOICES_TOPIC, useRefreshInvoicesOnChange } from '../invoices/useRefreshInvoices';

/** Polls while a payment is pending, and refreshes the entries when the balance changes. */
export function useStatementSummary(accountId: string): UseQueryResult<StatementSummary> {
  const summaryQuery = useQuery({
    queryKey: [INVOICES_TOPIC, 'statement', accountId],
    queryFn: () => getStatementSummary(accountId),
    refetchInterval: query => getTotalsPollInterval(query.state.data?.invoiceTotals),
  });
  useRefreshInvoicesOnChange(summaryQuery.data?.balance);
  return summaryQuery;
}

export function useAccountEntries(
  accountId: string,
  period: StatementPeriod,
): PagedQuery<AccountEntry> {
  return usePagedQuery({
    queryKey: [INVOICES_TOPIC, 'entries', accountId, period],
    fetchPage: cursor => listEntries(accountId, { ...period, cursor }),
    offlineList: createEntryFilter(period),
  });
}
