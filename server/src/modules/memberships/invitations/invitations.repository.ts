import { sql, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { DB, Invitations, MembershipRole } from '../../../database/schema.generated.js';
import { filterPageBySearch } from '../../../database/textSearch.js';
import type {
  AccountContact,
  InvitationCursor,
  ListInvitationsQuery,
} from './invitations.schemas.js';

export type InvitationRow = Omit<
  Selectable<Invitations>,
  'clientId' | 'emailVector' | 'resentAt'
> & {
  billingAccountName: string | null;
  className: string | null;
  inviterName: string | null;
};

export type InvitationRecipient = Partial<AccountContact> & {
  clientId?: string;
  canViewBilling?: boolean;
};
export type InvitationTerms = Pick<InvitationRow, 'section' | 'role' | 'createdBy'>;

export type InsertedInvitation = Pick<
  InvitationRow,
  'id' | 'code' | 'section' | 'email' | 'billingAccountName' | 'expiresAt'
>;

type InvitationPageFilter = Omit<ListInvitationsQuery, 'cursor'> & {
  roles: MembershipRole[];
  now: Date;
  cursor: InvitationCursor | undefined;
};

function selectInvitations(db: Database): SelectQueryBuilder<DB, 'invitations', InvitationRow> {
  return db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'invitations.createdBy')
    .leftJoin('billingAccounts', 'billingAccounts.id', 'invitations.billingAccountId')
    .leftJoin('classes', 'classes.id', 'billingAccounts.classId')
    .select([
      'invitations.id',
      'invitations.code',
      'invitations.section',
      'invitations.role',
      'invitations.billingAccountId',
      'invitations.canViewBilling',
      'invitations.email',
      'invitations.status',
      'invitations.createdBy',
      'invitations.createdAt',
      'invitations.expiresAt',
      'billingAccounts.name as billingAccountName',
      'classes.name as className',
      'users.displayName as inviterName',
    ]);
}

export function listOpenInvitationPage(
  db: Database,
  { section, roles, now, billingAccountId, search, cursor, limit }: InvitationPageFilter,
): Promise<InvitationRow[]> {
  let query = selectInvitations(db)
    .where('invitations.section', '=', section)
    .where('invitations.status', '=', sql.lit('open'))
    .where('invitations.expiresAt', '>', now)
    .where('invitations.role', '=', matchAny(roles));
  if (billingAccountId) {
    query = query.where('invitations.billingAccountId', '=', billingAccountId);
  }
  if (cursor) {
    query = query.where(
      sql<boolean>`(invitations.expires_at, invitations.id) < (${cursor.expiresAt}, ${cursor.id})`,
    );
  }
  query = query
    .orderBy('invitations.expiresAt', 'desc')
    .orderBy('invitations.id', 'desc')
    .limit(limit);
  if (search) {
    const vectorColumns = ['invitations.emailVector', 'billingAccounts.nameVector'];
    query = filterPageBySearch(query, 'invitations.id', vectorColumns, search);
  }
  return query.execute();
}

export function findInvitation(db: Database, id: string): Promise<InvitationRow | undefined> {
  return selectInvitations(db).where('invitations.id', '=', id).executeTakeFirst();
}

export function getInvitationByClientId(
  db: Database,
  createdBy: string,
  clientId: string,
): Promise<InvitationRow> {
  return selectInvitations(db)
    .where('invitations.createdBy', '=', createdBy)
    .where('invitations.clientId', '=', clientId)
    .executeTakeFirstOrThrow();
}

export function lockInvitation(
  transaction: Transaction,
  column: 'id' | 'code',
  value: string,
): Promise<InvitationRow | undefined> {
  return selectInvitations(transaction)
    .where(`invitations.${column}`, '=', value)
    .forNoKeyUpdate('invitations')
    .executeTakeFirst();
}

/**
 * Skips a recipient whose `clientId` the creator has used before. `canViewBilling` defaults to that
 * of the contact's previous invitation, so that inviting a contact again does not widen its access.
 */
export async function insertInvitations(
  transaction: Transaction,
  terms: InvitationTerms & Pick<InvitationRow, 'createdAt' | 'expiresAt'>,
  recipients: (InvitationRecipient & { code: string })[],
): Promise<InsertedInvitation[]> {
  const { rows } = await sql<InsertedInvitation>`
    insert into invitations
      (code, billing_account_id, email, client_id, section, role, created_by, created_at, expires_at, can_view_billing)
    select code, "billingAccountId", email, "clientId",
      ${terms.section}, ${terms.role}, ${terms.createdBy}, ${terms.createdAt}, ${terms.expiresAt},
      coalesce("canViewBilling", (
        select can_view_billing from invitations
        where billing_account_id = "billingAccountId" and invitations.email = recipient.email
        order by created_at desc
        limit 1
      ), true)
    from json_to_recordset(${JSON.stringify(recipients)})
      as recipient (code text, "billingAccountId" uuid, email text, "clientId" text, "canViewBilling" boolean)
    on conflict (created_by, client_id) do nothing
    returning id, code, section, email, expires_at,
      (select name from billing_accounts where id = billing_account_id) as billing_account_name
  `.execute(transaction);
  return rows;
}

export async function updateInvitation(
  transaction: Transaction,
  id: string,
  state: Pick<Updateable<Invitations>, 'status' | 'email'>,
): Promise<void> {
  await transaction.updateTable('invitations').set(state).where('id', '=', id).execute();
}

export async function listUninvitedContacts(
  db: Database,
  contacts: AccountContact[],
  now: Date,
): Promise<AccountContact[]> {
  const { rows } = await sql<AccountContact>`
    with contacts as (
      select "billingAccountId" as billing_account_id, email
      from json_to_recordset(${JSON.stringify(contacts)}) as contact ("billingAccountId" uuid, email text)
    )
    select billing_account_id, email from contacts
    except
    select billing_account_id, email from invitations
    where billing_account_id in (select billing_account_id from contacts)
      and (status <> 'open' or expires_at > ${now})
    except
    select billing_account_id, (select email from users where id = user_id) from memberships
    where billing_account_id in (select billing_account_id from contacts)
  `.execute(db);
  return rows;
}

/** Also clears the address, so that adding the contact again sends a new invitation. */
export async function withdrawContactInvitations(
  transaction: Transaction,
  contacts: AccountContact[],
): Promise<void> {
  await sql`
    update invitations set status = 'withdrawn', email = null
    from json_to_recordset(${JSON.stringify(contacts)}) as contact ("billingAccountId" uuid, email text)
    where billing_account_id = contact."billingAccountId" and invitations.email = contact.email
      and status = 'open'
  `.execute(transaction);
}

/** Also clears the addresses, so that the contacts of a restored account can be invited again. */
export async function withdrawAccountInvitations(
  transaction: Transaction,
  billingAccountIds: string[],
): Promise<void> {
  await transaction
    .updateTable('invitations')
    .set({ status: 'withdrawn', email: null })
    .where('billingAccountId', '=', matchAny(billingAccountIds))
    .where('status', '=', 'open')
    .execute();
}

export async function clearRedeemedInvitationEmails(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const invitationIds = transaction
    .selectFrom('memberships')
    .select('invitationId')
    .where('userId', '=', userId);
  await transaction
    .updateTable('invitations')
    .set({ email: null })
    .where('id', 'in', invitationIds)
    .execute();
}
