import type { Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import type { Users } from '../../database/schema.generated.js';
import type { Contact, Membership } from './users.schemas.js';

type UserRow = Pick<
  Selectable<Users>,
  'id' | 'displayName' | 'email' | 'phone' | 'roles' | 'createdAt'
>;

/** Returns the id of the user with `contact`, and inserts that user if there is none. */
export async function upsertUser(db: Database, contact: Contact): Promise<string> {
  const columns = { [contact.kind]: contact.value };
  const user = await db
    .insertInto('users')
    .values(columns)
    .onConflict(conflict => conflict.column(contact.kind).doUpdateSet(columns))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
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

export function getUserRow(db: Database, userId: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'phone', 'roles', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function updateDisplayName(
  db: Database,
  userId: string,
  displayName: string,
): Promise<void> {
  await db.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
}

export function listUserMemberships(db: Database, userId: string): Promise<Membership[]> {
  return db
    .selectFrom('memberships')
    .leftJoin('billingAccounts', 'billingAccounts.id', 'memberships.billingAccountId')
    .leftJoin('classes', 'classes.id', 'billingAccounts.classId')
    .select([
      'memberships.id',
      'memberships.userId',
      'memberships.section',
      'memberships.role',
      'memberships.status',
      'memberships.isRejected',
      'memberships.billingAccountId',
      'billingAccounts.name as billingAccountName',
      'billingAccounts.classId',
      'classes.name as className',
    ])
    .where('memberships.userId', '=', userId)
    .orderBy('memberships.createdAt')
    .orderBy('memberships.id')
    .execute();
}
