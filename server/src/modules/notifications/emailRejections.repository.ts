import type { Database, Transaction } from '../../database/connection.js';

export async function upsertRejection(
  transaction: Transaction,
  email: string,
  rejectedAt: Date,
): Promise<void> {
  await transaction
    .insertInto('rejectedAddresses')
    .values({ email, rejectedAt })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ rejectedAt }))
    .execute();
}

/** Returns false when `email` had no rejection. */
export async function deleteRejection(db: Database, email: string): Promise<boolean> {
  const result = await db
    .deleteFrom('rejectedAddresses')
    .where('email', '=', email)
    .executeTakeFirst();
  return result.numDeletedRows > 0n;
}

export async function deleteUserRejection(transaction: Transaction, userId: string): Promise<void> {
  const email = transaction.selectFrom('users').select('users.email').where('id', '=', userId);
  await transaction.deleteFrom('rejectedAddresses').where('email', '=', email).execute();
}

export async function deleteRejectionsBefore(db: Database, instant: Date): Promise<void> {
  await db.deleteFrom('rejectedAddresses').where('rejectedAt', '<', instant).execute();
}
