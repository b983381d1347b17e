import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import {
  getBankStatement,
  getBankStatementSummary,
  listBankStatements,
} from '../../services/bankStatements/bankStatementService';
import type { BankStatement, BankStatementSummary } from '../../types/bankStatements';
import type { BillingSection } from '../../types/billing';
import { INVOICES_TOPIC, useRefreshInvoices } from '../billing/invoices/useRefreshInvoices';
import { useOnChange } from '../common/useOnChange';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';

const PROGRESS_POLL_INTERVAL_MS = 500;

export function getStatementKey(statementId: string): QueryKey {
  return [INVOICES_TOPIC, 'bankStatement', statementId];
}

export function useBankStatements(section: BillingSection): PagedQuery<BankStatement> {
  return usePagedQuery({
    queryKey: [INVOICES_TOPIC, 'bankStatements', { section }],
    fetchPage: cursor => listBankStatements({ section, cursor }),
  });
}

export function useBankStatementSummary(section: BillingSection): BankStatementSummary | undefined {
  return useQuery({
    queryKey: [INVOICES_TOPIC, 'bankStatementSummary', { section }],
    queryFn: () => getBankStatementSummary(section),
  }).data;
}

/** Polls while the statement is recorded. It is not stored on the phone, because it can quote the file. */
export function useBankStatement(statementId: string): UseQueryResult<BankStatement> {
  const statementQuery = useQuery({
    queryKey: getStatementKey(statementId),
    queryFn: () => getBankStatement(statementId),
    refetchInterval: query => query.state.data?.status === 'running' && PROGRESS_POLL_INTERVAL_MS,
    meta: { isPersisted: false },
  });
  useOnChange(statementQuery.data?.status, useRefreshInvoices());
  return statementQuery;
}
