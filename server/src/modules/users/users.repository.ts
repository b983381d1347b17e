import { sql, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import type { Users } from '../../database/schema.generated.js';
import { IS_ACCOUNT_ARCHIVED, MEMBERSHIP_STATUS } from './membershipColumns.js';
import type { Contact, Membership } from './users.schemas.js';

type UserRow = Pick<
  Selectable<Users>,
  'id' | 'displayName' | 'email' | 'phone' | 'roles' | 'createdAt'
> & { memberships: Membership[] };

/** Returns the user with `contact`, and inserts that user if there is none. */
export async function upsertUser(
  db: Database,
  contact: Contact,
): Promise<Pick<UserRow, 'id' | 'email'>> {
  const columns = { [contact.kind]: contact.value };
  const user = await db
    .insertInto('users')
    .values(columns)
    // The update changes nothing. Setting a unique column would block every insert that references
    // the user, and a guest merge could then deadlock with a reply in the user's thread.
    .onConflict(conflict => conflict.column(contact.kind).doUpdateSet({ isGuest: false }))
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
  return user;
}

export async function insertGuest(db: Database, createdAt: Date): Promise<string> {
  const guest = await db
    .insertInto('users')
    .values({ isGuest: true, createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return guest.id;
}

export async function upsertAdmin(db: Database, email: string): Promise<void> {
  const roles = ['admin'];
  await db
    .insertInto('users')
    .values({ email, roles })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ roles }))
    .execute();
}

export function lockUserRow(
  transaction: Transaction,
  userId: string,
): Promise<{ deletedAt: Date | null }> {
  return transaction
    .selectFrom('users')
    .select('deletedAt')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function listAdminIds(db: Database): Promise<string[]> {
  const admins = await db
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`'admin' = any(roles)`)
    .execute();
  return admins.map(admin => admin.id);
}

/** An advisory lock, because two admins who each hold their own row would deadlock on the other's. */
export async function lockAdminRole(transaction: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('admin_role'))`.execute(transaction);
}

export async function markUserDeleted(
  transaction: Transaction,
  userId: string,
  deletedAt: Date,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ email: null, phone: null, roles: [], deletedAt })
    .where('id', '=', userId)
    .execute();
}

/** Loads the user and the memberships in one round trip. */
export async function getUserRow(db: Database, userId: string): Promise<UserRow> {
  const { rows } = await sql<UserRow>`
    select id, display_name, email, phone, roles, created_at, to_json(array(
      select json_build_object(
        'id', memberships.id, 'userId', user_id, 'section', memberships.section, 'role', role,
        'status', ${MEMBERSHIP_STATUS}, 'isRejected', is_rejected, 'billingAccountId', billing_account_id,
        'isAccountArchived', ${IS_ACCOUNT_ARCHIVED}, 'canViewBilling', can_view_billing,
        'billingAccountName', billing_accounts.name, 'unitId', billing_accounts.property_id,
        'classId', billing_accounts.class_id, 'className', classes.name
      )
      from memberships
      left join billing_accounts on billing_accounts.id = memberships.billing_account_id
      left join classes on classes.id = billing_accounts.class_id
      where memberships.user_id = users.id
      order by memberships.created_at, memberships.id
    )) as memberships
    from users where id = ${userId}
  `.execute(db);
  if (!rows[0]) {
    throw new RangeError(`User ${userId} does not exist`);
  }
  return rows[0];
}

export async function updateDisplayName(
  db: Database,
  userId: string,
  displayName: string,
): Promise<void> {
  await db.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
}

export async function updateEmail(db: Database, userId: string, email: string): Promise<void> {
  await db.updateTable('users').set({ email }).where('id', '=', userId).execute();
}

export async function findUserIdByEmail(db: Database, email: string): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return user?.id;
}
