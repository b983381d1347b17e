import type { Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import type { SignedPdfs } from '../../database/schema.generated.js';

export type SignedPdfRow = Selectable<SignedPdfs>;

export function findSignedPdf(db: Database, documentId: string): Promise<SignedPdfRow | undefined> {
  return db
    .selectFrom('signedPdfs')
    .selectAll()
    .where('documentId', '=', documentId)
    .executeTakeFirst();
}

/** Returns false when the document already has one. */
export async function insertSignedPdf(
  transaction: Transaction,
  signedPdf: SignedPdfRow,
): Promise<boolean> {
  const row = await transaction
    .insertInto('signedPdfs')
    .values(signedPdf)
    .onConflict(conflict => conflict.column('documentId').doNothing())
    .returning('documentId')
    .executeTakeFirst();
  return row !== undefined;
}
