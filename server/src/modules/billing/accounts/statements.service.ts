import { isManager, type AuthenticatedUser } from '../../../common/access.js';
import { getToday } from '../../../common/dates.js';
import { NotFoundError } from '../../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Database } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import { sumOpenInvoices } from '../invoices/invoices.repository.js';
import { findBalance, type Balance } from '../ledger/balances.repository.js';
import { getVisibleAccount } from './accounts.access.js';
import { listEntryPage, type EntryRow } from './accounts.repository.js';
import { entryCursorSchema, type AccountEntry, type ListEntriesQuery } from './accounts.schemas.js';
import { getStatementHeader } from './statements.repository.js';
import type { StatementSummary } from './statements.schemas.js';

/** The note of a payment for several accounts can name another child or the whole amount. */
function toAccountEntry(
  { isSharedPayment, ...row }: EntryRow,
  isForManager: boolean,
): AccountEntry {
  return {
    ...row,
    note: isSharedPayment && !isForManager ? null : row.note,
    createdAt: row.createdAt.toISOString(),
  };
}

async function getAccountBalance(db: Database, accountId: string): Promise<Balance> {
  const balance = await findBalance(db, accountId);
  if (!balance) {
    throw new NotFoundError('Billing account', accountId);
  }
  return balance;
}

export class StatementService {
  constructor(private readonly dependencies: Dependencies) {}

  async getBalance(user: AuthenticatedUser, accountId: string): Promise<Balance> {
    const { db } = this.dependencies;
    await getVisibleAccount(db, user, accountId);
    return getAccountBalance(db, accountId);
  }

  /** Reads one snapshot, so that the balance and the invoice totals agree. */
  getSummary(user: AuthenticatedUser, accountId: string): Promise<StatementSummary> {
    const snapshot = this.dependencies.db.transaction().setIsolationLevel('repeatable read');
    return snapshot.execute(async transaction => {
      const { section } = await getVisibleAccount(transaction, user, accountId);
      const header = await getStatementHeader(transaction, accountId);
      const balance = await getAccountBalance(transaction, accountId);
      const today = getToday(this.dependencies);
      const invoiceTotals = await sumOpenInvoices(transaction, [accountId], today);
      return { ...header, ...balance, section, invoiceTotals };
    });
  }

  async listEntries(
    user: AuthenticatedUser,
    accountId: string,
    query: ListEntriesQuery,
  ): Promise<Page<AccountEntry>> {
    const { db } = this.dependencies;
    const { section } = await getVisibleAccount(db, user, accountId);
    const cursor = decodeCursor(query.cursor, entryCursorSchema);
    const rows = await listEntryPage(db, { ...query, accountId, cursor, limit: query.limit + 1 });
    const entries = rows.map(row => toAccountEntry(row, isManager(user, section)));
    return createPage(entries, query.limit, ({ effectiveOn, id }) => ({ effectiveOn, id }));
  }
}
