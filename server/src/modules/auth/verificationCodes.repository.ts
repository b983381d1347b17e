import type { Database } from '../../database/connection.js';

/** `recipient` is the code's scope: see VerificationCodeService. */
type StoredCode = { recipient: string; codeHash: Buffer; expiresAt: Date };

export async function upsertCode(db: Database, code: StoredCode): Promise<void> {
  await db
    .insertInto('signInCodes')
    .values(code)
    .onConflict(conflict => conflict.column('recipient').doUpdateSet({ ...code, attemptCount: 0 }))
    .execute();
}

/** Returns the new attempt count, or undefined when `recipient` has no unexpired code. */
export async function incrementAttemptCount(
  db: Database,
  recipient: string,
  now: Date,
): Promise<number | undefined> {
  const code = await db
    .updateTable('signInCodes')
    .set(eb => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('recipient', '=', recipient)
    .where('expiresAt', '>', now)
    .returning('attemptCount')
    .executeTakeFirst();
  return code?.attemptCount;
}

/** Returns whether a code matched. Of concurrent calls, at most one returns true. */
export async function deleteMatchingCode(
  db: Database,
  recipient: string,
  codeHash: Buffer,
): Promise<boolean> {
  const result = await db
    .deleteFrom('signInCodes')
    .where('recipient', '=', recipient)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return result.numDeletedRows > 0n;
}

export async function deleteCodesExpiredBefore(db: Database, instant: Date): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<', instant).execute();
}
