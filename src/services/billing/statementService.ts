import type { Page } from '../../types/api';
import type { AccountEntry, EntryListParams, StatementSummary } from '../../types/statements';
import { apiClient } from '../apiClient';

/** `accountId` can come from a deep link. */
function getAccountPath(accountId: string): string {
  return `/billing-accounts/${encodeURIComponent(accountId)}`;
}

export async function getStatementSummary(accountId: string): Promise<StatementSummary> {
  const { data } = await apiClient.get<StatementSummary>(
    `${getAccountPath(accountId)}/statement-summary`,
  );
  return data;
}

export async function listEntries(
  accountId: string,
  params: EntryListParams,
): Promise<Page<AccountEntry>> {
  const { data } = await apiClient.get<Page<AccountEntry>>(`${getAccountPath(accountId)}/entries`, {
    params,
  });
  return data;
}
