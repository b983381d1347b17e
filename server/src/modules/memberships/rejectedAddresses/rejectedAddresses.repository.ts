import { sql } from 'kysely';
import type { Database } from '../../../database/connection.js';
import type { MembershipRole } from '../../../database/schema.generated.js';
import type {
  AddressCursor,
  ListRejectedAddressesQuery,
  RejectedAddress,
} from './rejectedAddresses.schemas.js';

type RejectedAddressRow = Omit<RejectedAddress, 'rejectedAt'> & { rejectedAt: Date };

type AddressPageFilter = Omit<ListRejectedAddressesQuery, 'cursor'> & {
  /** The roles of the invitations that the caller can see. */
  roles: MembershipRole[];
  now: Date;
  cursor: AddressCursor | undefined;
};

/** Lists each rejected address of the section's members, open invitations and contacts once. */
export async function listRejectedAddressPage(
  db: Database,
  { section, billingAccountId, invitationId, roles, now, cursor, limit }: AddressPageFilter,
): Promise<RejectedAddressRow[]> {
  const { rows } = await sql<RejectedAddressRow>`
    select distinct on (rejected.email)
      rejected.email, rejected_at, member_name, billing_account_id, invitation_id,
      (select name from billing_accounts where id = billing_account_id) as billing_account_name
    from rejected_addresses as rejected, lateral (
      select display_name as member_name, billing_account_id, null::uuid as invitation_id
      from users join memberships on user_id = users.id
      where users.email = rejected.email and section = ${section} and status in ('active', 'pending')
      union all
      select null, billing_account_id, id from invitations
      where invitations.email = rejected.email and section = ${section} and status = 'open'
        and expires_at > ${now} and role = any(${roles})
      union all
      select null, id, null from billing_accounts
      where contact_emails @> array[rejected.email] and section = ${section} and not is_archived
    ) as usages
    where rejected.email > ${cursor?.email ?? ''}
      and ${billingAccountId ? sql`billing_account_id = ${billingAccountId}` : sql`true`}
      and ${invitationId ? sql`invitation_id = ${invitationId}` : sql`true`}
    order by rejected.email, member_name, invitation_id, billing_account_id
    limit ${limit}
  `.execute(db);
  return rows;
}
