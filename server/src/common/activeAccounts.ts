import { sql, type RawBuilder } from 'kysely';
import { ConflictError } from './errors.js';

/**
 * Matches the billing accounts that are not archived and do not leave before `date`, a YYYY-MM-DD
 * value or a date expression. `table` is the name or alias of billing_accounts in the query.
 */
export function matchActiveAccount(
  table: string,
  date: string | RawBuilder<string>,
): RawBuilder<boolean> {
  const accounts = sql.table(table);
  return sql`(not ${accounts}.is_archived and coalesce(${accounts}.leaving_on >= ${date}, true))`;
}

/** The rule of `matchActiveAccount`, for a loaded account. */
export function isAccountActive(
  { isArchived, leavingOn }: { isArchived: boolean; leavingOn: string | null },
  date: string,
): boolean {
  return !isArchived && (leavingOn === null || leavingOn >= date);
}

export function assertAccountNotArchived(account: { id: string; isArchived: boolean }): void {
  if (account.isArchived) {
    throw new ConflictError('account_archived', `Billing account ${account.id} is archived`);
  }
}
