import type { AuthenticatedUser } from '../src/common/access.js';
import type { Database } from '../src/database/connection.js';

/** Loads the caller that services receive, without an access token. */
export async function loadCaller(db: Database, userId: string): Promise<AuthenticatedUser> {
  const { roles, isGuest } = await db
    .selectFrom('users')
    .select(['roles', 'isGuest'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const memberships = await db
    .selectFrom('memberships')
    .select(['id', 'section', 'role', 'billingAccountId'])
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .execute();
  const payerMemberships = await db
    .selectFrom('memberships')
    .select(['id', 'section', 'billingAccountId'])
    .where('userId', '=', userId)
    .where('isPayer', 'is', true)
    .$narrowType<{ billingAccountId: string }>()
    .execute();
  return { id: userId, isAdmin: roles.includes('admin'), isGuest, memberships, payerMemberships };
}
