import type { Database } from '../../../database/connection.js';
import type { Recipient } from './pdfContent.js';

export type DocumentSnapshot = {
  recipient: Recipient;
  issuerVersion: number;
  lastAllocationId: string;
};

/** Identifies the account entry that created a document. */
export type DocumentKey =
  | { kind: 'invoice'; invoiceId: string }
  | { kind: 'credit_note'; creditNoteId: string }
  | { kind: 'payment'; paymentId: string };

const RECIPIENT_COLUMNS = ['name', 'externalId', 'className', 'billingAddress', 'taxId'] as const;

/** An entry from before migration 0033 has no snapshot of its own, and gets the account's entry 0. */
export async function getSnapshot(
  db: Database,
  billingAccountId: string,
  key: DocumentKey,
): Promise<DocumentSnapshot> {
  const entryId = db
    .selectFrom('accountEntries')
    .select('id')
    .where(eb => eb.and({ billingAccountId, ...key }));
  const { issuerVersion, lastAllocationId, ...recipient } = await db
    .selectFrom('documentSnapshots')
    .select([...RECIPIENT_COLUMNS, 'issuerVersion', 'lastAllocationId'])
    .where('billingAccountId', '=', billingAccountId)
    .where('entryId', '<=', entryId)
    .orderBy('entryId', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  return { recipient, issuerVersion, lastAllocationId };
}

export function getCurrentRecipient(db: Database, billingAccountId: string): Promise<Recipient> {
  return db
    .selectFrom('documentRecipients')
    .select(RECIPIENT_COLUMNS)
    .where('billingAccountId', '=', billingAccountId)
    .$narrowType<{ name: string; externalId: string }>()
    .executeTakeFirstOrThrow();
}
