import { sql } from 'kysely';

/** Matches the rows of billing_accounts for which nobody receives invoices and reminders. */
export const HAS_NO_PAYER = sql<boolean>`not exists (
  select from memberships where memberships.billing_account_id = billing_accounts.id and is_payer
)`;
