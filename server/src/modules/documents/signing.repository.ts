import type { Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import type { SigningCodes, SigningFailures } from '../../database/schema.generated.js';

export type SigningCodeRow = Selectable<SigningCodes>;
export type FailureRecord = Omit<Selectable<SigningFailures>, 'expertId'>;

/** Replaces the document's previous code that has the same `isDelivered`. */
export async function upsertSigningCode(
  transaction: Transaction,
  code: SigningCodeRow,
): Promise<void> {
  await transaction
    .insertInto('signingCodes')
    .values(code)
    .onConflict(conflict => conflict.columns(['documentId', 'isDelivered']).doUpdateSet(code))
    .execute();
}

export function findValidDeliveredCode(
  db: Database,
  documentId: string,
  now: Date,
): Promise<SigningCodeRow | undefined> {
  return db
    .selectFrom('signingCodes')
    .selectAll()
    .where('documentId', '=', documentId)
    .where('isDelivered', '=', true)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export function findMatchingCode(
  transaction: Transaction,
  documentId: string,
  codeHash: Buffer,
): Promise<SigningCodeRow | undefined> {
  return transaction
    .selectFrom('signingCodes')
    .selectAll()
    .where('documentId', '=', documentId)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
}

export async function deleteExpertCodes(transaction: Transaction, expertId: string): Promise<void> {
  const documentIds = transaction
    .selectFrom('documents')
    .select('id')
    .where('expertId', '=', expertId);
  await transaction.deleteFrom('signingCodes').where('documentId', 'in', documentIds).execute();
}

export function findFailureRecord(
  db: Database,
  expertId: string,
): Promise<FailureRecord | undefined> {
  return db
    .selectFrom('signingFailures')
    .select(['failureCount', 'lockedUntil'])
    .where('expertId', '=', expertId)
    .executeTakeFirst();
}

export async function upsertFailureRecord(
  transaction: Transaction,
  expertId: string,
  record: FailureRecord,
): Promise<void> {
  await transaction
    .insertInto('signingFailures')
    .values({ expertId, ...record })
    .onConflict(conflict => conflict.column('expertId').doUpdateSet(record))
    .execute();
}

export async function deleteFailureRecord(
  transaction: Transaction,
  expertId: string,
): Promise<void> {
  await transaction.deleteFrom('signingFailures').where('expertId', '=', expertId).execute();
}
