import { sql } from 'kysely';
import type { AuthenticatedUser } from '../../common/access.js';
import type { Database } from '../../database/connection.js';

export type TokenOwner = AuthenticatedUser & { tokenHash: Buffer; lastUsedAt: Date };

/** `hasOtherSession` is whether the user had a token that was last used at or after `usedSince`. */
export function insertAccessToken(
  db: Database,
  token: { tokenHash: Buffer; userId: string; deviceName: string | null; createdAt: Date },
  usedSince: Date,
): Promise<{ hasOtherSession: boolean }> {
  // The subquery does not see the row that its own statement inserts.
  const hasOtherSession = sql<boolean>`exists (
    select from access_tokens where user_id = ${token.userId} and last_used_at >= ${usedSince}
  )`;
  return db
    .insertInto('accessTokens')
    .values({ ...token, lastUsedAt: token.createdAt })
    .returning(hasOtherSession.as('hasOtherSession'))
    .executeTakeFirstOrThrow();
}

/**
 * Runs on every request, so it loads the tokens, their users and the memberships in one round trip.
 * The subquery hides the length of `tokenHashes` from the planner, so that one plan is reused.
 */
export async function listTokenOwners(db: Database, tokenHashes: Buffer[]): Promise<TokenOwner[]> {
  const { rows } = await sql<TokenOwner>`
    select users.id, users.is_guest, 'admin' = any(users.roles) as is_admin, token_hash, last_used_at, (
      select coalesce(json_agg(json_build_object(
        'id', id, 'section', section, 'role', role, 'billingAccountId', billing_account_id
      )), '[]')
      from memberships
      where user_id = users.id and status = 'active'
    ) as memberships, (
      select coalesce(json_agg(json_build_object(
        'id', id, 'section', section, 'billingAccountId', billing_account_id
      )), '[]')
      from memberships
      where user_id = users.id and is_payer
    ) as payer_memberships
    from access_tokens
    join users on users.id = access_tokens.user_id
    where token_hash = any((select ${tokenHashes}::bytea[])::bytea[])
  `.execute(db);
  return rows;
}

export async function updateTokenLastUse(
  db: Database,
  tokenHash: Buffer,
  lastUsedAt: Date,
): Promise<void> {
  await db
    .updateTable('accessTokens')
    .set({ lastUsedAt })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteAccessToken(db: Database, tokenHash: Buffer): Promise<void> {
  await db.deleteFrom('accessTokens').where('tokenHash', '=', tokenHash).execute();
}

/** Returns the guest's id. Of concurrent calls with one token, at most one does. */
export async function deleteGuestToken(
  db: Database,
  tokenHash: Buffer,
  usedSince: Date,
): Promise<string | undefined> {
  const token = await db
    .deleteFrom('accessTokens')
    .using('users')
    .whereRef('users.id', '=', 'accessTokens.userId')
    .where('users.isGuest', 'is', true)
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>=', usedSince)
    .returning('accessTokens.userId')
    .executeTakeFirst();
  return token?.userId;
}

export async function listGuestIdsWithoutToken(db: Database): Promise<string[]> {
  const guests = await db
    .selectFrom('users')
    .leftJoin('accessTokens', 'accessTokens.userId', 'users.id')
    .select('users.id')
    .where(eb => eb.ref('isGuest'))
    .where('deletedAt', 'is', null)
    .where('accessTokens.userId', 'is', null)
    .orderBy('users.createdAt')
    .execute();
  return guests.map(guest => guest.id);
}

export async function deleteUserTokens(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('accessTokens').where('userId', '=', userId).execute();
}

export async function deleteTokensUnusedSince(db: Database, instant: Date): Promise<void> {
  await db.deleteFrom('accessTokens').where('lastUsedAt', '<', instant).execute();
}
