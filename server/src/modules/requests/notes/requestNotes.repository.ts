import type { Insertable, Selectable } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import type { RequestNotes } from '../../../database/schema.generated.js';

export type NoteRow = Selectable<RequestNotes> & { actorName: string | null };

/** Lists the notes oldest first. The caller checks `canReadNotes`. */
export function listNotes(db: Database, requestId: string): Promise<NoteRow[]> {
  return db
    .selectFrom('requestNotes')
    .innerJoin('users', 'users.id', 'requestNotes.actorId')
    .selectAll('requestNotes')
    .select('users.displayName as actorName')
    .where('requestId', '=', requestId)
    .orderBy('requestNotes.id')
    .execute();
}

export async function insertNote(
  transaction: Transaction,
  note: Insertable<RequestNotes>,
): Promise<void> {
  await transaction.insertInto('requestNotes').values(note).execute();
}
