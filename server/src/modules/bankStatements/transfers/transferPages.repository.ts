import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { DB } from '../../../database/schema.generated.js';
import type { PaymentTarget } from '../../billing/accounts/paymentShares.js';
import type { BankTransfer, ListTransfersQuery, TransferCursor } from './transfers.schemas.js';

export type TransferRow = Omit<BankTransfer, 'targets' | 'suggestionReason'> & {
  targets: PaymentTarget[];
  /** The accounts that received a share of the payment. */
  paidAccountIds: string[];
};

type TransferFilter = Omit<ListTransfersQuery, 'cursor'> & { cursor: TransferCursor | undefined };

function selectTransfers(db: Database): SelectQueryBuilder<DB, 'bankTransfers', TransferRow> {
  return db
    .selectFrom('bankTransfers')
    .select(['id', 'section', 'status', 'bookedOn', 'amount', 'payerName', 'payerIban', 'text'])
    .select(['flag', 'targets', 'paymentId'])
    .select([
      sql`coalesce(
        (select booked_on from bank_transfers as other where id = bank_transfers.similar_transfer_id),
        (select paid_on from payments where id = similar_payment_ids[1])
      )`.as('similarOn'),
      sql`array(
        select billing_account_id from account_entries where payment_id = bank_transfers.payment_id
      )`.as('paidAccountIds'),
    ])
    .$castTo<TransferRow>();
}

export function findTransfer(db: Database, id: string): Promise<TransferRow | undefined> {
  return selectTransfers(db).where('id', '=', id).executeTakeFirst();
}

/** Earliest first. */
export function listTransferPage(
  db: Database,
  { section, status, statementId, cursor, limit }: TransferFilter,
): Promise<TransferRow[]> {
  let query = selectTransfers(db).where(eb => eb.and({ section, status }));
  if (statementId) {
    const transferIds = db
      .selectFrom('bankStatementTransfers')
      .select('transferId')
      .where('statementId', '=', statementId);
    query = query.where('id', 'in', transferIds);
  }
  if (cursor) {
    query = query.where(sql<boolean>`(booked_on, id) > (${cursor.bookedOn}, ${cursor.id})`);
  }
  return query.orderBy('bookedOn').orderBy('id').limit(limit).execute();
}

export async function loadAccountNames(
  db: Database,
  section: BankTransfer['section'],
  accountIds: string[],
): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('billingAccounts')
    .select(['id', 'name'])
    .where('section', '=', section)
    .where('id', '=', matchAny(accountIds))
    .execute();
  return new Map(rows.map(row => [row.id, row.name]));
}
