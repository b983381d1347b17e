import { sql, type RawBuilder } from 'kysely';
import { matchSearch } from '../../../database/textSearch.js';

/** "1048", "#1048", "No. 1048" or "request 1048". Nine digits always fit the integer column. */
const REQUEST_NUMBER_PATTERN = /^(?:#|no\.?|request)?\s*(\d{1,9})$/i;

/** Matches a request's whole number, or its plate, guest name or place. */
export function matchRequestFields(search: string): RawBuilder<boolean> {
  const number = REQUEST_NUMBER_PATTERN.exec(search.normalize('NFKC'))?.[1] ?? null;
  return sql`(number = ${number} or ${matchSearch('searchVector', search)})`;
}

/**
 * Selects `user_id` and `membership_id` by the name of a user or of an account. The latter is null
 * for a user's name, which matches the requests of all their memberships. No request matches two rows.
 */
export function selectMatchingAuthors(search: string): RawBuilder<unknown> {
  // The indexed vector of a user also has the contact details, which an executor must not search.
  return sql`
    with named_users as (
      select id from users
      where ${matchSearch('searchVector', search)}
        and create_name_vector(display_name) @@ create_search_query(${search})
    )
    select id as user_id, null::uuid as membership_id from named_users
    union all
    select user_id, memberships.id
    from billing_accounts join memberships on billing_account_id = billing_accounts.id
    where ${matchSearch('nameVector', search)} and user_id not in (select id from named_users)
  `;
}
