import type { Insertable } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import type { CreditNotes } from '../../../database/schema.generated.js';
import type { CreditNote } from './accounts.schemas.js';

const CREDIT_NOTE_COLUMNS = [
  'id',
  'number',
  'invoiceId',
  'amount',
  'reason',
  'isRefundDue',
  'issueDate',
] as const;

export function findCreditNoteByClientId(
  db: Database,
  createdBy: string,
  clientId: string,
): Promise<CreditNote | undefined> {
  return db
    .selectFrom('creditNotes')
    .select(CREDIT_NOTE_COLUMNS)
    .where(eb => eb.and({ createdBy, clientId }))
    .executeTakeFirst();
}

export function insertCreditNotes(
  transaction: Transaction,
  creditNotes: Insertable<CreditNotes>[],
): Promise<CreditNote[]> {
  return transaction
    .insertInto('creditNotes')
    .values(creditNotes)
    .returning(CREDIT_NOTE_COLUMNS)
    .execute();
}
