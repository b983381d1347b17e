import { sql, type RawBuilder } from 'kysely';
import type { BillingSection } from '../../../common/schemas.js';
import { HAS_NO_PAYER } from '../../../common/unjoinedAccounts.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { getContactRole } from '../invitations/invitationRoles.js';
import type { InsertedInvitation } from '../invitations/invitations.repository.js';
import type { AccountContact } from '../invitations/invitations.schemas.js';
import { getNameSortKey, matchAfterName, type NameCursor } from '../listExpressions.js';
import type { UnjoinedAccount, UnjoinedContact, UnjoinedTotals } from './unjoined.schemas.js';

export type ContactRow = AccountContact &
  Pick<UnjoinedContact, 'status' | 'isRejected'> & {
    invitationId: string | null;
    invitedAt: Date | null;
  };

type ContactFilter = { section: BillingSection; now: Date };

/** Omits the contacts that were invited again at or after `resentBefore`. */
export type InvitableFilter = ContactFilter & { resentBefore: Date };

const IS_AWAITING_APPROVAL = sql<boolean>`exists (
  select from memberships
  where billing_account_id = billing_accounts.id and status = 'pending' and can_view_billing
)`;

function matchUnjoined(section: BillingSection): RawBuilder<boolean> {
  return sql`billing_accounts.section = ${section} and ${HAS_NO_PAYER} and (
    not is_archived
    or exists (select from invoices where billing_account_id = billing_accounts.id and closed_at is null)
  )`;
}

/** An account's contacts are its contact addresses, and those of its unused invitations. */
function selectContacts(
  { section, now }: ContactFilter,
  condition: RawBuilder<boolean>,
): RawBuilder<ContactRow> {
  return sql`
    select billing_accounts.id as billing_account_id, contact.email, latest.id as invitation_id,
      coalesce(latest.resent_at, latest.created_at) as invited_at,
      exists (select from rejected_addresses where email = contact.email) as is_rejected,
      case
        when not latest.can_view_billing then 'excluded'
        when latest.is_valid then 'invited'
        when latest.role <> ${getContactRole(section)} or latest.has_closed_invitation or exists (
          select from memberships join users on users.id = user_id
          where billing_account_id = billing_accounts.id and users.email = contact.email
        ) then 'excluded'
        when latest.id is null then 'not_invited'
        else 'expired'
      end as status
    from billing_accounts
    cross join lateral (
      select unnest(contact_emails) as email
      union
      select email from invitations
      where billing_account_id = billing_accounts.id and status = 'open' and email is not null
    ) as contact
    left join lateral (
      select id, role, can_view_billing, created_at, resent_at,
        status = 'open' and expires_at > ${now} as is_valid,
        bool_or(status <> 'open') over () as has_closed_invitation
      from invitations
      where billing_account_id = billing_accounts.id and email = contact.email
      order by is_valid desc, created_at desc
      limit 1
    ) as latest on true
    where ${condition}
  `;
}

function selectInvitableContacts(filter: InvitableFilter): RawBuilder<ContactRow> {
  const condition = sql<boolean>`${matchUnjoined(filter.section)} and not is_archived
    and not ${IS_AWAITING_APPROVAL} and (latest.resent_at >= ${filter.resentBefore}) is not true`;
  return sql`select * from (${selectContacts(filter, condition)}) as contacts where status <> 'excluded'`;
}

export function listUnjoinedPage(
  db: Database,
  {
    section,
    cursor,
    limit,
  }: { section: BillingSection; cursor: NameCursor | undefined; limit: number },
): Promise<Omit<UnjoinedAccount, 'contacts'>[]> {
  return db
    .selectFrom('billingAccounts')
    .leftJoin('classes', 'classes.id', 'billingAccounts.classId')
    .select([
      'billingAccounts.id',
      'billingAccounts.name',
      'classes.name as className',
      'isArchived',
    ])
    .select(IS_AWAITING_APPROVAL.as('isAwaitingApproval'))
    .where(matchUnjoined(section))
    .where(matchAfterName('billingAccounts', cursor))
    .orderBy(getNameSortKey('billingAccounts'))
    .limit(limit)
    .execute();
}

export function getUnjoinedTotals(db: Database, filter: InvitableFilter): Promise<UnjoinedTotals> {
  return db
    .selectFrom('billingAccounts')
    .select([
      sql<number>`count(*)::integer`.as('accountCount'),
      sql<number>`(select count(*)::integer from (${selectInvitableContacts(filter)}) as invitable)`.as(
        'invitableCount',
      ),
    ])
    .where(matchUnjoined(filter.section))
    .executeTakeFirstOrThrow();
}

export async function listContacts(
  db: Database,
  filter: ContactFilter,
  accountIds: string[],
): Promise<ContactRow[]> {
  const contacts = selectContacts(filter, sql`billing_accounts.id = any(${accountIds})`);
  const { rows } = await sql<ContactRow>`${contacts} order by contact.email`.execute(db);
  return rows;
}

/** The lock makes a concurrent caller wait, and then find these contacts already invited. */
export async function lockInvitableContacts(
  transaction: Transaction,
  filter: InvitableFilter,
): Promise<ContactRow[]> {
  await sql`select pg_advisory_xact_lock(hashtext(${`reinvitation:${filter.section}`}))`.execute(
    transaction,
  );
  const { rows } = await selectInvitableContacts(filter).execute(transaction);
  return rows;
}

/** Extends the contacts' valid invitations, and returns them. */
export async function renewInvitations(
  transaction: Transaction,
  contacts: AccountContact[],
  { resentAt, expiresAt }: { resentAt: Date; expiresAt: Date },
): Promise<InsertedInvitation[]> {
  const { rows } = await sql<InsertedInvitation>`
    update invitations set resent_at = ${resentAt}, expires_at = ${expiresAt}
    from json_to_recordset(${JSON.stringify(contacts)}) as contact ("billingAccountId" uuid, email text)
    where billing_account_id = contact."billingAccountId" and invitations.email = contact.email
      and status = 'open' and expires_at > ${resentAt}
    returning id, code, section, invitations.email, expires_at,
      (select name from billing_accounts where id = billing_account_id) as billing_account_name
  `.execute(transaction);
  return rows;
}
