import { sql } from 'kysely';
import type { Section } from '../../common/schemas.js';
import type { Transaction } from '../../database/connection.js';

/** Keeps only the notifications of the threads that the user still participates in. */
export async function deleteInaccessibleNotifications(
  transaction: Transaction,
  { userId, section }: { userId: string; section: Section },
): Promise<void> {
  await sql`
    delete from notifications
    where category = 'messages' and user_id = ${userId} and section = ${section}
      and ref_id not in (select thread_id from thread_participants where user_id = ${userId})
  `.execute(transaction);
}
