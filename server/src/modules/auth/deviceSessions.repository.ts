import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { DeviceSession, SessionCursor } from './auth.schemas.js';

export type SessionRow = Omit<DeviceSession, 'createdAt' | 'lastUsedAt'> & {
  createdAt: Date | null;
  lastUsedAt: Date;
};

type CurrentToken = { userId: string; tokenHash: Buffer };

/** Lists the current session first, and then the others by their last use. */
export function listSessionPage(
  db: Database,
  { userId, tokenHash, usedSince }: CurrentToken & { usedSince: Date },
  cursor: SessionCursor | undefined,
  limit: number,
): Promise<SessionRow[]> {
  const isCurrent = sql<boolean>`(token_hash = ${tokenHash})`;
  let query = db
    .selectFrom('accessTokens')
    .select(['id', 'deviceName', 'createdAt', 'lastUsedAt', isCurrent.as('isCurrent')])
    .where('userId', '=', userId)
    .where('lastUsedAt', '>=', usedSince);
  if (cursor) {
    query = query.where(
      sql<boolean>`(${isCurrent}, last_used_at, id) < (${cursor.isCurrent}, ${cursor.lastUsedAt}, ${cursor.id})`,
    );
  }
  return query
    .orderBy('isCurrent', 'desc')
    .orderBy('lastUsedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

/** Deletes the user's other sessions, or only the one with `sessionId`. Returns the row count. */
export async function deleteOtherSessions(
  db: Database,
  { userId, tokenHash }: CurrentToken,
  sessionId: string | undefined,
): Promise<number> {
  let query = db
    .deleteFrom('accessTokens')
    .where('userId', '=', userId)
    .where('tokenHash', '<>', tokenHash);
  if (sessionId) {
    query = query.where('id', '=', sessionId);
  }
  const { numDeletedRows } = await query.executeTakeFirst();
  return Number(numDeletedRows);
}
