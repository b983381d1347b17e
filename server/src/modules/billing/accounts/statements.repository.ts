import { sql } from 'kysely';
import type { Database } from '../../../database/connection.js';
import type { StatementSummary } from './statements.schemas.js';

export function getStatementHeader(
  db: Database,
  accountId: string,
): Promise<Pick<StatementSummary, 'billingAccountName' | 'className' | 'years'>> {
  return db
    .selectFrom('billingAccounts')
    .leftJoin('classes', 'classes.id', 'billingAccounts.classId')
    .select([
      'billingAccounts.name as billingAccountName',
      'classes.name as className',
      sql<number[]>`array(
        select generate_series(
          extract(year from max(effective_on))::integer, extract(year from min(effective_on))::integer, -1
        )
        from account_entries where billing_account_id = billing_accounts.id
      )`.as('years'),
    ])
    .where('billingAccounts.id', '=', accountId)
    .executeTakeFirstOrThrow();
}
