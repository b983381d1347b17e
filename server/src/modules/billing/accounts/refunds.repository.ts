import type { Insertable } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import type { Refunds } from '../../../database/schema.generated.js';
import type { Refund } from './accounts.schemas.js';

const REFUND_COLUMNS = ['id', 'amount', 'method', 'note'] as const;

export function findRefundByClientId(
  db: Database,
  createdBy: string,
  clientId: string,
): Promise<Refund | undefined> {
  return db
    .selectFrom('refunds')
    .select(REFUND_COLUMNS)
    .where(eb => eb.and({ createdBy, clientId }))
    .executeTakeFirst();
}

export function insertRefund(
  transaction: Transaction,
  refund: Insertable<Refunds>,
): Promise<Refund> {
  return transaction
    .insertInto('refunds')
    .values(refund)
    .returning(REFUND_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function markRefundReversed(
  transaction: Transaction,
  id: string,
  reversalReason: string,
): Promise<void> {
  await transaction.updateTable('refunds').set({ reversalReason }).where('id', '=', id).execute();
}

export function findRefund(
  db: Database,
  billingAccountId: string,
  id: string,
): Promise<Refund | undefined> {
  return db
    .selectFrom('refunds')
    .select(REFUND_COLUMNS)
    .where(eb => eb.and({ id, billingAccountId }))
    .executeTakeFirst();
}
