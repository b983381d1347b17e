import { sql, type Insertable, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import type { DB, Documents, DocumentStatus } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/textSearch.js';
import type { DocumentCursor, Recipient, RecipientCursor } from './documents.schemas.js';

export type DocumentRow = Omit<Selectable<Documents>, 'clientId' | 'signature' | 'signerName'> & {
  expertName: string;
  senderName: string | null;
  hasSignedPdf: boolean;
};

export type WithdrawalCause =
  | { withdrawalReason: 'membership_revoked' }
  | { withdrawalReason: 'account_deleted'; fileId: null };

export type DocumentOutcome =
  | { status: 'signed'; signerName: string; signature: Buffer }
  | { status: 'declined'; declineReason: string }
  | ({ status: 'withdrawn' } & Partial<WithdrawalCause>);

type DocumentPageFilter = {
  /** Selects the documents that this expert can see. */
  expertId: string | undefined;
  status: DocumentStatus | undefined;
  cursor: DocumentCursor | undefined;
  limit: number;
};

const currentExpertName = sql<string>`coalesce(experts.display_name, experts.email, experts.phone, 'Deleted account')`;

function selectDocuments(db: Database): SelectQueryBuilder<DB, 'documents', DocumentRow> {
  return db
    .selectFrom('documents')
    .innerJoin('users as experts', 'experts.id', 'documents.expertId')
    .innerJoin('users as senders', 'senders.id', 'documents.senderId')
    .select([
      'documents.id',
      'expertId',
      'senderId',
      'title',
      'fileId',
      'status',
      'isAwaiting',
      'documents.createdAt',
      'closedAt',
      'declineReason',
      'withdrawalReason',
      sql<string>`coalesce(signer_name, ${currentExpertName})`.as('expertName'),
      'senders.displayName as senderName',
      sql<boolean>`exists (
        select from signed_pdfs where document_id = documents.id and signed_file_id is not null
      )`.as('hasSignedPdf'),
    ]);
}

/** Lists the awaiting documents and then the others, each newest first. */
export function listDocumentPage(
  db: Database,
  { expertId, status, cursor, limit }: DocumentPageFilter,
): Promise<DocumentRow[]> {
  let query = selectDocuments(db);
  if (expertId) {
    query = query.where('expertId', '=', expertId).where('status', '<>', 'withdrawn');
  }
  if (status) {
    query = query.where('status', '=', status);
  }
  if (cursor) {
    const cursorKey = sql`(${cursor.isAwaiting}, ${new Date(cursor.createdAt)}, ${cursor.id})`;
    query = query.where(
      sql<boolean>`(is_awaiting, documents.created_at, documents.id) < ${cursorKey}`,
    );
  }
  return query
    .orderBy('isAwaiting', 'desc')
    .orderBy('documents.createdAt', 'desc')
    .orderBy('documents.id', 'desc')
    .limit(limit)
    .execute();
}

export function findDocument(db: Database, documentId: string): Promise<DocumentRow | undefined> {
  return selectDocuments(db).where('documents.id', '=', documentId).executeTakeFirst();
}

function getDocumentRow(db: Database, documentId: string): Promise<DocumentRow> {
  return selectDocuments(db).where('documents.id', '=', documentId).executeTakeFirstOrThrow();
}

export function findSentDocument(
  db: Database,
  senderId: string,
  clientId: string,
): Promise<DocumentRow | undefined> {
  return selectDocuments(db)
    .where('senderId', '=', senderId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

export function lockDocument(
  transaction: Transaction,
  documentId: string,
): Promise<DocumentRow | undefined> {
  return selectDocuments(transaction)
    .where('documents.id', '=', documentId)
    .forNoKeyUpdate('documents')
    .executeTakeFirst();
}

export function lockAwaitingDocuments(
  transaction: Transaction,
  expertId: string,
): Promise<DocumentRow[]> {
  return selectDocuments(transaction)
    .where('expertId', '=', expertId)
    .where('isAwaiting', '=', true)
    .orderBy('documents.id')
    .forNoKeyUpdate('documents')
    .execute();
}

export async function insertDocument(
  transaction: Transaction,
  document: Insertable<Documents>,
): Promise<DocumentRow> {
  const { id } = await transaction
    .insertInto('documents')
    .values(document)
    .returning('id')
    .executeTakeFirstOrThrow();
  return getDocumentRow(transaction, id);
}

/** Stores the outcome of a locked, awaiting document, and deletes its signing code. */
export async function closeDocument(
  transaction: Transaction,
  documentId: string,
  outcome: DocumentOutcome & { closedAt: Date },
): Promise<DocumentRow> {
  await transaction
    .with('deletedCode', db => db.deleteFrom('signingCodes').where('documentId', '=', documentId))
    .updateTable('documents')
    .set(outcome)
    .where('id', '=', documentId)
    .execute();
  return getDocumentRow(transaction, documentId);
}

export async function findSignature(db: Database, documentId: string): Promise<Buffer | null> {
  const row = await db
    .selectFrom('documents')
    .select('signature')
    .where('id', '=', documentId)
    .executeTakeFirst();
  return row?.signature ?? null;
}

/** Deletes the expert's declined and withdrawn documents. */
export function deleteUnsignedDocuments(
  transaction: Transaction,
  expertId: string,
): Promise<Pick<DocumentRow, 'id' | 'fileId'>[]> {
  return transaction
    .deleteFrom('documents')
    .where('expertId', '=', expertId)
    .where('status', 'in', ['declined', 'withdrawn'])
    .returning(['id', 'fileId'])
    .execute();
}

/** Lists the active experts by name. */
export function listRecipientPage(
  db: Database,
  { search, cursor, limit }: { search?: string; cursor?: RecipientCursor; limit: number },
): Promise<Recipient[]> {
  const sortName = sql<string>`${currentExpertName} collate natural_order`;
  let query = db
    .selectFrom('memberships')
    .innerJoin('users as experts', 'experts.id', 'memberships.userId')
    .select(['experts.id', currentExpertName.as('name'), 'email', 'phone'])
    .where('section', '=', 'expert')
    .where('role', '=', 'member')
    .where('status', '=', 'active');
  if (search) {
    query = query.where(matchSearch('experts.searchVector', search));
  }
  if (cursor) {
    query = query.where(sql<boolean>`(${sortName}, experts.id) > (${cursor.name}, ${cursor.id})`);
  }
  return query.orderBy(sortName).orderBy('experts.id').limit(limit).execute();
}
