import type { Database } from '../../database/connection.js';

export async function insertUnlockKey(
  db: Database,
  key: { keyHash: Buffer; expiresAt: Date },
): Promise<void> {
  await db.insertInto('signInUnlockKeys').values(key).execute();
}

export async function hasUnexpiredKey(db: Database, keyHash: Buffer, now: Date): Promise<boolean> {
  const key = await db
    .selectFrom('signInUnlockKeys')
    .select('keyHash')
    .where('keyHash', '=', keyHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return key !== undefined;
}

export async function deleteUnlockKey(db: Database, keyHash: Buffer): Promise<void> {
  await db.deleteFrom('signInUnlockKeys').where('keyHash', '=', keyHash).execute();
}

export async function deleteKeysExpiredBefore(db: Database, instant: Date): Promise<void> {
  await db.deleteFrom('signInUnlockKeys').where('expiresAt', '<', instant).execute();
}
