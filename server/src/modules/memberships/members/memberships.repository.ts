import { sql, type Insertable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { ActiveMembership } from '../../../common/access.js';
import type { Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type {
  DB,
  MembershipRole,
  Memberships,
  MembershipStatus,
} from '../../../database/schema.generated.js';
import { filterPageBySearch } from '../../../database/textSearch.js';
import { IS_ACCOUNT_ARCHIVED, MEMBERSHIP_STATUS } from '../../users/membershipColumns.js';
import type {
  ListMembersQuery,
  Member,
  MemberCursor,
  MemberTotals,
} from './memberships.schemas.js';

export type MemberRow = Omit<Member, 'createdAt' | 'approvedAt' | 'canReview' | 'canRevoke'> & {
  createdAt: Date;
  approvedAt: Date | null;
};

export type AccountMember = { userId: string; billingAccountId: string };

const isMentorMembership = sql<boolean>`(
  memberships.section = 'school' and memberships.role = 'member'
  and memberships.billing_account_id is null
)`;

function selectMembers(db: Database): SelectQueryBuilder<DB, 'memberships', MemberRow> {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('billingAccounts', 'billingAccounts.id', 'memberships.billingAccountId')
    .leftJoin('classes', 'classes.id', 'billingAccounts.classId')
    .leftJoin('invitations', 'invitations.id', 'memberships.invitationId')
    .leftJoin('users as approvers', 'approvers.id', 'memberships.approvedBy')
    .select([
      'memberships.id',
      'memberships.userId',
      'users.displayName',
      'users.email',
      'users.phone',
      'memberships.section',
      'memberships.role',
      MEMBERSHIP_STATUS.as('status'),
      IS_ACCOUNT_ARCHIVED.as('isAccountArchived'),
      'memberships.canViewBilling',
      'memberships.isRejected',
      'memberships.createdAt',
      'memberships.approvedAt',
      'approvers.displayName as approverName',
      'memberships.billingAccountId',
      'billingAccounts.name as billingAccountName',
      'billingAccounts.propertyId as unitId',
      'billingAccounts.classId',
      'classes.name as className',
      'invitations.email as invitedEmail',
    ]);
}

export function listMemberPage(
  db: Database,
  filter: Omit<ListMembersQuery, 'cursor'> & { cursor: MemberCursor | undefined },
): Promise<MemberRow[]> {
  const { section, status, billingAccountId, group, search, cursor, limit } = filter;
  let query = selectMembers(db).where('memberships.section', '=', section);
  query = status
    ? query.where('memberships.status', '=', status)
    : query.where('memberships.status', '<>', 'revoked');
  if (billingAccountId) {
    query = query.where('memberships.billingAccountId', '=', billingAccountId);
  }
  if (group === 'mentors') {
    query = query.where(isMentorMembership);
  }
  if (cursor) {
    query = query.where(
      sql<boolean>`(memberships.created_at, memberships.id) < (${cursor.createdAt}, ${cursor.id})`,
    );
  }
  query = query
    .orderBy('memberships.createdAt', 'desc')
    .orderBy('memberships.id', 'desc')
    .limit(limit);
  if (search) {
    const vectorColumns = ['users.searchVector', 'billingAccounts.nameVector'];
    query = filterPageBySearch(query, 'memberships.id', vectorColumns, search);
  }
  return query.execute();
}

export function countMembers(db: Database, section: Section): Promise<MemberTotals> {
  return db
    .selectFrom('memberships')
    .select([
      sql<number>`count(*) filter (where status = 'pending')::integer`.as('pendingCount'),
      sql<number>`count(*) filter (where status = 'active')::integer`.as('activeCount'),
    ])
    .where('section', '=', section)
    .executeTakeFirstOrThrow();
}

export function findInvitedMember(
  db: Database,
  invitationId: string,
): Promise<MemberRow | undefined> {
  return selectMembers(db).where('memberships.invitationId', '=', invitationId).executeTakeFirst();
}

/** Rows are locked in id order so that concurrent bulk approvals cannot deadlock. */
export function lockMembers(
  transaction: Transaction,
  membershipIds: string[],
): Promise<MemberRow[]> {
  return selectMembers(transaction)
    .where('memberships.id', '=', matchAny(membershipIds))
    .orderBy('memberships.id')
    .forNoKeyUpdate('memberships')
    .execute();
}

/** Rows are locked in the order of `lockMembers`. */
export function lockAccountMembers(
  transaction: Transaction,
  billingAccountIds: string[],
): Promise<MemberRow[]> {
  return selectMembers(transaction)
    .where('memberships.billingAccountId', '=', matchAny(billingAccountIds))
    .orderBy('memberships.id')
    .forNoKeyUpdate('memberships')
    .execute();
}

export async function listUserMembershipIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  return rows.map(row => row.id);
}

/** Returns whether the user is an active mentor. The lock delays a concurrent revocation. */
export async function lockMentorMembership(
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  const membership = await transaction
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .where(isMentorMembership)
    .forShare()
    .executeTakeFirst();
  return membership !== undefined;
}

export function lockActiveMembershipRows(
  transaction: Transaction,
  userId: string,
): Promise<ActiveMembership[]> {
  return transaction
    .selectFrom('memberships')
    .select(['id', 'section', 'role', 'billingAccountId'])
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .orderBy('id')
    .forShare()
    .execute();
}

/** Inserts nothing when the user already has the same membership, pending or active. */
export async function insertMembership(
  transaction: Transaction,
  membership: Insertable<Memberships>,
): Promise<void> {
  await transaction
    .insertInto('memberships')
    .values(membership)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function updateMemberships(
  transaction: Transaction,
  members: MemberRow[],
  state: Updateable<Memberships>,
): Promise<void> {
  await transaction
    .updateTable('memberships')
    .set(state)
    .where('id', '=', matchAny(members.map(member => member.id)))
    .execute();
}

export async function markApproved(
  transaction: Transaction,
  members: MemberRow[],
  approval: { approvedBy: string; approvedAt: Date },
): Promise<void> {
  const status = sql<MembershipStatus>`
    case when (select is_archived from billing_accounts where id = billing_account_id)
    then 'archived' else 'active' end::membership_status
  `;
  await transaction
    .updateTable('memberships')
    .set({ ...approval, status })
    .where('id', '=', matchAny(members.map(member => member.id)))
    .execute();
}

function selectAccountMembers(
  db: Database,
  billingAccountIds: string[],
): SelectQueryBuilder<DB, 'memberships', AccountMember> {
  return db
    .selectFrom('memberships')
    .select(['userId', 'billingAccountId'])
    .where('billingAccountId', 'in', sql<string>`(select unnest(${billingAccountIds}::uuid[]))`)
    .$narrowType<{ billingAccountId: string }>();
}

export function listActiveAccountMembers(
  db: Database,
  billingAccountIds: string[],
): Promise<AccountMember[]> {
  return selectAccountMembers(db, billingAccountIds).where('status', '=', 'active').execute();
}

export function listAccountPayers(
  db: Database,
  billingAccountIds: string[],
): Promise<AccountMember[]> {
  return selectAccountMembers(db, billingAccountIds).where('isPayer', 'is', true).execute();
}

/** Lists the users who have one of `roles` in `section`, and every admin if `includesAdmins`. */
export async function listUserIdsByRole(
  db: Database,
  filter: { section: Section; roles: readonly MembershipRole[]; includesAdmins: boolean },
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select user_id from memberships
    where section = ${filter.section} and role = any(${filter.roles}) and status = 'active'
    union
    select id from users where ${filter.includesAdmins} and 'admin' = any(roles)
  `.execute(db);
  return rows.map(row => row.userId);
}
