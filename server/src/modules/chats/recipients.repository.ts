import { sql, type RawBuilder } from 'kysely';
import type { Section } from '../../common/schemas.js';
import type { Database } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import { filterPageBySearch } from '../../database/textSearch.js';
import type { RecipientCursor, ThreadRecipient } from './recipients.schemas.js';
import { NON_STAFF_ROLES, type MembershipSummary } from './threads.schemas.js';

type PersonFilter = {
  section: Section;
  /** Keeps only the memberships in this mentor's classes. */
  mentorId?: string;
  billingAccountId?: string;
  roles?: readonly MembershipSummary['role'][];
  search?: string;
};

const NAME_VECTORS = [
  'users.displayNameVector',
  'billingAccounts.nameVector',
  'classes.nameVector',
];

/** `condition` can refer to `memberships`, `billing_accounts` and `classes`. */
export function selectMembershipSummaries(
  condition: RawBuilder<unknown>,
): RawBuilder<MembershipSummary[]> {
  return sql<MembershipSummary[]>`(
    select coalesce(json_agg(json_build_object(
      'section', memberships.section,
      'role', role,
      'billingAccountName', billing_accounts.name,
      'className', classes.name
    ) order by memberships.created_at), '[]')
    from memberships
    left join billing_accounts on billing_accounts.id = billing_account_id
    left join classes on classes.id = billing_accounts.class_id
    where memberships.status = 'active' and ${condition}
  )`;
}

/** Matches the user in `idColumn` by name and by one of the active memberships in `section`. */
export function matchPerson(
  db: Database,
  idColumn: string,
  { section, mentorId, billingAccountId, roles, search }: PersonFilter,
): RawBuilder<boolean> {
  let query = db
    .selectFrom('users')
    .leftJoin('memberships', join =>
      join
        .onRef('memberships.userId', '=', 'users.id')
        .on('memberships.section', '=', section)
        .on('memberships.status', '=', 'active'),
    )
    .leftJoin('billingAccounts', 'billingAccounts.id', 'memberships.billingAccountId')
    .leftJoin('classes', 'classes.id', 'billingAccounts.classId')
    .select('users.id')
    .where(eb => eb.and({ 'classes.mentorId': mentorId, 'billingAccounts.id': billingAccountId }));
  if (roles) {
    query = query.where('memberships.role', '=', matchAny(roles));
  }
  if (search) {
    query = filterPageBySearch(query, 'users.id', NAME_VECTORS, search);
  }
  return sql<boolean>`${sql.ref(idColumn)} in ${query}`;
}

export function listRecipientPage(
  db: Database,
  senderId: string,
  filter: Omit<PersonFilter, 'roles'>,
  { cursor, limit }: { cursor: RecipientCursor | undefined; limit: number },
): Promise<ThreadRecipient[]> {
  const { section, mentorId } = filter;
  const name = sql<string>`coalesce(display_name, '') collate natural_order`;
  const memberships = selectMembershipSummaries(sql`
    user_id = users.id and memberships.section = ${section}
      and ${mentorId ? sql`classes.mentor_id = ${mentorId}` : sql`true`}
  `);
  let query = db
    .selectFrom('users')
    .select(['id', name.as('name'), memberships.as('memberships')])
    .where('id', '<>', senderId)
    .where(matchPerson(db, 'users.id', { ...filter, roles: NON_STAFF_ROLES }));
  if (cursor) {
    query = query.where(sql<boolean>`(${name}, id) > (${cursor.name}, ${cursor.id})`);
  }
  return query.orderBy('name').orderBy('id').limit(limit).execute();
}

export async function isInMentorClass(
  db: Database,
  userId: string,
  mentorId: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(matchPerson(db, 'users.id', { section: 'school', mentorId }))
    .executeTakeFirst();
  return row !== undefined;
}

/** Staff reach their section's active members. City has none, so its staff reach its reporters. */
export async function isReachableByStaff(
  db: Database,
  userId: string,
  section: Section,
): Promise<boolean> {
  const records =
    section === 'city'
      ? sql`select from requests where user_id = users.id and section = 'city'`
      : sql`select from memberships where user_id = users.id and section = ${section} and status = 'active'`;
  const row = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .where(sql<boolean>`exists (${records})`)
    .executeTakeFirst();
  return row !== undefined;
}
